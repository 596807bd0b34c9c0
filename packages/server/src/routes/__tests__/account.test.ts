import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@wayover/shared';
import { decodeJwt } from 'jose';
import { afterAll, describe, expect, test, vi } from 'vitest';

import {
  createApiClient,
  startTestServer,
} from '../../../../../test/support/testServer';

// A pool of 1 turns a query that bypasses its transaction into a timeout.
const server = await startTestServer({
  now: '2027-04-01T10:00:00Z',
  settings: { DATABASE_POOL_SIZE: '1' },
});
afterAll(server.stop);

const createEmail = () => `${randomUUID()}@example.com`;
const postCodeRequest = email =>
  server.guest.post('/v1/auth/codes').send({ email });
const redeemCode = (email, code, profile?) =>
  server.guest.post('/v1/auth/tokens').send({ email, code, profile });
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

async function requestCode(email = createEmail()) {
  await postCodeRequest(email).expect(202);
  return { email, code: server.context.mail.findLatestCode(email) };
}

describe('sign-in codes', () => {
  test('a code signs in a new user without a display name', async () => {
    const { email, code } = await requestCode();
    const { body } = await redeemCode(email, code).expect(200);
    expect(body.user).toMatchObject({
      email,
      displayName: '',
      role: 'user',
      passportType: 'other',
    });
  });

  test('the response carries the user’s plan', async () => {
    const { user } = await server.signIn({ plan: 'yearly' });
    const { email, code } = await requestCode(user.email);
    const { body } = await redeemCode(email, code).expect(200);
    expect(body.entitlement).toMatchObject({ plan: 'yearly', active: true });
  });

  test('a known and an unknown address get the same answer', async () => {
    const { user } = await server.signIn();
    const { status, text, headers } = await postCodeRequest(user.email);
    expect(await postCodeRequest(createEmail())).toMatchObject({
      status,
      text,
      headers: { ...headers, date: expect.any(String) },
    });
  });

  test('the address is trimmed and case-folded', async () => {
    await postCodeRequest('  Mira@Example.COM ').expect(202);
    const code = server.context.mail.findLatestCode('mira@example.com');
    await redeemCode('MIRA@example.com', code).expect(200);
  });

  test('codes dated after a clock correction count towards no limit', async () => {
    const email = createEmail();
    server.clock.advanceBy(DAY_MS);
    for (let count = 0; count < 5; count++) await requestCode(email);
    server.clock.advanceBy(-DAY_MS);
    await postCodeRequest(email).expect(202);
  });

  test('a code pasted with a space is accepted', async () => {
    const { email, code } = await requestCode();
    await redeemCode(email, `${code.slice(0, 3)} ${code.slice(3)}`).expect(200);
  });

  test('a code is stored only as a hash', async () => {
    const { email, code } = await requestCode();
    const row = await server.db('sign_in_codes').where({ email }).first();
    expect(Object.values(row)).not.toContain(code);
  });

  test('parallel redemptions of one code succeed once', async () => {
    const { email, code } = await requestCode();
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => redeemCode(email, code))
    );
    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  test('a code expires after 10 minutes', async () => {
    const { email, code } = await requestCode();
    server.clock.advanceBy(10 * MINUTE_MS);
    await redeemCode(email, code).expect(422);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])(
    'after %i wrong attempts the right code gets %i',
    async (attemptCount, expectedStatus) => {
      const { email, code } = await requestCode();
      for (let attempt = 0; attempt < attemptCount; attempt += 1)
        await redeemCode(email, getWrongCode(code)).expect(422);
      await redeemCode(email, code).expect(expectedStatus);
    }
  );

  test('the sixth code for one address in 15 minutes gets 429', async () => {
    const email = createEmail();
    for (let index = 0; index < 5; index += 1) await requestCode(email);
    await postCodeRequest(email).expect(429).expect('Retry-After', '900');
  });

  test('a failed email leaves the previous code valid', async () => {
    const { email, code } = await requestCode();
    vi.spyOn(server.context.mail, 'sendMessage').mockRejectedValueOnce(
      new Error('refused')
    );
    vi.spyOn(server.context.logger, 'error').mockReturnValue();
    await postCodeRequest(email).expect(503);
    await redeemCode(email, code).expect(200);
  });

  test("the device's profile does not overwrite an existing account", async () => {
    const first = await requestCode();
    await redeemCode(first.email, first.code, { homeCurrency: 'GBP' });
    const second = await requestCode(first.email);
    const { body } = await redeemCode(second.email, second.code, {
      homeCurrency: 'RSD',
    });
    expect(body.user.homeCurrency).toBe('GBP');
  });
});

describe('sessions', () => {
  test('the token carries the role claim', async () => {
    const { token } = await server.signIn({ role: 'moderator' });
    expect(decodeJwt(token).role).toBe('moderator');
  });

  test('a malformed token gets 401', async () => {
    await createApiClient(server.url, 'not-a-token')
      .get('/v1/account')
      .expect(401);
  });

  test('signing out revokes a cached session at once', async () => {
    const { api } = await server.signIn();
    await api.get('/v1/account').expect(200);
    await api.delete('/v1/auth/tokens/current').expect(204);
    await api.get('/v1/account').expect(401);
  });

  test('an unused session expires after 180 days', async () => {
    const { api } = await server.signIn();
    server.clock.advanceBy(180 * DAY_MS);
    await api.get('/v1/account').expect(401);
  });

  test('use renews a session', async () => {
    const { api } = await server.signIn();
    server.clock.advanceBy(179 * DAY_MS);
    await api.get('/v1/account').expect(200);
    server.clock.advanceBy(179 * DAY_MS);
    await api.get('/v1/account').expect(200);
  });

  test('the clean-up job deletes expired codes and sessions only', async () => {
    await requestCode();
    server.clock.advanceBy(181 * DAY_MS);
    const { user } = await server.signIn();
    await server.runJob('deleteExpiredRows');
    expect(await server.db('sign_in_codes')).toEqual([]);
    expect(await server.db('sessions').pluck('user_id')).toEqual([user.id]);
  });
});

describe('profile', () => {
  test('an update changes only the given fields', async () => {
    const { api, user } = await server.signIn();
    const { body } = await api
      .patch('/v1/account')
      .send({ displayName: ' Милица ' });
    expect(body.user).toEqual({ ...user, displayName: 'Милица' });
  });

  test('an update cannot set the role', async () => {
    const { api } = await server.signIn();
    const { body } = await api.patch('/v1/account').send({ role: 'moderator' });
    expect(body.user.role).toBe('user');
  });

  test.each([
    ['displayName', 'a\u0000b'],
    ['homeCurrency', 'euro'],
    ['timeZone', 'Mars/Olympus'],
    ['reminderLeadDays', -1],
  ])('an invalid %s gets 422 naming the field', async (field, value) => {
    const { api } = await server.signIn();
    const { body } = await api
      .patch('/v1/account')
      .send({ [field]: value })
      .expect(422);
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });
});

test("a deleted account's token gets the code account_deleted", async () => {
  const { api } = await server.signIn();
  await api.delete('/v1/account').expect(204);
  const { body } = await api.get('/v1/account').expect(401);
  expect(body.error.code).toBe('account_deleted');
});
