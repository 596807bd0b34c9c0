import { DAY_MS } from '@wayover/shared';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { startTestServer } from '../../../../../../test/support/testServer';
import { buildReport } from '../../../../../../test/support/waitInputs';
import { reinstateUser, suspendUser } from '../suspension';

const server = await startTestServer({ now: '2027-04-01T10:00:00Z' });
const { clock, context, db } = server;
afterAll(server.stop);
beforeEach(async () => {
  await db('suspended_addresses').delete();
});

/** Returns the deleted account's address. */
async function deleteSuspendedAccount() {
  const { api, user } = await server.signIn();
  await suspendUser(context, user.id);
  await api.delete('/v1/account').expect(204);
  return user.email;
}

const postReport = ({ api }) =>
  api.post('/v1/reports').send(buildReport(clock.now()));

test('a new account with a suspended address cannot post', async () => {
  const email = await deleteSuspendedAccount();
  const login = await server.signIn({ email: email.toUpperCase() });
  const { body } = await postReport(login).expect(403);
  expect(body.error.code).toBe('account_suspended');
});

test('a reinstated successor stays reinstated at its next sign-in', async () => {
  const email = await deleteSuspendedAccount();
  const { user } = await server.signIn({ email });
  await reinstateUser(context, user.id);
  await postReport(await server.signIn({ email })).expect(201);
});

test('the address is free after a year', async () => {
  const email = await deleteSuspendedAccount();
  clock.advanceBy(365 * DAY_MS);
  await postReport(await server.signIn({ email })).expect(201);
});

test('only a hash and its expiry are kept', async () => {
  await deleteSuspendedAccount();
  expect(await db('suspended_addresses')).toEqual([
    {
      address_hash: expect.stringMatching(/^[\da-f]{64}$/),
      expires_at: expect.any(Date),
    },
  ]);
});

test('the clean-up job deletes the hash after a year', async () => {
  await deleteSuspendedAccount();
  clock.advanceBy(365 * DAY_MS);
  await server.runJob('deleteExpiredRows');
  expect(await db('suspended_addresses')).toEqual([]);
});

test('an account that is not suspended leaves no hash', async () => {
  const { api } = await server.signIn();
  await api.delete('/v1/account').expect(204);
  expect(await db('suspended_addresses')).toEqual([]);
});
