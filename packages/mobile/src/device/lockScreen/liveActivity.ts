// The LockScreen port on iOS: a Live Activity, through the app's own module.

import type { LockScreen, LockScreenPermission } from '../../ports/lockScreen';
import { getIosSurfaces } from '../iosSurfaces';

export const liveActivityLockScreen: LockScreen = {
  requestPermission: async () =>
    (await getIosSurfaces().getActivityPermission()) as LockScreenPermission,
  showCard: ({ content, staleAtMs }) =>
    getIosSurfaces().startActivity(JSON.stringify(content), staleAtMs),
  updateCard: ({ content, staleAtMs }) =>
    getIosSurfaces().updateActivity(JSON.stringify(content), staleAtMs),
  removeCard: () => getIosSurfaces().endActivity(),
  getCardState: () => getIosSurfaces().getActivityState(),

  subscribe(listener) {
    const subscription = getIosSurfaces().onActivityChange(listener);
    return () => subscription.remove();
  },
};
