// Stores pushes in the transaction that causes them, and reads them back.

import { DAY_MS, RECENT_PUSH_COUNT, type PushMessage } from '@wayover/shared';

import type { ServiceContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { enqueueJob } from '../../db/jobQueue';
import {
  deletePushesBefore,
  insertPushes,
  listUserPushes,
  type NewPush,
} from '../../db/pushes';

export const SEND_PUSHES_JOB = 'sendPushes';

const PUSH_RETENTION_MS = 30 * DAY_MS;

export async function enqueuePushes(
  { clock }: ServiceContext,
  trx: Transaction,
  pushes: NewPush[]
): Promise<void> {
  if (pushes.length === 0) return;
  await insertPushes(trx, pushes, clock.now());
  await enqueueJob(trx, SEND_PUSHES_JOB, {}, { maxAttempts: 4 });
}

export function listRecentPushes(
  { db }: ServiceContext,
  userId: string
): Promise<PushMessage[]> {
  return listUserPushes(db, userId, RECENT_PUSH_COUNT);
}

export function deleteOldPushes({ db, clock }: ServiceContext): Promise<void> {
  return deletePushesBefore(
    db,
    new Date(clock.now().getTime() - PUSH_RETENTION_MS)
  );
}
