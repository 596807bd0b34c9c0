import { DAY_MS, endpoints, HOUR_MS, MINUTE_MS } from '@wayover/shared';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { startTestServer } from '../../../../../../test/support/testServer';
import { importHistory } from '../../../../../../test/support/waitHistory';
import {
  buildReading,
  buildReport,
} from '../../../../../../test/support/waitInputs';

const FAVOURITE_PATH = '/v1/favourites/hu-rs-roszke';
const SPIKE_BODY = 'Röszke – Horgoš, Serbia → Hungary: up to 50 min';
const EASE_BODY = 'Röszke – Horgoš, Serbia → Hungary: down to 25 min';

const server = await startTestServer({
  now: '2027-07-01T10:00:00Z',
  settings: { DATABASE_POOL_SIZE: '1' },
});
afterAll(server.stop);
beforeEach(async () => {
  await server.db('favourites').delete();
  await advanceClock(DAY_MS);
});

async function advanceClock(durationMs) {
  server.clock.advanceBy(durationMs);
  await server.runJob('refreshExpiredEstimates');
  await server.runJob('checkAllAlerts');
}

async function createSubscriber(plan = 'yearly') {
  const subscriber = await server.signIn({ plan });
  await subscriber.api
    .put(FAVOURITE_PATH)
    .send({ alertsOn: true, alertThresholdMin: 30 })
    .expect(200);
  return subscriber;
}

async function postReport(fields) {
  const { api } = await server.signIn();
  const report = buildReport(server.clock.now(), fields);
  await api.post('/v1/reports').send(report).expect(201);
  await server.runJob('checkAllAlerts');
  return { api, report };
}

const listPushBodies = ({ user }) =>
  server.db('pushes').where({ user_id: user.id }).orderBy('id').pluck('body');

test('a reading that passes the threshold reaches the device without a sweep', async () => {
  const { user } = await createSubscriber();
  const { api } = await server.signIn();
  await api
    .post('/v1/readings')
    .send(buildReading(server.clock.now(), { carsQueueing: 300 }));
  await expect
    .poll(() =>
      server.context.pushDelivery.pushes.filter(push => push.userId === user.id)
    )
    .toMatchObject([{ body: SPIKE_BODY }]);
});

test('a second change within the cooldown sends nothing', async () => {
  const subscriber = await createSubscriber();
  await postReport({ minutes: 50 });
  await postReport({ minutes: 0 });
  await advanceClock(119 * MINUTE_MS);
  expect(await listPushBodies(subscriber)).toEqual([SPIKE_BODY]);
});

test('a held-back ease is sent when the cooldown ends', async () => {
  const subscriber = await createSubscriber();
  await postReport({ minutes: 50 });
  await postReport({ minutes: 0 });
  await advanceClock(2 * HOUR_MS);
  expect(await listPushBodies(subscriber)).toEqual([SPIKE_BODY, EASE_BODY]);
});

test('a held-back ease that no longer holds is not sent', async () => {
  const subscriber = await createSubscriber();
  for (const minutes of [50, 0, 100]) await postReport({ minutes });
  await advanceClock(2 * HOUR_MS);
  expect(await listPushBodies(subscriber)).toEqual([SPIKE_BODY]);
});

test.each(['checkAllAlerts', 'checkCrossingAlerts'])(
  '%s sends no held-back ease whose inputs have expired',
  async jobName => {
    const subscriber = await createSubscriber();
    for (const minutes of [50, 0]) await postReport({ minutes });
    server.clock.advanceBy(4 * HOUR_MS);
    await server.runJob(jobName, { crossingId: 'hu-rs-roszke' });
    expect(await listPushBodies(subscriber)).toEqual([SPIKE_BODY]);
  }
);

test('turning an alert on above the threshold sends nothing', async () => {
  await postReport({ minutes: 50 });
  const subscriber = await createSubscriber();
  await advanceClock(MINUTE_MS);
  expect(await listPushBodies(subscriber)).toEqual([]);
});

test('an input that expires can cause an ease', async () => {
  await postReport({ minutes: 600, ageMinutes: 170 });
  await postReport({ minutes: 25 });
  const subscriber = await createSubscriber();
  await advanceClock(11 * MINUTE_MS);
  expect(await listPushBodies(subscriber)).toEqual([EASE_BODY]);
});

test('a withdrawal can cause an ease', async () => {
  await postReport({ minutes: 25 });
  const { api, report } = await postReport({ minutes: 200 });
  const subscriber = await createSubscriber();
  await api.delete(`/v1/reports/${report.id}`).expect(204);
  await expect.poll(() => listPushBodies(subscriber)).toEqual([EASE_BODY]);
});

async function moderateReport({ id }, decision) {
  const { api } = await server.signIn({ role: 'moderator' });
  await api
    .post(endpoints.decideItem.path)
    .send({ kind: 'report', id, decision })
    .expect(endpoints.decideItem.status);
}

test("a moderator's Hide can cause an ease", async () => {
  await postReport({ minutes: 25 });
  const { report } = await postReport({ minutes: 200 });
  const subscriber = await createSubscriber();
  await moderateReport(report, 'hide');
  await expect.poll(() => listPushBodies(subscriber)).toEqual([EASE_BODY]);
});

test("a moderator's Keep can cause a spike", async () => {
  const { report } = await postReport({ minutes: 50 });
  await moderateReport(report, 'hide');
  const subscriber = await createSubscriber();
  await moderateReport(report, 'keep');
  await expect.poll(() => listPushBodies(subscriber)).toEqual([SPIKE_BODY]);
});

const importLongWait = joinedMsAgo =>
  importHistory(server.context, [
    { joinedAt: server.clock.now().getTime() - joinedMsAgo, minutes: 50 },
  ]);

test('an imported fresh wait can cause a spike', async () => {
  const subscriber = await createSubscriber();
  await importLongWait(HOUR_MS);
  await expect.poll(() => listPushBodies(subscriber)).toEqual([SPIKE_BODY]);
});

test('imported history sends nothing', async () => {
  const subscriber = await createSubscriber();
  await importLongWait(DAY_MS);
  await server.runJob('checkAllAlerts');
  expect(await listPushBodies(subscriber)).toEqual([]);
});

test('losing data is no ease, and the next long wait is a spike', async () => {
  const subscriber = await createSubscriber();
  await postReport({ minutes: 50 });
  await advanceClock(4 * HOUR_MS);
  await postReport({ minutes: 50 });
  expect(await listPushBodies(subscriber)).toEqual([SPIKE_BODY, SPIKE_BODY]);
});

test.each([
  ['another vehicle', { vehicle: 'truck' }],
  ['yesterday', { ageMinutes: 1440 }],
])('a report for %s sends nothing', async (_name, fields) => {
  const subscriber = await createSubscriber();
  await postReport({ minutes: 50, ...fields });
  expect(await listPushBodies(subscriber)).toEqual([]);
});

test('a lapsed plan gets no alert', async () => {
  const subscriber = await createSubscriber('weekend');
  await advanceClock(72 * HOUR_MS);
  await postReport({ minutes: 50 });
  expect(await listPushBodies(subscriber)).toEqual([]);
});

test('removing and re-adding the favourite keeps the cooldown', async () => {
  const subscriber = await createSubscriber();
  await postReport({ minutes: 50 });
  await subscriber.api.delete(FAVOURITE_PATH);
  await subscriber.api.put(FAVOURITE_PATH).send({ alertsOn: true });
  await postReport({ minutes: 0 });
  expect(await listPushBodies(subscriber)).toEqual([SPIKE_BODY]);
});
