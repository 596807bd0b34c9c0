import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '../../../../../test/support/testServer';
import { openDatabase, pingDatabase } from '../connection';

test('a ping times out when an open connection stops answering', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const url = new URL(database.url);
  const { hostname, port } = url;

  let stopForwarding;
  const proxy = createServer(client => {
    const upstream = connect(Number(port || 5432), hostname);
    client.pipe(upstream).pipe(client);
    client.on('close', () => upstream.destroy());
    stopForwarding = () => upstream.unpipe(client);
  }).listen(0, '127.0.0.1');
  onTestFinished(() => proxy.close());
  await once(proxy, 'listening');

  url.host = `127.0.0.1:${proxy.address().port}`;
  const db = openDatabase(url.href, 1);
  onTestFinished(() => db.destroy());
  await pingDatabase(db);

  stopForwarding();
  await expect(pingDatabase(db)).rejects.toThrow('timeout');
});
