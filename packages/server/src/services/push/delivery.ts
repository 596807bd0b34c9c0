// Hands pending pushes to the delivery port. A batch stays row-locked while it is
// sent, so two workers never share one, and a killed worker's batch is free at
// once. Delivery is therefore at least once.

import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@wayover/shared';

import type { ServiceContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { deleteDevices } from '../../db/devices';
import {
  lockPendingPushes,
  updatePushStatus,
  type PendingPush,
} from '../../db/pushes';
import type {
  OutgoingPush,
  PushDelivery,
  PushResult,
} from '../../ports/pushDelivery';

export const PUSH_BATCH_SIZE = 500;
const SEND_TIMEOUT_MS = 20 * SECOND_MS;

interface BatchOutcome {
  retryCount: number;
  invalidTokens: string[];
}

export async function sendWithTimeout(
  delivery: PushDelivery,
  pushes: OutgoingPush[]
): Promise<PushResult[]> {
  if (pushes.length === 0) return [];
  const timeoutResults = pushes.map((): PushResult => 'retry');
  return Promise.race([
    delivery.sendPushes(pushes),
    sleep(SEND_TIMEOUT_MS, timeoutResults, { ref: false }),
  ]);
}

/** A push that has expired, or whose user has no valid device, is dropped. */
async function sendBatch(
  trx: Transaction,
  delivery: PushDelivery,
  batch: PendingPush[],
  now: Date
): Promise<BatchOutcome> {
  const outgoingPushes = batch
    .filter(push => push.expiresAt > now)
    .flatMap(({ deviceTokens, ...push }) =>
      deviceTokens.map(deviceToken => ({ ...push, deviceToken }))
    );
  const results = await sendWithTimeout(delivery, outgoingPushes);
  const filterByResult = (result: PushResult): OutgoingPush[] =>
    outgoingPushes.filter((_push, index) => results[index] === result);

  const retryIds = new Set(filterByResult('retry').map(push => push.id));
  const sentIds = new Set(filterByResult('sent').map(push => push.id));
  const finishedIds = batch
    .map(push => push.id)
    .filter(id => !retryIds.has(id));
  await updatePushStatus(
    trx,
    finishedIds.filter(id => sentIds.has(id)),
    'sent'
  );
  await updatePushStatus(
    trx,
    finishedIds.filter(id => !sentIds.has(id)),
    'dropped'
  );

  return {
    retryCount: retryIds.size,
    invalidTokens: filterByResult('invalid-token').map(
      push => push.deviceToken
    ),
  };
}

/** Throws if any push is left to retry, so that the job runs again. */
export async function sendPendingPushes({
  db,
  clock,
  pushDelivery,
}: ServiceContext): Promise<void> {
  if (!pushDelivery) return;
  let lastPushId = '0';
  let retryCount = 0;

  while (true) {
    const outcome = await db.transaction(async trx => {
      const batch = await lockPendingPushes(trx, lastPushId, PUSH_BATCH_SIZE);
      if (batch.length === 0) return null;
      lastPushId = batch.at(-1)!.id;
      return sendBatch(trx, pushDelivery, batch, clock.now());
    });
    if (!outcome) break;

    await deleteDevices(db, outcome.invalidTokens);
    retryCount += outcome.retryCount;
  }
  if (retryCount > 0)
    throw new Error(`${retryCount} pushes are pending a retry`);
}
