// Trends, the usual week, the usual wait and the forecast, over HTTP.

import { DAY_MS, endpoints, HOUR_MS, MINUTE_MS } from '@wayover/shared';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';

import { startTestServer } from '../../../../../test/support/testServer';
import {
  buildHourlyWaits,
  importHistory,
} from '../../../../../test/support/waitHistory';
import {
  buildReading,
  buildReport,
} from '../../../../../test/support/waitInputs';
import { WAIT_INPUTS_TOPIC } from '../../services/waits/refreshEstimates';

// Tuesday, 14:20 in Budapest.
const NOW = new Date('2027-08-10T12:20:00Z');
const DEFAULT_QUERY = {
  direction: 'BtoA',
  vehicle: 'car',
  range: 30,
  groupBy: 'hour',
};

let server;
let subscriber;

beforeAll(async () => {
  server = await startTestServer({ now: NOW });
  subscriber = await server.signIn({ plan: 'yearly' });
});
beforeEach(async () => {
  server.clock.holdAt(NOW);
  await server.db.transaction(async trx => {
    await trx('wait_inputs').delete();
    await server.context.changes.publish(trx, WAIT_INPUTS_TOPIC);
  });
});
afterAll(() => server.stop());

function requestSummary(resource, query = {}, api = subscriber.api) {
  return api
    .get(`/v1/crossings/hu-rs-roszke/${resource}`)
    .query({ ...DEFAULT_QUERY, ...query });
}

async function fetchSummary(resource, query = {}) {
  return (await requestSummary(resource, query).expect(200)).body;
}

function importWaitsAt(joinedAt, minutesList) {
  return importHistory(
    server.context,
    minutesList.map(minutes => ({ joinedAt, minutes }))
  );
}

function listFilledKeys({ buckets }) {
  return buckets.filter(bucket => bucket.count > 0).map(bucket => bucket.key);
}

describe('access', () => {
  test.each(['trends', 'usual-week', 'forecast'])(
    '%s answers 403 without a plan',
    async resource => {
      await requestSummary(resource).expect(200);
      await requestSummary(resource, {}, server.guest).expect(403);
      await requestSummary(resource, {}, (await server.signIn()).api).expect(
        403
      );
    }
  );

  test('a pass stops working at expiresAt', async () => {
    const { api } = await server.signIn({ plan: 'weekend' });
    server.clock.advanceBy(72 * HOUR_MS - 1);
    await requestSummary('trends', {}, api).expect(200);
    server.clock.advanceBy(1);
    await requestSummary('trends', {}, api).expect(403);
  });

  test.each([
    ['range', '14'],
    ['range', ''],
    ['groupBy', 'year'],
    ['source', 'police'],
    ['vehicle', ['car', 'bus']],
  ])('%s=%s answers 422 and names the field', async (field, value) => {
    const { body } = await requestSummary('trends', { [field]: value }).expect(
      422
    );
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });

  test('an unknown crossing answers 404', async () => {
    await subscriber.api
      .get('/v1/crossings/xx-yy-nowhere/trends')
      .query(DEFAULT_QUERY)
      .expect(404);
  });
});

describe('trends', () => {
  test('a bucket has the mean, the middle half and the count', async () => {
    await importWaitsAt('2027-08-09T08:10:00Z', [10, 20, 30, 40, 50, 200]);
    const trend = endpoints.getTrend.response.parse(
      await fetchSummary('trends')
    );
    expect(trend.buckets[10]).toEqual({
      key: 10,
      meanMinutes: 58.33,
      lowMinutes: 20,
      highMinutes: 50,
      count: 6,
    });
  });

  test('a wait of 0 differs from a gap', async () => {
    await importWaitsAt('2027-08-09T08:10:00Z', [0]);
    const { buckets } = await fetchSummary('trends');
    expect(buckets[10]).toMatchObject({ meanMinutes: 0, count: 1 });
    expect(buckets[11]).toMatchObject({ meanMinutes: null, count: 0 });
  });

  test('joining at 22:30 UTC on a Friday counts as Saturday, hour 0', async () => {
    await importWaitsAt('2027-08-06T22:30:00Z', [180]);
    expect(listFilledKeys(await fetchSummary('trends'))).toEqual([0]);
    expect(
      listFilledKeys(await fetchSummary('trends', { groupBy: 'weekday' }))
    ).toEqual([6]);
  });

  test('7 days start at local midnight 6 days ago', async () => {
    await importWaitsAt('2027-08-03T21:59:59Z', [90]);
    await importWaitsAt('2027-08-03T22:00:00Z', [30]);
    expect((await fetchSummary('trends', { range: 7 })).overall).toEqual({
      count: 1,
      meanMinutes: 30,
    });
  });

  test.each([
    ['all', 25],
    ['reports', 40],
    ['readings', 10],
  ])('source=%s averages %i', async (source, expectedMinutes) => {
    const { api } = await server.signIn();
    await api.post('/v1/reports').send(buildReport(NOW)).expect(201);
    await api.post('/v1/readings').send(buildReading(NOW)).expect(201);
    expect((await fetchSummary('trends', { source })).overall.meanMinutes).toBe(
      expectedMinutes
    );
  });

  test('a withdrawal leaves a cached trend at once', async () => {
    const { api } = await server.signIn();
    const report = buildReport(NOW);
    await api.post('/v1/reports').send(report).expect(201);
    expect((await fetchSummary('trends')).overall.count).toBe(1);

    await api.delete(`/v1/reports/${report.id}`).expect(204);
    expect((await fetchSummary('trends')).overall.count).toBe(0);
  });

  test('a change without a notification shows within 60 s', async () => {
    await importWaitsAt('2027-08-09T08:10:00Z', [10]);
    await fetchSummary('trends');
    await server.db('wait_inputs').update({ minutes: 70 });

    server.clock.advanceBy(MINUTE_MS);
    expect((await fetchSummary('trends')).overall.meanMinutes).toBe(70);
  });

  test('parallel reports and withdrawals on one day all take effect', async () => {
    await Promise.all(
      Array.from({ length: 12 }, async (_, minutes) => {
        const { api } = await server.signIn();
        const report = buildReport(NOW, { minutes });
        await api.post('/v1/reports').send(report).expect(201);
        if (minutes % 2 === 1)
          await api.delete(`/v1/reports/${report.id}`).expect(204);
      })
    );
    expect((await fetchSummary('trends')).overall).toEqual({
      count: 6,
      meanMinutes: 5,
    });
  });

  test('the waits of a deleted account stay', async () => {
    const { api } = await server.signIn();
    await api.post('/v1/reports').send(buildReport(NOW)).expect(201);
    await api.delete('/v1/account').expect(204);
    expect((await fetchSummary('trends')).overall).toEqual({
      count: 1,
      meanMinutes: 40,
    });
  });

  test('correcting a time zone moves stored waits to their new hour', async () => {
    const id = 'hu-rs-tompa';
    await importHistory(server.context, [
      { crossingId: id, joinedAt: '2027-08-09T08:10:00Z', minutes: 5 },
    ]);
    await server
      .db('crossings')
      .where({ id })
      .update({ time_zone: 'Europe/Athens' });

    const { body } = await subscriber.api
      .get(`/v1/crossings/${id}/trends`)
      .query(DEFAULT_QUERY);
    expect(listFilledKeys(body)).toEqual([11]);
  });
});

