import { afterAll, expect, onTestFinished, test } from 'vitest';

import { forkServer } from '../../../../../../dev/serverProcess';
import {
  createApiClient,
  createTestDatabase,
  signInTestUser,
} from '../../../../../../test/support/testServer';
import { buildReport } from '../../../../../../test/support/waitInputs';
import { openDatabase } from '../../../db/connection';

const SUBSCRIBER_COUNT = 8;

const database = await createTestDatabase();
const db = openDatabase(database.url, 2);
afterAll(async () => {
  await db.destroy();
  await database.drop();
});

async function startProcess() {
  const server = await forkServer({ DATABASE_URL: database.url });
  onTestFinished(server.kill);
  return server;
}

async function createSubscribers(server, crossingId) {
  const userIds = [];
  for (let index = 0; index < SUBSCRIBER_COUNT; index += 1) {
    const { api, user } = await signInTestUser(server.url, { plan: 'trip' });
    await api
      .put(`/v1/favourites/${crossingId}`)
      .send({ alertsOn: true })
      .expect(200);
    userIds.push(user.id);
  }
  return userIds.sort();
}

async function listPushedUserIds(servers) {
  const responses = await Promise.all(
    servers.map(server => createApiClient(server.url).get('/dev/pushes'))
  );
  return responses
    .flatMap(({ body }) => body.pushes.map(push => push.userId))
    .sort();
}

const postLongWait = ({ api }, crossingId) =>
  api
    .post('/v1/reports')
    .send(buildReport(new Date(), { crossingId, minutes: 90 }))
    .expect(201);

test('with two processes each subscriber gets one push', async () => {
  const servers = await Promise.all([startProcess(), startProcess()]);
  const userIds = await createSubscribers(servers[0], 'hu-rs-roszke');
  const reporters = await Promise.all(
    servers.map(server => signInTestUser(server.url))
  );

  await Promise.all(
    reporters.map(reporter => postLongWait(reporter, 'hu-rs-roszke'))
  );
  // Releasing the clock enqueues a sweep, so both processes also check every alert.
  await Promise.all(
    servers.map(server =>
      createApiClient(server.url).put('/dev/clock').send({ now: null })
    )
  );

  await expect.poll(() => db('graphile_worker.jobs').pluck('id')).toEqual([]);
  expect(await listPushedUserIds(servers)).toEqual(userIds);
});

// A table lock stops the worker at that step until the process is killed.
test.each([
  ['evaluation', 'alert_states', 'hu-rs-tompa'],
  ['sending', 'devices', 'hr-rs-bajakovo'],
])(
  'SIGKILL between the commit and %s loses no push',
  async (_step, lockedTable, crossingId) => {
    const server = await startProcess();
    const userIds = await createSubscribers(server, crossingId);
    const reporter = await signInTestUser(server.url);

    await db.transaction(async trx => {
      await trx.raw('LOCK TABLE ??', [lockedTable]);
      await postLongWait(reporter, crossingId);
      await expect
        .poll(() =>
          db('pg_locks')
            .whereRaw('relation = ?::regclass AND NOT granted', [lockedTable])
            .first()
        )
        .toBeDefined();
      await server.kill();
    });

    const restartedServer = await startProcess();
    // The killed process's transaction may still hold its rows at start-up, so
    // each poll triggers the sweep that cron would run a minute later.
    await expect
      .poll(async () => {
        await createApiClient(restartedServer.url)
          .put('/dev/clock')
          .send({ now: null });
        return listPushedUserIds([restartedServer]);
      })
      .toEqual(userIds);
  }
);
