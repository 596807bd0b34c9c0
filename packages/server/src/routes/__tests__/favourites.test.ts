import { DAY_MS } from '@wayover/shared';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../../../test/support/testServer';

const FAVOURITE_PATH = '/v1/favourites/hu-rs-roszke';
const ALERT = {
  alertsOn: true,
  alertThresholdMin: 45,
  alertDirection: 'BtoA',
  alertVehicle: 'truck',
};

const server = await startTestServer({
  now: '2027-04-01T10:00:00Z',
  settings: { DATABASE_POOL_SIZE: '1' },
});
afterAll(server.stop);

const fetchFavourites = async api =>
  (await api.get('/v1/favourites').expect(200)).body.favourites;

test('a favourite is free, with an alert that is off for cars either way', async () => {
  const { api } = await server.signIn();
  await api.put(FAVOURITE_PATH).send({ alertsOn: false }).expect(200);
  expect(await fetchFavourites(api)).toEqual([
    {
      crossingId: 'hu-rs-roszke',
      alertsOn: false,
      alertThresholdMin: 30,
      alertDirection: null,
      alertVehicle: 'car',
    },
  ]);
});

test('turning an alert on without a plan gets 403 and stores nothing', async () => {
  const { api } = await server.signIn();
  await api.put(FAVOURITE_PATH).send(ALERT).expect(403);
  expect(await fetchFavourites(api)).toEqual([]);
});

test('omitted fields keep their values', async () => {
  const { api } = await server.signIn({ plan: 'monthly' });
  await api.put(FAVOURITE_PATH).send(ALERT).expect(200);
  await api.put(FAVOURITE_PATH).send({}).expect(200);
  expect(await fetchFavourites(api)).toMatchObject([ALERT]);
});

test('an alert that is already on can be saved after the plan lapses', async () => {
  const { api, user } = await server.signIn({ plan: 'weekend' });
  await api.put(FAVOURITE_PATH).send(ALERT).expect(200);
  await server
    .db('entitlements')
    .where({ user_id: user.id })
    .update({ expires_at: server.clock.now() });
  server.clock.advanceBy(DAY_MS);
  await api.put(FAVOURITE_PATH).send(ALERT).expect(200);
});

test("removing a favourite leaves other users' favourites", async () => {
  const firstUser = await server.signIn();
  const secondUser = await server.signIn();
  await firstUser.api.put(FAVOURITE_PATH).send({}).expect(200);
  await secondUser.api.put(FAVOURITE_PATH).send({}).expect(200);
  await firstUser.api.delete(FAVOURITE_PATH).expect(204);
  expect(await fetchFavourites(firstUser.api)).toEqual([]);
  expect(await fetchFavourites(secondUser.api)).toHaveLength(1);
});

test('an unknown crossing gets 404', async () => {
  const { api } = await server.signIn();
  await api.put('/v1/favourites/hu-rs-unknown').send({}).expect(404);
});

test('a threshold over 24 hours gets 422', async () => {
  const { api } = await server.signIn();
  await api.put(FAVOURITE_PATH).send({ alertThresholdMin: 1441 }).expect(422);
});
