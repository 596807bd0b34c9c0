import { buildFollowDisplay, followContentSchema } from '@wayover/shared';
import catalogue from '@wayover/shared/data/crossings.json';

import {
  addHoursToNow,
  buildEstimate,
  loadSubscriberServices,
  NOW,
  ROSZKE,
} from '../../../../../test/support/mobile/surfaces';
import { ROSZKE_INBOUND } from '../../../../../test/support/waitInputs';
import { translate } from '../../i18n';
import { startFollow } from '../../services/follow/followCard';
import { followStore } from '../../services/follow/followStore';
import { liveActivityLockScreen } from '../lockScreen/liveActivity';
import { NativeSurfaces } from '../specs/NativeSurfaces';
import { iosWidgets } from '../widgets/iosWidgets';

jest.mock('../specs/NativeSurfaces', () => ({
  NativeSurfaces: {
    getActivityPermission: jest.fn(),
    startActivity: jest.fn(),
    updateActivity: jest.fn(),
    publishTimeline: jest.fn(),
    onActivityChange: jest.fn(),
  },
}));

const MAX_ACTIVITY_BYTES = 4096;

function buildDisplay(crossing) {
  const series = {
    crossingId: crossing.id,
    direction: 'BtoA',
    vehicle: 'truck',
  };
  return buildFollowDisplay(
    translate,
    { crossing, series, estimate: buildEstimate(), timeZone: 'UTC' },
    addHoursToNow(7),
    NOW
  );
}

test.each([
  ['showCard', 'startActivity'],
  ['updateCard', 'updateActivity'],
])(
  '%s passes the content state and the stale date to %s',
  async (portMethod, nativeMethod) => {
    await liveActivityLockScreen[portMethod](buildDisplay(ROSZKE));
    const [contentJson, staleAtMs] = NativeSurfaces[nativeMethod].mock.lastCall;
    expect(
      followContentSchema.parse(JSON.parse(contentJson)).currentCard.waitText
    ).toBe('48 min');
    expect(staleAtMs).toBe(addHoursToNow(3) + 1);
  }
);

test("every crossing's content state fits in half of ActivityKit's size limit", () => {
  const byteCounts = catalogue.crossings.map(crossing =>
    Buffer.byteLength(JSON.stringify(buildDisplay(crossing).content))
  );
  expect(Math.max(...byteCounts)).toBeLessThan(MAX_ACTIVITY_BYTES / 2);
});

test.each(['denied', 'unsupported'])(
  'reports the permission %s',
  async permission => {
    NativeSurfaces.getActivityPermission.mockResolvedValue(permission);
    expect(await liveActivityLockScreen.requestPermission()).toBe(permission);
  }
);

test('a start that ActivityKit refuses rejects and stores no follow', async () => {
  jest.useFakeTimers({ now: NOW });
  const services = await loadSubscriberServices();
  services.ports.lockScreen = liveActivityLockScreen;
  NativeSurfaces.startActivity.mockRejectedValueOnce(
    new Error('Target is not foreground')
  );

  await expect(startFollow(services, ROSZKE, ROSZKE_INBOUND)).rejects.toThrow(
    'not foreground'
  );
  expect(services.stores.getStore(followStore).getValue()).toBeNull();
});

test('unsubscribing removes the native listener', () => {
  const subscription = { remove: jest.fn() };
  NativeSurfaces.onActivityChange.mockReturnValue(subscription);
  const unsubscribe = liveActivityLockScreen.subscribe(jest.fn());
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalled();
});

test("a timeline is passed as JSON under its widget's name", async () => {
  await iosWidgets.publishTimeline('SchengenWidget', [{ startsAtMs: 0 }]);
  expect(NativeSurfaces.publishTimeline).toHaveBeenCalledWith(
    'SchengenWidget',
    '[{"startsAtMs":0}]'
  );
});
