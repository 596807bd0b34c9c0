import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import {
  createTemporaryDatabase,
  runOnDatabase,
} from '../../../../dev/database';
import { encodeTestReceipt } from '../../../../dev/stand-ins/testReceipt';
import { createApiClient } from '../../../../test/support/apiClient';
import {
  buildProductionEnvironment,
  SERVER_BUNDLE_PATH,
  signInByEmail,
  startProductionServer,
  startSmtpServer,
} from '../../../../test/support/productionServer';
import { DEVELOPMENT_MARKER_TABLE } from '../db/migrate';

const runNode = (args, env = process.env) =>
  promisify(execFile)(process.execPath, args, { env });

await runNode(['--import', 'tsx', 'scripts/buildServer.ts']);
const database = await createTemporaryDatabase();
const smtp = await startSmtpServer();
const environment = buildProductionEnvironment(database.url, smtp.url);
const [server, secondServer] = await Promise.all([
  startProductionServer(environment),
  startProductionServer(environment),
]);
const guest = createApiClient(server.url);

afterAll(async () => {
  await Promise.all([server.stop(), secondServer.stop(), smtp.stop()]);
  await database.drop();
});

describe('start-up', () => {
  test.each(['DATABASE_URL', 'TOKEN_SECRET', 'MAIL_MODULE', 'SMTP_URL'])(
    'fails without %s and names it',
    async settingName => {
      await expect(
        runNode([SERVER_BUNDLE_PATH], { ...environment, [settingName]: '' })
      ).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining(settingName),
      });
    }
  );

  test('refuses a development database', async () => {
    const markedDatabase = await createTemporaryDatabase();
    onTestFinished(markedDatabase.drop);
    await runOnDatabase(markedDatabase.url, db =>
      db.raw('CREATE TABLE ?? ()', [DEVELOPMENT_MARKER_TABLE])
    );
    await expect(
      runNode([SERVER_BUNDLE_PATH], {
        ...environment,
        DATABASE_URL: markedDatabase.url,
      })
    ).rejects.toThrow('development database');
  });

  test('two instances migrate an empty database concurrently', async () => {
    await guest.get('/health').expect(200);
    await createApiClient(secondServer.url).get('/health').expect(200);
  });
});

describe('requests', () => {
  test('sign-in works through SMTP, and the token is valid on the other instance', async () => {
    const { token } = await signInByEmail(server.url, smtp, 'smtp@example.com');
    await createApiClient(secondServer.url, token)
      .get('/v1/account')
      .expect(200);
  });

  test.each([
    ['post', '/dev/logins'],
    ['put', '/dev/clock'],
    ['get', '/dev/mail'],
    ['get', '/dev/pushes'],
  ])('%s %s gets 404', async (method, path) => {
    await guest[method](path).expect(404);
  });

  test('a test receipt is refused', async () => {
    const { api } = await signInByEmail(server.url, smtp, 'buyer@example.com');
    const receipt = encodeTestReceipt({
      transactionId: '1',
      planId: 'yearly',
      purchasedAt: new Date(),
    });
    await api.post('/v1/receipts').send({ receipt }).expect(422);
  });

  test('responses carry security headers', async () => {
    await guest
      .get('/health')
      .expect('X-Content-Type-Options', 'nosniff')
      .expect('Strict-Transport-Security', /max-age/)
      .expect('Content-Security-Policy', /default-src 'none'/);
  });

  test('a JSON body over the limit gets 413', async () => {
    await guest
      .post('/v1/auth/codes')
      .send({ email: 'a'.repeat(70_000) })
      .expect(413);
  });

  test('a built operator command takes effect on a running server', async () => {
    const { api } = await signInByEmail(server.url, smtp, 'staff@example.com');
    await runNode(
      ['packages/server/dist/admin.js', 'grant-moderator', 'Staff@Example.com'],
      { DATABASE_URL: database.url }
    );
    expect((await api.get('/v1/account')).body.user.role).toBe('moderator');
  });
});

describe('operation', () => {
  test('logs hold no email address, token or IP address', async () => {
    const instance = await startProductionServer(environment);
    const { token } = await signInByEmail(
      instance.url,
      smtp,
      'private@example.com'
    );
    await instance.stop();

    const log = instance.logLines.join('\n');
    expect(log).toContain('/v1/auth/tokens');
    for (const secret of ['private@example.com', token, '127.0.0.1'])
      expect(log).not.toContain(secret);
  });

  test('the per-IP limit counts the client behind a trusted proxy', async () => {
    const instance = await startProductionServer({
      ...environment,
      TRUSTED_PROXY_COUNT: '1',
      WRITES_PER_IP_PER_MINUTE: '1',
    });
    onTestFinished(() => instance.stop());
    const postFrom = clientIp =>
      createApiClient(instance.url)
        .post('/v1/auth/tokens')
        .set('X-Forwarded-For', clientIp);

    await postFrom('192.0.2.1').expect(422);
    await postFrom('192.0.2.1').expect(429);
    await postFrom('192.0.2.2').expect(422);
  });

  test('SIGTERM exits with code 0', async () => {
    const instance = await startProductionServer(environment);
    expect(await instance.stop('SIGTERM')).toBe(0);
  });
});
