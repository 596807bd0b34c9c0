import { randomUUID } from 'node:crypto';

import { endpoints } from '@wayover/shared';
import { afterAll, describe, expect, test } from 'vitest';

import {
  createPopulatedUser,
  PRIVATE_STAY_NOTE,
} from '../../../../../test/support/populatedUser';
import { startTestServer } from '../../../../../test/support/testServer';
import { buildApi } from '../../app';

const ALLOWED = 'allowed';
const EXPECTED_OUTCOMES = {
  public: {
    guest: ALLOWED,
    freeUser: ALLOWED,
    subscriber: ALLOWED,
    moderator: ALLOWED,
  },
  optional: {
    guest: ALLOWED,
    freeUser: ALLOWED,
    subscriber: ALLOWED,
    moderator: ALLOWED,
  },
  user: {
    guest: 401,
    freeUser: ALLOWED,
    subscriber: ALLOWED,
    moderator: ALLOWED,
  },
  premium: { guest: 403, freeUser: 403, subscriber: ALLOWED, moderator: 403 },
  moderator: { guest: 403, freeUser: 403, subscriber: 403, moderator: ALLOWED },
};
const SESSION_ENDING_ENDPOINTS = [endpoints.signOut, endpoints.deleteAccount];

const server = await startTestServer({ now: '2027-04-01T10:00:00Z' });
afterAll(server.stop);

const owner = await createPopulatedUser(server);
const getOwnerData = async () => {
  // The delivery job changes `pushes` in the background.
  const { pushes, ...data } = (await owner.api.get('/v1/account/export')).body;
  return data;
};
const ownerData = await getOwnerData();
const ownedIds = [
  ...ownerData.photoIds,
  ...['reports', 'readings', 'reviews', 'stays', 'blocks'].map(
    section => ownerData[section][0].id
  ),
];

// Read from Express, so that a route mounted without a contract is found too.
const mountedRoutes = listMountedRoutes(buildApi(server.context).router);

function listMountedRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listMountedRoutes(handle) : [];
    return Object.keys(route.methods).map(method => ({
      method,
      path: route.path,
      endpoint: Object.values(endpoints).find(
        endpoint => endpoint.method === method && endpoint.path === route.path
      ),
    }));
  });
}

/** None of the callers owns any of `ownedIds`. */
async function createCallers() {
  return {
    guest: server.guest,
    freeUser: (await server.signIn()).api,
    subscriber: (await server.signIn({ plan: 'trip' })).api,
    moderator: (await server.signIn({ role: 'moderator' })).api,
  };
}

function sendRequest(api, { method, path }, id) {
  const url = path
    .replace(/(?<=crossings\/):id|:crossingId/, owner.crossingId)
    .replaceAll(/:\w+/g, id);
  const request = api[method](url).query({
    direction: 'AtoB',
    vehicle: 'car',
    range: 7,
    groupBy: 'hour',
  });
  return method === 'get' ? request : request.send({ entryDate: '2027-02-01' });
}

let callers = await createCallers();

test('every contract is mounted exactly once', () => {
  const formatRoute = ({ method, path }) => `${method} ${path}`;
  expect(mountedRoutes.map(formatRoute).sort()).toEqual(
    Object.values(endpoints).map(formatRoute).sort()
  );
});

describe.each(mountedRoutes)('$method $path', route => {
  test('states an access rule and applies it to each caller', async () => {
    expect(Object.keys(EXPECTED_OUTCOMES)).toContain(route.endpoint?.access);

    const outcomes = {};
    for (const [callerName, api] of Object.entries(callers)) {
      const { status } = await sendRequest(api, route, randomUUID());
      const isAllowed = status < 500 && status !== 401 && status !== 403;
      outcomes[callerName] = isAllowed ? ALLOWED : status;
    }
    if (SESSION_ENDING_ENDPOINTS.includes(route.endpoint))
      callers = await createCallers();
    expect(outcomes).toEqual(EXPECTED_OUTCOMES[route.endpoint.access]);
  });

  test("lets another user neither read nor change the owner's data", async () => {
    const { api } = SESSION_ENDING_ENDPOINTS.includes(route.endpoint)
      ? await server.signIn()
      : { api: callers.subscriber };
    for (const id of route.path.includes(':') ? ownedIds : [undefined]) {
      const { text = '' } = await sendRequest(api, route, id);
      for (const secret of [owner.user.id, owner.user.email, PRIVATE_STAY_NOTE])
        expect(text).not.toContain(secret);
    }
    if (route.method !== 'get') expect(await getOwnerData()).toEqual(ownerData);
  });
});

test.each(
  Object.values(endpoints).filter(
    ({ method, access }) => method === 'get' && access !== 'public'
  )
)('GET $path is never stored in an HTTP cache', async endpoint => {
  const api =
    endpoint.access === 'moderator' ? callers.moderator : callers.subscriber;
  await sendRequest(api, endpoint, randomUUID()).expect(
    'Cache-Control',
    'no-store'
  );
});
