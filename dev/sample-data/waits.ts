// Stores a year of sample waits up to the clock's time. Complete days are
// recorded, so a later call adds only what is missing.

import { DAY_MS } from '@wayover/shared';

import type { ServiceContext } from '../../packages/server/src/context';
import type { Transaction } from '../../packages/server/src/db/connection';
import { refreshEstimates } from '../../packages/server/src/services/waits/refreshEstimates';
import { generateDayRows, type SampleRow } from './generateWaits';
import { waitProfiles, type InputRates } from './waitProfiles';

export const SOURCE_NAME = 'Sample data';
const HISTORY_DAYS = 366;
const QUARTER_DAYS = 91;
/** A driver who joined yesterday may not have crossed yet. */
const INCOMPLETE_DAYS = 2;
const DAYS_PER_STATEMENT = 20;

function selectRate(rates: InputRates, ageDays: number): number {
  if (ageDays < INCOMPLETE_DAYS) return rates.live;
  return ageDays < QUARTER_DAYS ? rates.quarter : rates.year;
}

async function insertRows(trx: Transaction, rows: SampleRow[]): Promise<void> {
  const columns = `id, kind, crossing_id, direction, vehicle, joined_at,
    observed_at, minutes, cars_queueing, lanes_open, throughput`;
  await trx.raw(
    `INSERT INTO wait_inputs (${columns}, created_at, source)
     SELECT ${columns}, observed_at, ?
     FROM json_populate_recordset(NULL::wait_inputs, ?)
     ON CONFLICT (id) DO NOTHING`,
    [SOURCE_NAME, JSON.stringify(rows)]
  );
}

export async function loadSampleWaits(context: ServiceContext): Promise<void> {
  const now = context.clock.now();
  const today = Math.floor(now.getTime() / DAY_MS);

  await context.db.transaction(async trx => {
    await trx.raw(
      'CREATE TABLE IF NOT EXISTS sample_wait_days (day integer PRIMARY KEY)'
    );
    const loadedDays = new Set(await trx('sample_wait_days').pluck('day'));
    const missingDays = Array.from(
      { length: HISTORY_DAYS },
      (_, ageDays) => today - ageDays
    ).filter(day => !loadedDays.has(day));

    for (
      let index = 0;
      index < missingDays.length;
      index += DAYS_PER_STATEMENT
    ) {
      const rows = missingDays
        .slice(index, index + DAYS_PER_STATEMENT)
        .flatMap(day =>
          waitProfiles.flatMap(profile =>
            generateDayRows(
              profile,
              day,
              selectRate(profile.rates, today - day)
            )
          )
        );
      await insertRows(
        trx,
        rows.filter(row => row.observed_at <= now)
      );
    }

    await trx.raw('INSERT INTO sample_wait_days SELECT unnest(?::integer[])', [
      missingDays.filter(day => today - day >= INCOMPLETE_DAYS),
    ]);
    await refreshEstimates(
      context,
      trx,
      waitProfiles.map(profile => profile.series)
    );
  });
}
