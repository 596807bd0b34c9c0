import { HOUR_MS, selectWidgetEntry, WIDGET_NAMES } from '@wayover/shared';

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
import { buildDeviceTimeline, startWidgetSync } from '../widgets';

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  stubApi();
});

async function startApp() {
  const services = await loadSubscriberServices();
  startWidgetSync(services);
  await flushTasks();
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
  await flushTasks();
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
  await flushTasks();
  expect(ports.widgets.timelines.get('FavouritesWidget')[0].notice.kind).toBe(
    'empty'
  );
});

test('an unchanged timeline is not published again', async () => {
  const services = await startApp();
  services.ports.widgets.timelines.clear();
  cacheResponse(services, 'listEstimates', { estimates: [buildEstimate()] });
  await flushTasks();
  expect(services.ports.widgets.timelines.size).toBe(0);
});

test('on a device whose clock is an hour behind, the lock is an hour earlier by that clock', async () => {
  const services = await loadSubscriberServices({ planHours: 72 });
  services.clock.startOffsetSample()({ serverTimeMs: Date.now() + HOUR_MS });
  expect(
    buildDeviceTimeline(services, 'FavouritesWidget').at(-1).startsAtMs
  ).toBe(addHoursToNow(71));
});
