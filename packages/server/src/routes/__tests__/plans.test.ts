import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@wayover/shared';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';

import { encodeTestReceipt } from '../../../../../dev/stand-ins/testReceipt';
import { startTestServer } from '../../../../../test/support/testServer';
import {
  grantPlan,
  revokeGrantedPlans,
} from '../../services/plans/entitlements';

const server = await startTestServer({
  settings: { DATABASE_POOL_SIZE: '1', LOG_LEVEL: 'silent' },
});
afterAll(server.stop);
beforeEach(() => server.clock.holdAt('2027-07-01T10:00:00Z'));
afterEach(() => vi.restoreAllMocks());

const createReceipt = planId =>
  encodeTestReceipt({
    transactionId: randomUUID(),
    planId,
    purchasedAt: server.clock.now(),
  });
const postReceipt = (api, receipt) =>
  api.post('/v1/receipts').send({ receipt });
const getEntitlement = async api =>
  (await api.get('/v1/entitlement')).body.entitlement;

test('a new user has no plan', async () => {
  const { api } = await server.signIn();
  expect(await getEntitlement(api)).toEqual({
    plan: 'none',
    expiresAt: null,
    active: false,
  });
});

test('a receipt sent ten times in parallel counts once', async () => {
  const { api } = await server.signIn();
  const receipt = createReceipt('weekend');
  await Promise.all(
    Array.from({ length: 10 }, () => postReceipt(api, receipt).expect(200))
  );
  expect(await getEntitlement(api)).toEqual({
    plan: 'weekend',
    expiresAt: '2027-07-04T10:00:00.000Z',
    active: true,
  });
});

test('a second pass adds its time', async () => {
  const { api } = await server.signIn();
  await Promise.all([
    postReceipt(api, createReceipt('weekend')),
    postReceipt(api, createReceipt('trip')),
  ]);
  expect((await getEntitlement(api)).expiresAt).toBe(
    '2027-07-18T10:00:00.000Z'
  );
});

test('a pass is inactive at expiresAt', async () => {
  const { api } = await server.signIn({ plan: 'weekend' });
  server.clock.advanceBy(72 * HOUR_MS);
  expect((await getEntitlement(api)).active).toBe(false);
});

test("another account's receipt gets 409 and grants nothing", async () => {
  const [buyer, otherUser] = [await server.signIn(), await server.signIn()];
  const receipt = createReceipt('trip');
  await postReceipt(buyer.api, receipt).expect(200);
  await postReceipt(otherUser.api, receipt).expect(409);
  expect((await getEntitlement(otherUser.api)).plan).toBe('none');
});

test('a receipt that the store refuses gets 422', async () => {
  const { api } = await server.signIn();
  await postReceipt(api, 'unknown').expect(422);
});

test('an unreachable store gets 503', async () => {
  const { api } = await server.signIn();
  vi.spyOn(server.context.receiptVerifier, 'verifyReceipt').mockRejectedValue(
    new Error('timeout')
  );
  await postReceipt(api, createReceipt('trip')).expect(503);
});

test('the refresh job extends a subscription that the store renewed', async () => {
  const { api } = await server.signIn();
  const receipt = createReceipt('monthly');
  await postReceipt(api, receipt);
  const purchase = await server.context.receiptVerifier.verifyReceipt(receipt);
  vi.spyOn(server.context.receiptVerifier, 'verifyReceipt').mockResolvedValue({
    ...purchase,
    periodEndsAt: new Date('2027-08-31T10:00:00Z'),
  });

  server.clock.advanceBy(29.5 * DAY_MS);
  await server.runJob('refreshSubscriptions');
  expect((await getEntitlement(api)).expiresAt).toBe(
    '2027-08-31T10:00:00.000Z'
  );
});

test('revoking grants keeps store purchases', async () => {
  const { api, user } = await server.signIn();
  await postReceipt(api, createReceipt('weekend'));
  await grantPlan(server.context, user.id, 'yearly');
  await revokeGrantedPlans(server.context, user.id);
  expect((await getEntitlement(api)).expiresAt).toBe(
    '2027-07-04T10:00:00.000Z'
  );
});
