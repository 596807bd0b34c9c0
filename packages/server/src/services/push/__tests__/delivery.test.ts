import { HOUR_MS } from '@wayover/shared';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { startTestServer } from '../../../../../../test/support/testServer';
import { insertPushes } from '../../../db/pushes';
import { sendPendingPushes } from '../delivery';

const server = await startTestServer({ now: '2027-07-01T10:00:00Z' });
const { context } = server;
afterAll(server.stop);
afterEach(async () => {
  vi.restoreAllMocks();
  await server.db('pushes').delete();
});

/** Inserts without a job, so that the test decides when delivery runs. */
function insertPush(user) {
  const now = server.clock.now();
  const push = {
    userIds: [user.id],
    title: 'Title',
    body: 'Body',
    data: { kind: 'schengen-reminder' },
    expiresAt: new Date(now.getTime() + HOUR_MS),
  };
  return insertPushes(server.db, [push], now);
}

const listSentPushes = user =>
  context.pushDelivery.pushes.filter(push => push.userId === user.id);

test('parallel workers send a push once', async () => {
  const { user } = await server.signIn();
  await insertPush(user);
  await Promise.all([1, 2, 3].map(() => sendPendingPushes(context)));
  expect(listSentPushes(user)).toHaveLength(1);
});

test('a retried push keeps its id', async () => {
  const { user } = await server.signIn();
  await insertPush(user);
  const sendSpy = vi
    .spyOn(context.pushDelivery, 'sendPushes')
    .mockResolvedValueOnce(['retry']);
  await expect(sendPendingPushes(context)).rejects.toThrow('retry');
  await sendPendingPushes(context);
  expect(listSentPushes(user)).toEqual(sendSpy.mock.calls[0][0]);
});

test('an expired push is not sent', async () => {
  const { user } = await server.signIn();
  await insertPush(user);
  server.clock.advanceBy(HOUR_MS);
  await sendPendingPushes(context);
  expect(listSentPushes(user)).toEqual([]);
});

test('an invalid device token is deleted', async () => {
  const { user } = await server.signIn();
  await insertPush(user);
  vi.spyOn(context.pushDelivery, 'sendPushes').mockResolvedValueOnce([
    'invalid-token',
  ]);
  await sendPendingPushes(context);
  expect(await server.db('devices').where({ user_id: user.id })).toEqual([]);
});

test('without a delivery port a push stays pending', async () => {
  const { user } = await server.signIn();
  await insertPush(user);
  await sendPendingPushes({ ...context, pushDelivery: undefined });
  expect(await server.db('pushes').pluck('status')).toEqual(['pending']);
});

test('a signed-out device gets no push', async () => {
  const { api, user } = await server.signIn();
  await api.delete('/v1/auth/tokens/current');
  await insertPush(user);
  await sendPendingPushes(context);
  expect(listSentPushes(user)).toEqual([]);
});

test("a token registered by a second user stops getting the first user's pushes", async () => {
  const [firstUser, secondUser] = [
    await server.signIn(),
    await server.signIn(),
  ];
  for (const { api } of [firstUser, secondUser])
    await api
      .put('/v1/devices/current')
      .send({ token: 'shared-phone' })
      .expect(204);
  await insertPush(firstUser.user);
  await sendPendingPushes(context);
  expect(listSentPushes(firstUser.user)).toEqual([]);
});
