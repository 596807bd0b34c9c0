import {
  afterAll,
  afterEach,
  beforeEach,
  expect,
  onTestFinished,
  test,
} from 'vitest';

import { startDatabaseProxy } from '../../../../../test/support/databaseProxy';
import { createTestDatabase } from '../../../../../test/support/testServer';
import {
  isDatabaseUnavailableError,
  openDatabase,
  pingDatabase,
} from '../connection';

const QUERY_TIMEOUT_MS = 300;

const database = await createTestDatabase();
afterAll(database.drop);

let proxy;
beforeEach(async () => {
  proxy = await startDatabaseProxy(database.url);
});
afterEach(() => proxy.stop());

/** Polls, since a busy machine can exceed QUERY_TIMEOUT_MS on a healthy connection. */
const waitUntilConnected = db =>
  expect.poll(() => pingDatabase(db)).toBeUndefined();

async function connectThroughProxy(timeoutMs) {
  const db = openDatabase(proxy.url, 1, timeoutMs);
  onTestFinished(() => db.destroy());
  await waitUntilConnected(db);
  return db;
}

test('a ping times out when an open connection stops answering', async () => {
  const db = await connectThroughProxy();
  proxy.setDropping(true);
  await expect(pingDatabase(db)).rejects.toThrow('timeout');
});

test('a query on a connection that stops answering fails as unavailable', async () => {
  const db = await connectThroughProxy(QUERY_TIMEOUT_MS);
  proxy.setDropping(true);
  await expect(db('users')).rejects.toSatisfy(isDatabaseUnavailableError);
});

test('the pool replaces a connection that timed out inside a transaction', async () => {
  const db = await connectThroughProxy(QUERY_TIMEOUT_MS);
  const transaction = db.transaction(async trx => {
    proxy.setDropping(true);
    await trx('users');
  });
  await expect(transaction).rejects.toSatisfy(isDatabaseUnavailableError);

  proxy.setDropping(false);
  await waitUntilConnected(db);
});
