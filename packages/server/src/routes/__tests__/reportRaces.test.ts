import { afterAll, expect, test } from 'vitest';

import { runOnDatabase } from '../../../../../dev/database';
import { forkServer } from '../../../../../dev/serverProcess';
import { createApiClient } from '../../../../../test/support/apiClient';
import {
  createTestDatabase,
  signInTestUser,
} from '../../../../../test/support/testServer';
import {
  buildReading,
  buildReport,
  fetchEstimate,
  ROSZKE_INBOUND,
} from '../../../../../test/support/waitInputs';

const database = await createTestDatabase();
const servers = await Promise.all([
  forkServer({ DATABASE_URL: database.url }),
  forkServer({ DATABASE_URL: database.url }),
]);
afterAll(async () => {
  await Promise.all(servers.map(server => server.kill()));
  await database.drop();
});

const generateItems = (length, buildItem) =>
  Array.from({ length }, (_, index) => buildItem(index));
const createToken = async () => (await signInTestUser(servers[0].url)).token;
const selectRows = (table, filter) =>
  runOnDatabase(database.url, db => db(table).where(filter));

/** Sends all `requests` at once, alternating servers, and counts each status. */
async function postInParallel(path, requests) {
  const responses = await Promise.all(
    requests.map(({ token, body }, index) =>
      createApiClient(servers[index % 2].url, token)
        .post(path)
        .send(body)
    )
  );
  const statusCounts = {};
  for (const { status } of responses)
    statusCounts[status] = (statusCounts[status] ?? 0) + 1;
  return statusCounts;
}

test.each([
  ['/v1/reports', buildReport],
  ['/v1/readings', buildReading],
])('50 parallel posts to %s by one user store one', async (path, buildBody) => {
  const { token, user } = await signInTestUser(servers[0].url);
  const requests = generateItems(50, () => ({
    token,
    body: buildBody(new Date()),
  }));
  expect(await postInParallel(path, requests)).toEqual({ 201: 1, 429: 49 });
  expect(await selectRows('wait_inputs', { user_id: user.id })).toHaveLength(1);
});

test('one report sent 20 times in parallel stores one', async () => {
  const { token, user } = await signInTestUser(servers[0].url);
  const body = buildReport(new Date());
  const requests = generateItems(20, () => ({ token, body }));
  expect(await postInParallel('/v1/reports', requests)).toEqual({
    201: 1,
    200: 19,
  });
  expect(await selectRows('wait_inputs', { user_id: user.id })).toHaveLength(1);
});

test('one id sent by 10 users in parallel is accepted from one', async () => {
  const body = buildReport(new Date());
  const tokens = await Promise.all(generateItems(10, createToken));
  const requests = tokens.map(token => ({ token, body }));
  expect(await postInParallel('/v1/reports', requests)).toEqual({
    201: 1,
    409: 9,
  });
});

test('parallel reports by 30 users give their mean on both servers and in storage', async () => {
  const series = { ...ROSZKE_INBOUND, crossingId: 'hu-rs-tompa' };
  const fetchBothEstimates = () =>
    Promise.all(
      servers.map(({ url }) => fetchEstimate(createApiClient(url), series))
    );
  expect(await fetchBothEstimates()).toEqual([undefined, undefined]);

  const crossedAt = new Date();
  const tokens = await Promise.all(generateItems(30, createToken));
  const requests = tokens.map((token, index) => ({
    token,
    body: buildReport(crossedAt, { ...series, minutes: index * 40 }),
  }));
  expect(await postInParallel('/v1/reports', requests)).toEqual({ 201: 30 });

  const expectedEstimate = { minutes: 580, reportCount: 30 };
  await expect
    .poll(fetchBothEstimates)
    .toMatchObject([expectedEstimate, expectedEstimate]);
  expect(
    await selectRows('estimates', {
      crossing_id: series.crossingId,
      minutes: 580,
    })
  ).toHaveLength(1);
});
