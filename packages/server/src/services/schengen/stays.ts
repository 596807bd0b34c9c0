// Lists, saves and deletes a user's stays. The user's lock serialises writes,
// so the shared overlap rule always sees every earlier stay.

import { randomUUID } from 'node:crypto';

import {
  findOverlappingStay,
  findSameDayTrip,
  getDateInZone,
  haveSameStayFields,
  MAX_STAYS_PER_USER,
  mergeDayTrips,
  type Stay,
  type StayChange,
  type StayList,
  type StayListDelta,
} from '@wayover/shared';

import type { ServiceContext } from '../../context';
import type { Transaction } from '../../db/connection';
import {
  countStays,
  findStayWithOwner,
  getLastChangeNumber,
  isStayDeleted,
  listDeletedStayIds,
  listStays,
  listStaysEndingFrom,
  replaceStayWithTombstone,
  RETAINED_CHANGE_COUNT,
  upsertStay,
} from '../../db/stays';
import { getUser, lockUser } from '../auth/users';
import { getSubmittedCrossing } from '../crossings/catalogue';
import {
  createIdConflictError,
  createNotFoundError,
} from '../support/requestError';
import {
  createChangedError,
  createDeletedError,
  createOverlapError,
  createTooManyStaysError,
} from './stayErrors';

export async function getStayList(
  { db }: ServiceContext,
  userId: string
): Promise<StayList> {
  // Read first: a change that commits after this is listed again next time.
  const cursor = await getLastChangeNumber(db, userId);
  return { stays: await listStays(db, userId), cursor };
}

export async function getStayListDelta(
  { db }: ServiceContext,
  userId: string,
  since: number
): Promise<StayListDelta> {
  const cursor = await getLastChangeNumber(db, userId);
  if (since === cursor)
    return { isFullList: false, stays: [], deletedIds: [], cursor };
  // `since` is ahead after a restore from a backup.
  if (since > cursor || since < cursor - RETAINED_CHANGE_COUNT) {
    const stays = await listStays(db, userId);
    return { isFullList: true, stays, deletedIds: [], cursor };
  }
  return {
    isFullList: false,
    stays: await listStays(db, userId, since),
    deletedIds: await listDeletedStayIds(db, userId, since),
    cursor,
  };
}

/** Returns the stored stay, which has another id if it was merged into a day trip. */
export async function saveStay(
  context: ServiceContext,
  userId: string,
  id: string,
  { baseVersion, version, confirmedThrough, ...fields }: StayChange
): Promise<Stay> {
  const { timeZone } = await getUser(context, userId);
  const today = getDateInZone(context.clock.now(), timeZone);
  const stay: Stay = {
    ...fields,
    id,
    version: version ?? randomUUID(),
    confirmedThrough: confirmedThrough ?? today,
  };
  await assertCrossingsExist(context, stay);

  return context.db.transaction(async trx => {
    await lockUser(trx, userId);
    const stored = await findStayWithOwner(trx, id);
    if (stored && stored.userId !== userId) throw createIdConflictError();
    // Equal fields mean a repeated request, or the same edit on two phones.
    if (
      stored &&
      isOutdated(baseVersion, stored.stay) &&
      !haveSameStayFields(stored.stay, stay)
    )
      throw createChangedError(stored.stay);

    const laterStays = await listStaysEndingFrom(trx, userId, stay.entryDate);
    // Precedes the tombstone check, since a merge that is sent again has one.
    const firstTrip = findSameDayTrip(laterStays, stay);
    if (firstTrip) return mergeIntoDayTrip(trx, userId, firstTrip, stay);

    if (!stored) await assertCanCreate(trx, userId, id);
    const overlappingStay = findOverlappingStay(laterStays, stay, today);
    if (overlappingStay) throw createOverlapError(overlappingStay, today);

    if (!(await upsertStay(trx, userId, stay))) throw createIdConflictError();
    return stay;
  });
}

export async function deleteStay(
  { db }: ServiceContext,
  userId: string,
  id: string,
  baseVersion?: string
): Promise<void> {
  await db.transaction(async trx => {
    await lockUser(trx, userId);
    const stored = await findStayWithOwner(trx, id);
    if (stored && stored.userId !== userId) throw createNotFoundError();
    if (stored && isOutdated(baseVersion, stored.stay))
      throw createChangedError(stored.stay);
    await replaceStayWithTombstone(trx, userId, id);
  });
}

function isOutdated(
  baseVersion: string | null | undefined,
  storedStay: Stay
): boolean {
  return baseVersion !== undefined && baseVersion !== storedStay.version;
}

async function assertCrossingsExist(
  context: ServiceContext,
  stay: Stay
): Promise<void> {
  for (const field of ['entryCrossingId', 'exitCrossingId'] as const) {
    const crossingId = stay[field];
    if (crossingId) await getSubmittedCrossing(context, crossingId, field);
  }
}

async function assertCanCreate(
  trx: Transaction,
  userId: string,
  id: string
): Promise<void> {
  if (await isStayDeleted(trx, userId, id)) throw createDeletedError();
  if ((await countStays(trx, userId)) >= MAX_STAYS_PER_USER)
    throw createTooManyStaysError();
}

async function mergeIntoDayTrip(
  trx: Transaction,
  userId: string,
  firstTrip: Stay,
  secondTrip: Stay
): Promise<Stay> {
  await replaceStayWithTombstone(trx, userId, secondTrip.id);
  const mergedTrip = mergeDayTrips(firstTrip, secondTrip);
  if (haveSameStayFields(mergedTrip, firstTrip)) return firstTrip;

  const stay = { ...mergedTrip, version: randomUUID() };
  await upsertStay(trx, userId, stay);
  return stay;
}
