// Compares each follow's card with the one last pushed, and pushes the difference.
// Only the latest state is ever sent, and an unsent one is found again next run.

import {
  getFollowEndMs,
  getSeriesKey,
  indexEstimates,
  summariseEstimate,
} from '@wayover/shared';

import type { ServiceContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { deleteDevices } from '../../db/devices';
import {
  deleteFollows,
  listFollows,
  saveSentStateKeys,
  tryLockFollowUpdates,
} from '../../db/follows';
import type { PushDelivery, PushResult } from '../../ports/pushDelivery';
import { getCatalogue, type Catalogue } from '../crossings/catalogue';
import { PUSH_BATCH_SIZE, sendWithTimeout } from '../push/delivery';
import { deduplicateSeries, loadCurrentEstimates } from '../waits/seriesInputs';
import {
  buildFollowPush,
  END_PUSH_LIFETIME_MS,
  getStateKey,
  type FollowState,
} from './followPush';
import { postponeFollowUpdates } from './triggers';

async function listFollowStates(
  trx: Transaction,
  now: Date
): Promise<FollowState[]> {
  const follows = await listFollows(trx);
  if (follows.length === 0) return [];

  const estimatesBySeries = indexEstimates(
    await loadCurrentEstimates(trx, now, deduplicateSeries(follows))
  );
  return follows.map(follow => {
    const endsAtMs = getFollowEndMs(follow.startedAt, follow.planExpiresAt);
    return {
      follow,
      estimate: summariseEstimate(estimatesBySeries.get(getSeriesKey(follow))),
      endsAtMs,
      hasEnded: endsAtMs <= now.getTime(),
    };
  });
}

/** A state without a push token gets no result. */
async function pushStates(
  delivery: PushDelivery,
  { crossingsById }: Catalogue,
  states: FollowState[],
  now: Date
): Promise<Map<FollowState, PushResult>> {
  const addressableStates = states.filter(({ follow }) => follow.pushToken);
  const resultsByState = new Map<FollowState, PushResult>();

  for (
    let start = 0;
    start < addressableStates.length;
    start += PUSH_BATCH_SIZE
  ) {
    const batch = addressableStates.slice(start, start + PUSH_BATCH_SIZE);
    const pushes = batch.map(state =>
      buildFollowPush(
        state,
        crossingsById.get(state.follow.crossingId)!,
        state.follow.pushToken!,
        now
      )
    );
    const results = await sendWithTimeout(delivery, pushes);
    batch.forEach((state, index) => resultsByState.set(state, results[index]!));
  }
  return resultsByState;
}

function shouldDeleteFollow(
  { follow, endsAtMs, hasEnded }: FollowState,
  result: PushResult | undefined,
  now: Date
): boolean {
  if (result === 'retry')
    return now.getTime() >= endsAtMs + END_PUSH_LIFETIME_MS;
  // An activity's token dies with the activity. A device can register a new one.
  return (
    hasEnded || (result === 'invalid-token' && follow.activityToken !== null)
  );
}

export async function sendFollowUpdates(
  context: ServiceContext
): Promise<void> {
  const { db, clock, pushDelivery } = context;
  const catalogue = await getCatalogue(context);

  const invalidTokens = await db.transaction(async trx => {
    // Waiting for the lock would let a slow push module occupy every worker.
    if (!(await tryLockFollowUpdates(trx))) {
      await postponeFollowUpdates(trx);
      return [];
    }
    const now = clock.now();
    const changedStates = (await listFollowStates(trx, now)).filter(
      state => getStateKey(state) !== state.follow.sentStateKey
    );
    if (changedStates.length === 0) return [];

    const results =
      pushDelivery &&
      (await pushStates(pushDelivery, catalogue, changedStates, now));
    const filterByResult = (result: PushResult): FollowState[] =>
      changedStates.filter(state => results?.get(state) === result);
    await saveSentStateKeys(
      trx,
      filterByResult('sent').map(state => ({
        ...state.follow,
        sentStateKey: getStateKey(state),
      }))
    );
    await deleteFollows(
      trx,
      changedStates
        .filter(state => shouldDeleteFollow(state, results?.get(state), now))
        .map(state => state.follow)
    );
    return filterByResult('invalid-token').map(
      state => state.follow.pushToken!
    );
  });
  if (invalidTokens.length > 0) await deleteDevices(db, invalidTokens);
}
