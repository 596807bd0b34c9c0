// Recomputes stored estimates. Every change to an estimate passes through
// `refreshEstimates`: a report, reading, withdrawal, import, moderation or expiry.

import {
  computeEstimate,
  getSeriesKey,
  HOUR_MS,
  indexEstimates,
  type Estimate,
  type Series,
} from '@wayover/shared';

import type { ServiceContext } from '../../context';
import type { Transaction } from '../../db/connection';
import {
  listStoredEstimates,
  lockEstimates,
  updateEstimates,
} from '../../db/estimates';
import { enqueueAlertChecks } from '../alerts/triggers';
import {
  deduplicateSeries,
  getWindowStart,
  loadCurrentEstimates,
} from './seriesInputs';

/** The key is a `getSeriesKey`, or null when several series changed. */
export const WAIT_INPUTS_TOPIC = 'waitInputs';
const MAX_LOCK_WAIT_MS = HOUR_MS;

export interface EstimateChange {
  series: Series;
  /** Null, here and in `minutes`, means no recent data. */
  previousMinutes: number | null;
  minutes: number | null;
  estimate: Estimate | null;
}

/**
 * Call last in any transaction that changes the inputs of `seriesList`. Returns
 * one entry per distinct series, whether or not its minutes changed.
 */
export async function refreshEstimates(
  context: ServiceContext,
  trx: Transaction,
  seriesList: Series[]
): Promise<EstimateChange[]> {
  const distinctSeries = deduplicateSeries(seriesList);
  if (distinctSeries.length === 0) return [];

  // The range and `now` both cover inputs received while waiting for the lock.
  const startTime = context.clock.now();
  const lockedEstimates = await lockEstimates(trx, distinctSeries, [
    getWindowStart(startTime),
    new Date(startTime.getTime() + MAX_LOCK_WAIT_MS),
  ]);
  const now = context.clock.now();

  const results = lockedEstimates.map(
    ({ minutes: previousMinutes, inputs, ...series }): EstimateChange => {
      const estimate = computeEstimate(series, inputs, now);
      const minutes = estimate?.minutes ?? null;
      return { series, previousMinutes, minutes, estimate };
    }
  );
  const changes = results.filter(
    result => result.minutes !== result.previousMinutes
  );
  const changedKey =
    distinctSeries.length === 1 ? getSeriesKey(distinctSeries[0]!) : null;
  await updateEstimates(
    trx,
    changes.map(({ series, minutes }) => ({ ...series, minutes })),
    context.changes.prepareNotification(trx, WAIT_INPUTS_TOPIC, changedKey)
  );
  await enqueueAlertChecks(trx, changes);
  return results;
}

/** Refreshes each series whose minutes changed because time passed. */
export async function refreshExpiredEstimates(
  context: ServiceContext
): Promise<void> {
  const { db, clock } = context;
  const estimatesByKey = indexEstimates(
    await loadCurrentEstimates(db, clock.now())
  );
  const outdatedSeries = (await listStoredEstimates(db)).filter(stored => {
    const estimate = estimatesByKey.get(getSeriesKey(stored));
    return stored.minutes !== (estimate?.minutes ?? null);
  });
  await db.transaction(trx => refreshEstimates(context, trx, outdatedSeries));
}
