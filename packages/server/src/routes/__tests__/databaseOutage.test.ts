import { MINUTE_MS } from '@wayover/shared';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { runOnDatabaseServer } from '../../../../../dev/database';
import { startTestServer } from '../../../../../test/support/testServer';
import {
  buildReport,
  fetchEstimate,
} from '../../../../../test/support/waitInputs';
import { enqueueJob, startJobWorker } from '../../db/jobQueue';

let server;
let api;
let databaseName;

beforeEach(async () => {
  server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
  databaseName = new URL(server.context.settings.DATABASE_URL).pathname.slice(
    1
  );
  ({ api } = await server.signIn());
  await api.get('/v1/estimates').expect(200);
});
afterEach(() => server.stop());

const postReport = (report = buildReport(new Date())) =>
  api.post('/v1/reports').send(report);

async function runDuringOutage(task) {
  await runOnDatabaseServer(async db => {
    await db.raw('ALTER DATABASE ?? ALLOW_CONNECTIONS false', [databaseName]);
    await db.raw(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = ?',
      [databaseName]
    );
    await expect.poll(() => server.context.changes.isConnected).toBe(false);
    await task();
    await db.raw('ALTER DATABASE ?? ALLOW_CONNECTIONS true', [databaseName]);
  });
  await expect.poll(() => server.context.changes.isConnected).toBe(true);
}

test('reads and writes get 503 while the database is unavailable', async () => {
  await runDuringOutage(async () => {
    await api.get('/health').expect(503);
    await api.get('/v1/estimates').expect(503);
    await api.get('/v1/crossings').expect(503);
    await postReport().expect(503);
  });
});

test('the server recovers without a restart', async () => {
  await runDuringOutage(() => api.get('/v1/estimates').expect(503));
  await postReport().expect(201);
  expect((await fetchEstimate(api)).minutes).toBe(40);
});

test('jobs run again after an outage that interrupted one', async () => {
  const { settings, logger, changes } = server.context;
  const waitForOutage = vi.fn(() =>
    vi.waitUntil(() => !changes.isConnected, { timeout: MINUTE_MS })
  );
  const runAfterOutage = vi.fn();
  const warnSpy = vi.spyOn(logger, 'warn');
  const stopWorker = await startJobWorker(
    settings.DATABASE_URL,
    logger,
    { waitForOutage, runAfterOutage },
    []
  );
  await enqueueJob(server.db, 'waitForOutage');
  await expect.poll(() => waitForOutage).toHaveBeenCalled();

  await runDuringOutage(async () => {
    await expect
      .poll(() => warnSpy)
      .toHaveBeenCalledWith(expect.stringContaining('Failed to complete'));
  });
  await enqueueJob(server.db, 'runAfterOutage');

  await expect.poll(() => runAfterOutage).toHaveBeenCalled();
  await stopWorker();
});

test('a report interrupted inside its transaction gets 503 and can be resent', async () => {
  const blockingTransaction = await server.db.transaction();
  await blockingTransaction('estimates').forUpdate();
  const report = buildReport(new Date());
  const pendingStatus = postReport(report).then(response => response.status);
  await expect
    .poll(() =>
      server
        .db('pg_stat_activity')
        .where({ datname: databaseName, wait_event_type: 'Lock' })
    )
    .toHaveLength(1);

  await server.db.raw(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = ? AND wait_event_type = 'Lock'`,
    [databaseName]
  );
  expect(await pendingStatus).toBe(503);
  await blockingTransaction.rollback();
  await postReport(report).expect(201);
});
