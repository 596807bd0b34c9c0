import { HOUR_MS, MAX_FOLLOW_DURATION_MS, MINUTE_MS } from '@wayover/shared';

import {
  buildErrorResponse,
  STUB_API_URL,
  stubApi,
} from '../../../../../../test/support/mobile/stubApi';
import {
  addHoursToNow,
  buildEstimate,
  cacheResponse,
  loadSubscriberServices,
  NOW,
  ROSZKE,
} from '../../../../../../test/support/mobile/surfaces';
import { ROSZKE_INBOUND } from '../../../../../../test/support/waitInputs';
import { loadAppServices } from '../../appServices';
import { handlePushMessage } from '../../pushes';
import { queueTimerStore } from '../../queueTimer';
import { startFollow, stopFollow } from '../followCard';
import { followStore } from '../followStore';
import { startFollowSync } from '../followSync';

const ACCEPTING_ROUTES = {
  'PUT /v1/follow': () => ({ status: 204 }),
  'DELETE /v1/follow': () => ({ status: 204 }),
};

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.clearAllTimers());

async function startFollowing({ routes = ACCEPTING_ROUTES, planHours } = {}) {
  const requests = stubApi(routes);
  const services = await loadSubscriberServices({ planHours });
  const stopSync = startFollowSync(services);
  await startFollow(services, ROSZKE, ROSZKE_INBOUND);
  await flushTasks();
  const followId = services.stores.getStore(followStore).getValue()
    ?.registration.id;
  return {
    services,
    lockScreen: services.ports.lockScreen,
    requests,
    followId,
    stopSync,
  };
}

function buildUpdateMessage(followId, minutes, createdAtMs = Date.now()) {
  return {
    id: 'push-1',
    title: '',
    body: '',
    createdAt: new Date(createdAtMs).toISOString(),
    data: {
      kind: 'follow-update',
      followId,
      estimate: buildEstimate({ minutes }),
    },
  };
}

const getWaitText = lockScreen =>
  lockScreen.display.content.currentCard.waitText;

test('a follow starts offline and is registered on reconnection', async () => {
  const { services, lockScreen } = await startFollowing({ routes: {} });
  expect(getWaitText(lockScreen)).toBe('48 min');

  const requests = stubApi(ACCEPTING_ROUTES);
  services.isOnline.setValue(true);
  await flushTasks();
  expect(requests).toMatchObject([
    { route: 'PUT /v1/follow', body: ROSZKE_INBOUND },
  ]);
});

test('a stop made offline is sent after a restart', async () => {
  const { services, stopSync } = await startFollowing();
  stubApi();
  await stopFollow(services);
  await flushTasks();
  stopSync();

  const requests = stubApi(ACCEPTING_ROUTES);
  startFollowSync(await loadAppServices(services.ports, STUB_API_URL));
  await flushTasks();
  expect(requests).toMatchObject([{ route: 'DELETE /v1/follow' }]);
});

test('a refusal by the server removes the card', async () => {
  const { lockScreen } = await startFollowing({
    routes: {
      'PUT /v1/follow': () => buildErrorResponse(403, 'plan_required'),
    },
  });
  expect(lockScreen.display).toBeNull();
});

test('a new activity token is sent to the server', async () => {
  const { lockScreen, requests } = await startFollowing();
  lockScreen.simulateChange({ activityToken: 'a1b2' });
  await flushTasks();
  expect(requests.map(request => request.body.activityToken)).toEqual([
    null,
    'a1b2',
  ]);
});

test('a fetched estimate updates the card', async () => {
  const { services, lockScreen } = await startFollowing();
  cacheResponse(services, 'listEstimates', {
    estimates: [buildEstimate({ minutes: 12 })],
  });
  await flushTasks();
  expect(getWaitText(lockScreen)).toBe('12 min');
});

test('a push updates the card while the app is closed', async () => {
  const { services, lockScreen, followId, stopSync } = await startFollowing();
  stopSync();
  await handlePushMessage(
    await loadAppServices(services.ports, STUB_API_URL),
    buildUpdateMessage(followId, 55)
  );
  expect(getWaitText(lockScreen)).toBe('55 min');
});

test('a push older than the card is ignored', async () => {
  const { services, lockScreen, followId } = await startFollowing();
  await handlePushMessage(
    services,
    buildUpdateMessage(followId, 55, Date.now() - MINUTE_MS)
  );
  expect(getWaitText(lockScreen)).toBe('48 min');
});

test('a push for an earlier follow is ignored', async () => {
  const { services, lockScreen, followId } = await startFollowing();
  await startFollow(services, ROSZKE, { ...ROSZKE_INBOUND, direction: 'AtoB' });
  await handlePushMessage(services, buildUpdateMessage(followId, 55));
  expect(getWaitText(lockScreen)).toBe('No recent data');
});

test('an end push removes the card', async () => {
  const { services, lockScreen, followId } = await startFollowing();
  await handlePushMessage(services, {
    ...buildUpdateMessage(followId, 0),
    data: { kind: 'follow-end', followId },
  });
  expect(lockScreen.display).toBeNull();
});

test('a push does not restore a card that was swiped away while the app was closed', async () => {
  const { services, lockScreen, followId, requests, stopSync } =
    await startFollowing();
  stopSync();
  lockScreen.simulateChange({ display: null });
  await handlePushMessage(services, buildUpdateMessage(followId, 55));
  expect(lockScreen.display).toBeNull();
  expect(requests.at(-1).route).toBe('DELETE /v1/follow');
});

test.each([
  [72, addHoursToNow(3) + 1, 'No recent data'],
  [2, addHoursToNow(2), 'Follow ended'],
])(
  'with %d h of plan left the card turns stale at %d to "%s"',
  async (planHours, staleAtMs, waitText) => {
    const { lockScreen } = await startFollowing({ planHours });
    expect(lockScreen.display).toMatchObject({
      staleAtMs,
      content: { staleCard: { waitText, tone: 'none' } },
    });
  }
);

test.each([
  ['the time limit', 72, MAX_FOLLOW_DURATION_MS],
  ['the end of the plan', 1, HOUR_MS],
])(
  'the card is removed at %s without a push',
  async (_cause, planHours, elapsedMs) => {
    const { lockScreen } = await startFollowing({ planHours });
    jest.setSystemTime(NOW.getTime() + elapsedMs - MINUTE_MS);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(lockScreen.display).toBeNull();
  }
);

test('signing out removes the card', async () => {
  const { services, lockScreen } = await startFollowing();
  await services.account.signOut();
  await flushTasks();
  expect(lockScreen.display).toBeNull();
});

test.each([
  ['hu-rs-roszke', false],
  ['hu-rs-tompa', false],
  ['hr-rs-bajakovo', true],
])(
  'after "I’m through" at %s, isVisible is %s',
  async (crossingId, isVisible) => {
    const { services, lockScreen } = await startFollowing();
    const timerStore = services.stores.getStore(queueTimerStore);
    await timerStore.update(() => ({
      series: { ...ROSZKE_INBOUND, crossingId },
      crossedAtMs: null,
    }));
    await timerStore.update(timer => ({ ...timer, crossedAtMs: Date.now() }));
    await flushTasks();
    expect(await lockScreen.getCardState()).toMatchObject({ isVisible });
  }
);
