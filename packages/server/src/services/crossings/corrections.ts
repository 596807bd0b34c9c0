// An operator's changes to a crossing: its status, hours and throughput.

import {
  DAY_MS,
  getThroughput,
  VEHICLES,
  type Crossing,
  type Vehicle,
} from '@wayover/shared';

import { SetupError } from '../../config/setupError';
import type { ServiceContext } from '../../context';
import type { Transaction } from '../../db/connection';
import {
  updateCorrection,
  updateThroughput,
  type CrossingCorrection,
} from '../../db/crossings';
import {
  measureThroughputs,
  type MeasuredThroughput,
} from '../../db/throughputPairs';
import { CROSSINGS_TOPIC, findCrossing } from './catalogue';

export const MIN_THROUGHPUT_PAIR_COUNT = 5;
const THROUGHPUT_HISTORY_MS = 365 * DAY_MS;

export interface ThroughputSuggestion {
  vehicle: Vehicle;
  currentThroughput: number;
  pairCount: number;
  /** Null under MIN_THROUGHPUT_PAIR_COUNT pairs. */
  quartiles: MeasuredThroughput['quartiles'] | null;
}

async function getCrossingForOperator(
  context: ServiceContext,
  crossingId: string
): Promise<Crossing> {
  const crossing = await findCrossing(context, crossingId);
  if (!crossing) {
    throw new SetupError(
      `No crossing has the id "${crossingId}". GET /v1/crossings lists the ids, such as hu-rs-roszke.`
    );
  }
  return crossing;
}

/** Returns the crossing as it is after `update`. */
async function updateCrossing(
  context: ServiceContext,
  crossingId: string,
  update: (trx: Transaction) => Promise<void>
): Promise<Crossing> {
  await getCrossingForOperator(context, crossingId);
  await context.db.transaction(async trx => {
    await update(trx);
    await context.changes.publish(trx, CROSSINGS_TOPIC);
  });
  return getCrossingForOperator(context, crossingId);
}

export function correctCrossing(
  context: ServiceContext,
  crossingId: string,
  correction: CrossingCorrection
): Promise<Crossing> {
  return updateCrossing(context, crossingId, trx =>
    updateCorrection(trx, crossingId, correction)
  );
}

/** Applies to later readings only. A null `throughput` restores the default. */
export function setThroughput(
  context: ServiceContext,
  crossingId: string,
  vehicle: Vehicle,
  throughput: number | null
): Promise<Crossing> {
  return updateCrossing(context, crossingId, trx =>
    updateThroughput(trx, crossingId, vehicle, throughput)
  );
}

export async function suggestThroughputs(
  context: ServiceContext,
  crossingId: string
): Promise<ThroughputSuggestion[]> {
  const crossing = await getCrossingForOperator(context, crossingId);
  const since = new Date(context.clock.now().getTime() - THROUGHPUT_HISTORY_MS);
  const measurements = await measureThroughputs(context.db, crossingId, since);

  return VEHICLES.map(vehicle => {
    const { pairCount = 0, quartiles = null } =
      measurements.find(measured => measured.vehicle === vehicle) ?? {};
    return {
      vehicle,
      currentThroughput: getThroughput(crossing, vehicle),
      pairCount,
      quartiles: pairCount >= MIN_THROUGHPUT_PAIR_COUNT ? quartiles : null,
    };
  });
}
