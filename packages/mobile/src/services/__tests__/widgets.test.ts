import { HOUR_MS, selectWidgetEntry, WIDGET_NAMES } from '@wayover/shared';
import { AppState } from 'react-native';

import { stubApi } from '../../../../../test/support/mobile/stubApi';
import {
  addHoursToNow,
  buildEstimate,
  cacheResponse,
  loadSubscriberServices,
  NOW,
  ROSZKE,
} from '../../../../../test/support/mobile/surfaces';
import { favouriteQueueKind } from '../favourites';
import {
  buildDeviceTimeline,
  PUBLISH_DELAY_MS,
  startWidgetSync,
} from '../widgets';

const advanceToPublish = () => jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  stubApi();
});

async function startApp() {
  const services = await loadSubscriberServices();
  startWidgetSync(services);
  await advanceToPublish();
  return services;
}

test.each(WIDGET_NAMES)('%s locks at expiresAt without the app', async name => {
  const timeline = buildDeviceTimeline(
    await loadSubscriberServices({ planHours: 2 }),
    name
  );
  expect(
    selectWidgetEntry(timeline, addHoursToNow(2) - 1).notice?.kind
  ).not.toBe('locked');
  expect(timeline.at(-1)).toMatchObject({
    startsAtMs: addHoursToNow(2),
    notice: { kind: 'locked', url: 'wayover://plans' },
  });
});

test.each(WIDGET_NAMES)('signing out leaves only a lock in %s', async name => {
  const { account, ports } = await startApp();
  await account.signOut();
  await advanceToPublish();
  expect(ports.widgets.timelines.get(name)).toMatchObject([
    { content: null, notice: { kind: 'locked' } },
  ]);
});

test('an unsent change of the favourites is published', async () => {
  const { ports, queue } = await startApp();
  await queue.enqueue(favouriteQueueKind, {
    crossingId: ROSZKE.id,
    settings: null,
  });
  await advanceToPublish();
  expect(ports.widgets.timelines.get('FavouritesWidget')[0].notice.kind).toBe(
    'empty'
  );
});

test('an unchanged timeline is not published again', async () => {
  const services = await startApp();
  services.ports.widgets.timelines.clear();
  // The timeline depends on the response's fetch time.
  jest.setSystemTime(NOW);
  cacheResponse(services, 'listEstimates', { estimates: [buildEstimate()] });
  await advanceToPublish();
  expect(services.ports.widgets.timelines.size).toBe(0);
});

test('nothing is published before PUBLISH_DELAY_MS has passed', async () => {
  const services = await loadSubscriberServices();
  startWidgetSync(services);
  await jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS - 1);
  expect(services.ports.widgets.timelines.size).toBe(0);
});

test('leaving the foreground publishes without the delay', async () => {
  const services = await loadSubscriberServices();
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  startWidgetSync(services);
  for (const [, listener] of addEventListener.mock.calls)
    listener('background');
  await jest.advanceTimersByTimeAsync(0);
  expect(services.ports.widgets.timelines.size).toBe(WIDGET_NAMES.length);
});

test('on a device whose clock is an hour behind, the lock is an hour earlier by that clock', async () => {
  const services = await loadSubscriberServices({ planHours: 72 });
  services.clock.startOffsetSample()({ serverTimeMs: Date.now() + HOUR_MS });
  expect(
    buildDeviceTimeline(services, 'FavouritesWidget').at(-1).startsAtMs
  ).toBe(addHoursToNow(71));
});
