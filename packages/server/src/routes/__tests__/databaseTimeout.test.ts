import { DAY_MS } from '@wayover/shared';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { createDevContext } from '../../../../../dev/context';
import { startTestServer } from '../../../../../test/support/testServer';
import { baseSettingsSchema, parseSettings } from '../../config/settings';
import { createContext } from '../../context';
import { openDatabase } from '../../db/connection';
import { prepareDatabase } from '../../services/databaseSetup';

const server = await startTestServer({
  now: '2027-04-01T10:00:00Z',
  settings: { DATABASE_TIMEOUT_MS: '500', LOG_LEVEL: 'silent' },
});
const { DATABASE_URL } = server.context.settings;
afterAll(server.stop);

const getEstimatesStatus = async () =>
  (await server.guest.get('/v1/estimates')).status;

/** Puts the estimates' URL in the route cache, then blocks their next reload. */
async function blockEstimateQueries() {
  await expect.poll(getEstimatesStatus).toBe(200);
  const db = openDatabase(DATABASE_URL, 1);
  const trx = await db.transaction();
  onTestFinished(() => trx.rollback().then(() => db.destroy()));
  await trx.raw('LOCK wait_inputs');
  server.clock.advanceBy(DAY_MS);
}

test('a request whose statement hangs gets 503', async () => {
  await blockEstimateQueries();
  expect(await getEstimatesStatus()).toBe(503);
});

test('a polled URL does not run its statement again after a timeout', async () => {
  await blockEstimateQueries();
  const recordFailure = vi.fn();
  server.db.on('query-error', recordFailure);
  await getEstimatesStatus();
  expect(recordFailure.mock.calls.length).toBeLessThan(2);
});

test('migrations and seeding ignore DATABASE_TIMEOUT_MS', async () => {
  const context = createDevContext({ DATABASE_URL, DATABASE_TIMEOUT_MS: '1' });
  onTestFinished(() => context.db.destroy());
  await expect(prepareDatabase(context)).resolves.toBeUndefined();
});

test('operator commands ignore DATABASE_TIMEOUT_MS', async () => {
  const environment = { DATABASE_URL, DATABASE_TIMEOUT_MS: '1' };
  const { db } = createContext(
    parseSettings(baseSettingsSchema, environment),
    {}
  );
  onTestFinished(() => db.destroy());
  expect((await db.raw('SHOW statement_timeout')).rows).toEqual([
    { statement_timeout: '0' },
  ]);
});
