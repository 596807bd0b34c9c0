import { DAY_MS, endpoints, MINUTE_MS } from '@wayover/shared';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { startTestServer } from '../../../../../test/support/testServer';
import {
  buildReading,
  buildReport,
  fetchBreakdown,
  fetchEstimate,
  ROSZKE_INBOUND,
} from '../../../../../test/support/waitInputs';
import {
  anonymiseInputs,
  changeInputStatus,
} from '../../services/waits/inputStatus';
import { refreshEstimates } from '../../services/waits/refreshEstimates';

const server = await startTestServer({
  now: '2027-04-01T10:00:00Z',
  settings: { DATABASE_POOL_SIZE: '1' },
});
const { clock, context, db, guest } = server;
afterAll(server.stop);
beforeEach(() => clock.advanceBy(DAY_MS));

async function postAsNewUser(path, body) {
  const { api, user } = await server.signIn();
  await api.post(path).send(body).expect(201);
  return { id: body.id, userId: user.id };
}

const addReport = (fields = {}) =>
  postAsNewUser('/v1/reports', buildReport(clock.now(), fields));
const addReading = (fields = {}) =>
  postAsNewUser('/v1/readings', buildReading(clock.now(), fields));
const changeStatus = (id, from, to) =>
  db.transaction(trx =>
    changeInputStatus(context, trx, { id }, { from: [from], to })
  );

describe('the estimate list', () => {
  test('weights reports and readings by age', async () => {
    await addReport({ minutes: 100, ageMinutes: 60 });
    await addReading();
    // (100 / e + 10) / (1 / e + 1) = 34.2
    expect(await fetchEstimate(guest)).toMatchObject({
      minutes: 34,
      range: { low: 10, high: 100 },
      reportCount: 1,
      readingCount: 1,
    });
  });

  test('shows a report in the next response', async () => {
    expect(await fetchEstimate(guest)).toBeUndefined();
    await addReport({ minutes: 0 });
    expect((await fetchEstimate(guest)).minutes).toBe(0);
  });

  test('drops an input 1 ms after 180 minutes, without a write', async () => {
    await addReport({ ageMinutes: 180 });
    expect(await fetchEstimate(guest)).toBeDefined();
    clock.advanceBy(1);
    expect(await fetchEstimate(guest)).toBeUndefined();
  });

  test('counts an input only once the clock has reached it', async () => {
    await addReport();
    expect(await fetchEstimate(guest)).toBeDefined();
    clock.advanceBy(-1);
    expect(await fetchEstimate(guest)).toBeUndefined();
    clock.advanceBy(1);
    expect(await fetchEstimate(guest)).toBeDefined();
  });

  test('has the same headers when a repeat bypasses Express', async () => {
    const { headers } = await guest.get('/v1/estimates?repeated');
    expect((await guest.get('/v1/estimates?repeated')).headers).toEqual({
      ...headers,
      date: expect.any(String),
    });
  });

  test('answers 304 until an estimate changes', async () => {
    await addReport();
    const { etag } = (await guest.get('/v1/estimates')).headers;
    clock.advanceBy(10 * MINUTE_MS);
    await guest.get('/v1/estimates').set('If-None-Match', etag).expect(304);
    await addReport();
    await guest.get('/v1/estimates').set('If-None-Match', etag).expect(200);
  });
});

describe('a breakdown', () => {
  test('lists the inputs of the window, newest first', async () => {
    await addReport({ minutes: 20, ageMinutes: 90 });
    await addReport({ minutes: 30, ageMinutes: 5 });
    await addReport({ minutes: 99, ageMinutes: 181 });
    await addReport({ minutes: 99, vehicle: 'truck' });
    await addReading();
    expect(await fetchBreakdown(guest)).toMatchObject({
      estimate: await fetchEstimate(guest),
      reports: [{ minutes: 30 }, { minutes: 20 }],
      readings: [{ carsQueueing: 60, lanesOpen: 3, derivedMinutes: 10 }],
    });
  });

  test('has only the fields of its contract, so no author', async () => {
    await addReport();
    await addReading();
    const breakdown = await fetchBreakdown(guest);
    expect(endpoints.getBreakdown.response.parse(breakdown)).toEqual(breakdown);
  });

  test('has a null estimate without recent inputs', async () => {
    await addReport({ ageMinutes: 240 });
    expect(await fetchBreakdown(guest)).toEqual({
      estimate: null,
      reports: [],
      readings: [],
    });
  });

  test('of an unknown crossing gets 404', async () => {
    await guest
      .get('/v1/crossings/hu-rs-unknown/breakdown?direction=AtoB&vehicle=car')
      .expect(404);
  });
});

describe('the stored estimate', () => {
  const refreshSeries = () =>
    db.transaction(trx => refreshEstimates(context, trx, [ROSZKE_INBOUND]));

  test('gives the minutes before and after a change', async () => {
    await addReport({ minutes: 90, ageMinutes: 180 });
    await addReport({ minutes: 10, ageMinutes: 179 });
    clock.advanceBy(MINUTE_MS);
    expect(await refreshSeries()).toMatchObject([
      { previousMinutes: 50, minutes: 10 },
    ]);
  });

  test('is cleared by the expiry job', async () => {
    await addReport();
    clock.advanceBy(181 * MINUTE_MS);
    await server.runJob('refreshExpiredEstimates');
    expect(await refreshSeries()).toMatchObject([{ previousMinutes: null }]);
  });
});

describe('a status change', () => {
  test('removes a flagged input and restores a kept one', async () => {
    const { id } = await addReport();
    await changeStatus(id, 'active', 'flagged');
    expect(await fetchEstimate(guest)).toBeUndefined();
    await changeStatus(id, 'flagged', 'active');
    expect(await fetchEstimate(guest)).toBeDefined();
  });

  test('skips an input that has another status', async () => {
    const { id } = await addReport();
    expect(await changeStatus(id, 'flagged', 'hidden')).toEqual([]);
  });
});

describe('anonymising', () => {
  test('leaves the estimate unchanged', async () => {
    const { userId } = await addReport({ ageMinutes: -5 });
    const expectedEstimate = await fetchEstimate(guest);
    await db.transaction(trx => anonymiseInputs(context, trx, userId));
    expect(await fetchEstimate(guest)).toEqual(expectedEstimate);
  });

  test('removes the author, the device id and the receipt time', async () => {
    const { id, userId } = await addReport({ ageMinutes: 30 });
    await db.transaction(trx => anonymiseInputs(context, trx, userId));
    const [report] = (await fetchBreakdown(guest)).reports;
    expect(report.id).not.toBe(id);
    expect(await db('wait_inputs').where({ id: report.id })).toMatchObject([
      { user_id: null, created_at: new Date(report.crossedAt) },
    ]);
  });
});
