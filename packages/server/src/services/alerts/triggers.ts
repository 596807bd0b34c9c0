// What other transactions call when an estimate or an alert's settings change.

import { isDeepStrictEqual } from 'node:util';

import { listAboveDirections, type Favourite } from '@wayover/shared';

import type { ServiceContext } from '../../context';
import {
  listCrossingsWithPassedThreshold,
  saveAlertStates,
  type MinutesChange,
} from '../../db/alerts';
import type { Transaction } from '../../db/connection';
import { enqueueJob } from '../../db/jobQueue';
import {
  createWaitLookup,
  loadCrossingEstimates,
  lockCrossingAlerts,
} from './checkAlerts';

export const CHECK_CROSSING_ALERTS_JOB = 'checkCrossingAlerts';

/** Commits a job with the change. Its cost does not depend on the subscriber count. */
export async function enqueueAlertChecks(
  trx: Transaction,
  changes: MinutesChange[]
): Promise<void> {
  if (changes.length === 0) return;
  for (const crossingId of await listCrossingsWithPassedThreshold(
    trx,
    changes
  )) {
    await enqueueJob(trx, CHECK_CROSSING_ALERTS_JOB, { crossingId });
  }
}

/** An alert that is turned on or edited starts from the current waits, without a push. */
export async function resetAlertState(
  { clock }: ServiceContext,
  trx: Transaction,
  userId: string,
  favourite: Favourite,
  previousFavourite?: Favourite
): Promise<void> {
  if (!favourite.alertsOn || isDeepStrictEqual(favourite, previousFavourite))
    return;

  const { crossingId, alertVehicle } = favourite;
  await lockCrossingAlerts(trx, crossingId);
  const getWaits = createWaitLookup(
    await loadCrossingEstimates(trx, crossingId, clock.now())
  );
  await saveAlertStates(
    trx,
    crossingId,
    [userId],
    listAboveDirections(favourite, getWaits(crossingId, alertVehicle)),
    null
  );
}