test('the usual week indexes waits by local weekday and hour', async () => {
  await importWaitsAt('2027-08-06T22:30:00Z', [20, 40]);
  const { hours } = await fetchSummary('usual-week');
  expect(hours).toHaveLength(168);
  expect(hours[5 * 24]).toMatchObject({ meanMinutes: 30, count: 2 });
});

describe('the usual wait', () => {
  const LAST_TUESDAY = '2027-08-03T12:05:00Z';
  const LAST_FRIDAY = '2027-08-06T12:05:00Z';

  async function fetchAsGuest() {
    const { body } = await requestSummary(
      'usual-wait',
      {},
      server.guest
    ).expect(200);
    return body.usualWait;
  }

  test('uses this weekday where it has five waits', async () => {
    await importWaitsAt(LAST_TUESDAY, [10, 10, 10, 10, 10]);
    await importWaitsAt(LAST_FRIDAY, [90]);
    expect(await fetchAsGuest()).toEqual({
      minutes: 10,
      count: 5,
      basis: 'weekday',
    });
  });

  test('gives a guest the input count of all hours', async () => {
    await importWaitsAt(LAST_TUESDAY, [10, 10]);
    await importWaitsAt('2027-08-06T03:05:00Z', [90]);
    const { body } = await requestSummary('usual-wait', {}, server.guest);
    expect(body.inputCount).toBe(3);
  });

  test('pools all days where this weekday is thin', async () => {
    await importWaitsAt(LAST_TUESDAY, [10, 10, 10, 10]);
    await importWaitsAt(LAST_FRIDAY, [60]);
    expect(await fetchAsGuest()).toEqual({
      minutes: 20,
      count: 5,
      basis: 'day',
    });
  });

  test('is null on fewer than five waits', async () => {
    await importWaitsAt(LAST_TUESDAY, [10, 10, 10, 10]);
    expect(await fetchAsGuest()).toBeNull();
  });

  test('is not served from the cache in the next hour', async () => {
    await importWaitsAt(LAST_TUESDAY, [10, 10, 10, 10, 10]);
    server.clock.holdAt('2027-08-10T12:59:59Z');
    expect(await fetchAsGuest()).not.toBeNull();
    server.clock.advanceBy(1000);
    expect(await fetchAsGuest()).toBeNull();
  });
});

describe('the forecast', () => {
  const importSteadyWaits = () =>
    importHistory(
      server.context,
      buildHourlyWaits(NOW, 5, () => 20)
    );

  test('has no hours on three reports', async () => {
    await importWaitsAt('2027-08-09T08:10:00Z', [10, 20, 30]);
    expect(await fetchSummary('forecast')).toEqual({
      inputCount: 3,
      hours: [],
    });
  });

  test('runs from this hour to the end of the seventh day ahead', async () => {
    await importSteadyWaits();
    const { hours } = endpoints.getForecast.response.parse(
      await fetchSummary('forecast')
    );
    expect(hours[0]).toMatchObject({
      date: '2027-08-10',
      hour: 14,
      minutes: 20,
      count: 5,
    });
    expect(hours.at(-1)).toMatchObject({
      date: '2027-08-17',
      hour: 23,
      minutes: 20,
    });
  });

  test('gives the day of the autumn clock change 25 hours', async () => {
    await importSteadyWaits();
    server.clock.holdAt('2027-10-28T12:00:00Z');
    const { hours } = await fetchSummary('forecast');
    expect(hours.filter(hour => hour.date === '2027-10-31')).toHaveLength(25);
  });

  test('ignores inputs that postdate the clock', async () => {
    await importSteadyWaits();
    server.clock.advanceBy(-6 * DAY_MS);
    expect((await fetchSummary('forecast')).inputCount).toBe(0);
  });

  test('ignores flagged inputs', async () => {
    await importSteadyWaits();
    await server.db('wait_inputs').update({ status: 'flagged' });
    expect((await fetchSummary('forecast')).inputCount).toBe(0);
  });
});
