import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@wayover/shared';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { startTestServer } from '../../../../../test/support/testServer';
import {
  buildReading,
  buildReport,
  fetchEstimate,
} from '../../../../../test/support/waitInputs';

// A pool of 1 turns a query that bypasses its transaction into a timeout.
const server = await startTestServer({
  now: '2027-04-01T10:00:00Z',
  settings: { DATABASE_POOL_SIZE: '1' },
});
afterAll(server.stop);

let api;
beforeEach(async () => {
  server.clock.advanceBy(DAY_MS);
  ({ api } = await server.signIn());
});

const postReport = (fields = {}, client = api) =>
  client.post('/v1/reports').send(buildReport(server.clock.now(), fields));
const postReading = (fields = {}) =>
  api.post('/v1/readings').send(buildReading(server.clock.now(), fields));
const fetchOwnInputs = async () => (await api.get('/v1/account/reports')).body;

async function postAndWithdrawReport() {
  const { body } = await postReport().expect(201);
  await api.delete(`/v1/reports/${body.report.id}`).expect(204);
  return body.report;
}

describe('a report', () => {
  test('is answered with its derived minutes and the new estimate', async () => {
    const { body } = await postReport({ minutes: 40 }).expect(201);
    expect(body).toMatchObject({
      report: { minutes: 40 },
      estimate: { minutes: 40, reportCount: 1 },
    });
  });

  test('needs a sign-in', async () => {
    await postReport({}, server.guest).expect(401);
  });

  test.each([
    ['crossedAt', { minutes: -1 }],
    ['joinedAt', { minutes: 1441 }],
    ['crossedAt', { ageMinutes: -6 }],
    ['crossedAt', { ageMinutes: 366 * 1440 }],
    ['crossedAt', { crossedAt: '2027-02-30T10:00:00Z' }],
    ['joinedAt', { joinedAt: '2027-04-01T10:00' }],
    ['crossingId', { crossingId: 'hu-rs-unknown' }],
    ['crossingId', { crossingId: 'a\0b' }],
    ['direction', { direction: 'north' }],
    ['id', { id: 7 }],
  ])('gets 422 naming %s for %o, and is not stored', async (field, fields) => {
    const { body } = await postReport(fields).expect(422);
    expect(Object.keys(body.error.fields)).toEqual([field]);
    expect((await fetchOwnInputs()).reports).toEqual([]);
  });

  test('is accepted for an unlisted vehicle outside the listed hours', async () => {
    await postReport({
      crossingId: 'hu-rs-bacsalmas',
      vehicle: 'truck',
      ageMinutes: 600,
    }).expect(201);
  });

  test('from 5 minutes in the future counts from its receipt', async () => {
    const { body } = await postReport({ ageMinutes: -5 }).expect(201);
    expect(body.estimate.newestInputAt).toBe(server.clock.now().toISOString());
  });
});

describe('a resent id', () => {
  test('gets the first answer, not the limit', async () => {
    const id = randomUUID();
    const { body } = await postReport({ id }).expect(201);
    await postReport({ id }).expect(200, body);
  });

  test('gets 409 with other content', async () => {
    const id = randomUUID();
    await postReport({ id }).expect(201);
    await postReport({ id, minutes: 41 }).expect(409);
  });

  test('gets 409 from another user', async () => {
    const id = randomUUID();
    await postReport({ id }).expect(201);
    await postReport({ id }, (await server.signIn()).api).expect(409);
  });

  test('does not restore a withdrawn report', async () => {
    const { id } = await postAndWithdrawReport();
    await postReport({ id }).expect(200);
    expect(await fetchEstimate(api)).toBeUndefined();
  });
});

describe('the 30-minute limit', () => {
  test('runs on receipt, across vehicles, and sets Retry-After', async () => {
    const first = await postReport({ ageMinutes: 120 }).expect(201);
    server.clock.advanceBy(29 * MINUTE_MS);
    const { body } = await postReport({ vehicle: 'truck' })
      .expect(429)
      .expect('Retry-After', '60');
    expect(body.error.details.lastCrossedAt).toBe(first.body.report.crossedAt);
  });

  test('ends after exactly 30 minutes', async () => {
    await postReport().expect(201);
    server.clock.advanceBy(30 * MINUTE_MS);
    await postReport().expect(201);
  });

  test('does not cover the other direction or a reading', async () => {
    await postReport().expect(201);
    await postReport({ direction: 'AtoB' }).expect(201);
    await postReading().expect(201);
  });

  test('allows one correction after a withdrawal, but not two', async () => {
    await postAndWithdrawReport();
    await postAndWithdrawReport();
    await postReport().expect(429);
  });
});

describe('a reading', () => {
  test('of 60 cars in 3 lanes gives 10 minutes', async () => {
    const { body } = await postReading().expect(201);
    expect(body).toMatchObject({
      reading: { derivedMinutes: 10, throughput: 2 },
      estimate: { minutes: 10, reportCount: 0, readingCount: 1 },
    });
  });

  test.each([
    ['lanesOpen', { carsQueueing: 0, lanesOpen: 0 }],
    ['lanesOpen', { lanesOpen: 31 }],
    ['carsQueueing', { carsQueueing: 5001, lanesOpen: 30 }],
    ['carsQueueing', { carsQueueing: 1.5 }],
    ['carsQueueing', { carsQueueing: 2881, lanesOpen: 1 }],
    ['observedAt', { ageMinutes: -6 }],
  ])('gets 422 naming %s for %o', async (field, fields) => {
    const { body } = await postReading(fields).expect(422);
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });

  test('is limited to one per 10 minutes', async () => {
    await postReading().expect(201);
    await postReading().expect(429).expect('Retry-After', '600');
    server.clock.advanceBy(10 * MINUTE_MS);
    await postReading().expect(201);
  });

  test('gets the first answer when resent', async () => {
    const id = randomUUID();
    const { body } = await postReading({ id }).expect(201);
    await postReading({ id }).expect(200, body);
  });
});

describe('withdrawal', () => {
  test('removes a reading from the estimate', async () => {
    await postReport({ minutes: 40 }).expect(201);
    const { body } = await postReading().expect(201);
    await api.delete(`/v1/readings/${body.reading.id}`).expect(204);
    expect((await fetchEstimate(api)).minutes).toBe(40);
  });

  test("shows in the author's list", async () => {
    const { id } = await postAndWithdrawReport();
    expect((await fetchOwnInputs()).reports).toMatchObject([
      { id, status: 'withdrawn' },
    ]);
  });

  test('is idempotent', async () => {
    const { id } = await postAndWithdrawReport();
    await api.delete(`/v1/reports/${id}`).expect(204);
  });

  test("of another user's report gets 404", async () => {
    const { body } = await postReport().expect(201);
    const otherUser = await server.signIn();
    await otherUser.api.delete(`/v1/reports/${body.report.id}`).expect(404);
  });
});

test('an instant may omit its seconds', async () => {
  const { api } = await server.signIn();
  const time = `${server.clock.now().toISOString().slice(0, 16)}Z`;
  await api
    .post('/v1/reports')
    .send(buildReport(server.clock.now(), { joinedAt: time, crossedAt: time }))
    .expect(201);
});
