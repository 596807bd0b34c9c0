// LockScreen and Widgets ports that keep their data in localStorage, from where
// the preview's panel draws it.

import type {
  FollowDisplay,
  WidgetContents,
  WidgetName,
  WidgetTimeline,
} from '@wayover/shared';

import type { LockScreen } from '../../../packages/mobile/src/ports/lockScreen';
import type { Widgets } from '../../../packages/mobile/src/ports/widgets';
import { areNotificationsAllowed } from './notifications';

const KEY_PREFIX = 'preview:surface:';

type SurfaceValues = {
  [Name in WidgetName]: WidgetTimeline<WidgetContents[Name]>;
} & { followCard: FollowDisplay };
type SurfaceName = keyof SurfaceValues;

export function readSurface<Name extends SurfaceName>(
  name: Name
): SurfaceValues[Name] | null {
  return JSON.parse(localStorage.getItem(KEY_PREFIX + name) ?? 'null');
}

async function writeSurface(name: SurfaceName, value: unknown): Promise<void> {
  localStorage.setItem(KEY_PREFIX + name, JSON.stringify(value));
}

/** Reports the writes of other documents. Returns the function that unsubscribes. */
export function subscribeToSurfaces(listener: () => void): () => void {
  const handleStorage = ({ key }: StorageEvent): void => {
    if (key?.startsWith(KEY_PREFIX)) listener();
  };
  addEventListener('storage', handleStorage);
  return () => removeEventListener('storage', handleStorage);
}

export const browserLockScreen: LockScreen = {
  requestPermission: async () =>
    areNotificationsAllowed() ? 'granted' : 'denied',
  showCard: display => writeSurface('followCard', display),
  updateCard: display => writeSurface('followCard', display),
  removeCard: () => writeSurface('followCard', null),
  getCardState: async () => ({
    isVisible: readSurface('followCard') !== null,
    activityToken: null,
  }),
  subscribe: subscribeToSurfaces,
};

export const browserWidgets: Widgets = { publishTimeline: writeSurface };
