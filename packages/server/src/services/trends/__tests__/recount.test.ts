// Holds every grouping, range and source equal to a plain recount of raw rows.

import {
  DAY_MS,
  MINUTE_MS,
  TREND_GROUPINGS,
  TREND_RANGES,
  TREND_SOURCES,
} from '@wayover/shared';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../../../../../../test/support/testServer';
import { importHistory } from '../../../../../../test/support/waitHistory';
import { ROSZKE_INBOUND } from '../../../../../../test/support/waitInputs';
import { computeTrend } from '../history';
import { SeriesHistory } from '../seriesHistory';

const TIME_ZONE = 'Europe/Budapest';
const MINUTES_PER_DAY = 1440;
const KINDS = {
  all: ['report', 'reading'],
  reports: ['report'],
  readings: ['reading'],
};
const wallTimeFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: TIME_ZONE,
  dateStyle: 'short',
  timeStyle: 'short',
});

// Recent ages cluster around the clock change, and small waits repeat.
const waitFields = {
  ageMinutes: fc.oneof(
    fc.nat(MINUTES_PER_DAY),
    fc.nat(8 * MINUTES_PER_DAY),
    fc.nat(370 * MINUTES_PER_DAY)
  ),
  minutes: fc.oneof(
    fc.nat(3),
    fc.nat(MINUTES_PER_DAY),
    fc.constant(MINUTES_PER_DAY)
  ),
};
const inputArbitrary = fc.record({
  ...waitFields,
  kind: fc.constantFrom('report', 'reading'),
  vehicle: fc.constantFrom('car', 'car', 'car', 'truck'),
  receiptDelayMinutes: fc.oneof(fc.constant(0), fc.nat(2 * MINUTES_PER_DAY)),
  statusChanges: fc.array(fc.constantFrom('withdrawn', 'flagged', 'active'), {
    maxLength: 2,
  }),
});

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function storeInput(
  trx,
  now,
  { ageMinutes, minutes, kind, vehicle, receiptDelayMinutes, statusChanges }
) {
  const observedAtMs = now.getTime() - ageMinutes * MINUTE_MS;
  const isReading = kind === 'reading';
  const [{ id }] = await trx('wait_inputs')
    .insert({
      crossing_id: ROSZKE_INBOUND.crossingId,
      direction: ROSZKE_INBOUND.direction,
      vehicle,
      kind,
      minutes,
      joined_at: new Date(observedAtMs - (isReading ? 0 : minutes) * MINUTE_MS),
      observed_at: new Date(observedAtMs),
      created_at: new Date(observedAtMs + receiptDelayMinutes * MINUTE_MS),
      ...(isReading && {
        cars_queueing: minutes * 2,
        lanes_open: 1,
        throughput: 2,
      }),
    })
    .returning('id');
  for (const status of statusChanges)
    await trx('wait_inputs').where({ id }).update({ status });
}

function subtractDays(date, dayCount) {
  return new Date(Date.parse(date) - dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

function getLocalKeys(instant) {
  const [date, time] = wallTimeFormat.format(instant).split(' ');
  const weekday = new Date(date).getUTCDay() || 7;
  return {
    date,
    hour: parseInt(time, 10),
    weekday,
    week: subtractDays(date, weekday - 1),
    month: `${date.slice(0, 7)}-01`,
  };
}

function recountBuckets(rows, now, { range, groupBy, source }) {
  const startDate = subtractDays(getLocalKeys(now).date, range - 1);
  const minutesByKey = {};
  for (const row of rows) {
    const keys = getLocalKeys(row.joined_at);
    const isCounted =
      row.status === 'active' &&
      row.vehicle === 'car' &&
      KINDS[source].includes(row.kind) &&
      row.observed_at <= now &&
      keys.date >= startDate;
    if (isCounted) (minutesByKey[keys[groupBy]] ??= []).push(row.minutes);
  }

  return Object.fromEntries(
    Object.entries(minutesByKey).map(([key, values]) => {
      const sorted = values.toSorted((left, right) => left - right);
      const total = sorted.reduce((sum, value) => sum + value);
      const count = sorted.length;
      return [
        key,
        {
          count,
          meanMinutes: Math.round((total * 100) / count) / 100,
          lowMinutes: sorted[Math.ceil(count / 4) - 1],
          highMinutes: sorted[Math.ceil((count * 3) / 4) - 1],
        },
      ];
    })
  );
}

async function expectTrendsToMatchRecount(now, source) {
  const rows = await server.db('wait_inputs');
  const history = new SeriesHistory(server.db, {
    ...ROSZKE_INBOUND,
    timeZone: TIME_ZONE,
    now,
  });
  for (const range of TREND_RANGES) {
    for (const groupBy of TREND_GROUPINGS) {
      const options = { range, groupBy, source };
      const { buckets } = await computeTrend(history, options);
      const filledBuckets = buckets
        .filter(bucket => bucket.count !== 0)
        .map(({ key, isPartial, ...statistics }) => [key, statistics]);
      expect(Object.fromEntries(filledBuckets)).toEqual(
        recountBuckets(rows, now, options)
      );
    }
  }
}

test.each([
  ['the spring clock change', '2027-03-28T09:00:00Z', 1],
  ['the autumn clock change', '2027-10-31T09:00:00Z', 2],
  ['New Year, before it is midnight in UTC', '2027-12-31T23:30:00Z', 3],
  ['a leap day', '2028-03-01T05:00:00Z', 4],
])('trends equal a recount around %s', async (_name, instant, seed) => {
  const now = new Date(instant);
  server.clock.holdAt(now);

  await fc.assert(
    fc.asyncProperty(
      fc.array(inputArbitrary, { minLength: 15, maxLength: 30 }),
      fc.array(fc.record(waitFields), { minLength: 60, maxLength: 120 }),
      fc.constantFrom(...TREND_SOURCES),
      fc.constantFrom(0, 0, 400),
      async (inputs, importedWaits, source, rewindMinutes) => {
        await server.db.transaction(async trx => {
          await trx('wait_inputs').delete();
          for (const input of inputs) await storeInput(trx, now, input);
        });
        await importHistory(
          server.context,
          importedWaits.map(({ ageMinutes, minutes }) => ({
            joinedAt: now.getTime() - (ageMinutes + minutes) * MINUTE_MS,
            minutes,
          }))
        );
        await expectTrendsToMatchRecount(
          new Date(now.getTime() - rewindMinutes * MINUTE_MS),
          source
        );
      }
    ),
    { seed, numRuns: 8 }
  );
});
