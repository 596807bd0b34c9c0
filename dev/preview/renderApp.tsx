// Renders the app with the browser's stand-ins for its ports.

import type { Root } from 'react-dom/client';
import { AccessibilityInfo, TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { App } from '../../packages/mobile/App';
import type { AppPorts } from '../../packages/mobile/src/ports';
import { preferencesStore } from '../../packages/mobile/src/services/preferences';
import { saveSession } from '../../packages/mobile/src/services/sessionStore';
import { loadStores } from '../../packages/mobile/src/services/storage/persistentStores';
import { addDevPorts } from '../stand-ins/app';
import type { DevClock } from '../stand-ins/app/devClock';
import { browserPorts } from '../stand-ins/browser';
import { getDeviceSettings } from '../stand-ins/browser/deviceSettings';
import { syncFontScale } from '../stand-ins/browser/fontScale';
import { syncConnectionCookie } from '../stand-ins/browser/network';
import { areNotificationsAllowed } from '../stand-ins/browser/notifications';
import { clearAppData } from '../stand-ins/browser/storage';
import { consumeLaunchState } from './launchState';
import { SampleDataNotice } from './SampleDataNotice';
import { SystemBars } from './SystemBars';

// Hides the inactive tabs, which is the default only on a phone.
enableScreens();

// react-native-web lacks this method, which the sheet's text input calls on blur.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

// It also lacks this one, which times the toasts.
AccessibilityInfo.getRecommendedTimeoutMillis = async timeoutMs =>
  Math.max(timeoutMs, getDeviceSettings().accessibilityTimeoutMs);

async function applyLaunchState(ports: AppPorts): Promise<void> {
  const state = consumeLaunchState();
  if (!state) return;
  await clearAppData();
  if (state.session) await saveSession(ports, state.session);
  if (state.skipOnboarding) {
    const stores = await loadStores(ports.storage);
    await stores
      .getStore(preferencesStore)
      .update(preferences => ({ ...preferences, isOnboarded: true }));
  }
}

/** Journeys wait for this attribute after they set the server's clock. */
function publishHeldInstant(clock: DevClock): void {
  document.documentElement.dataset.heldInstant = clock.getHeldInstant() ?? '';
}

export async function renderApp(root: Root, isFramed: boolean): Promise<void> {
  // The preview's server forwards API requests, so the API needs no CORS.
  const apiUrl = location.origin;
  const ports = addDevPorts(browserPorts, apiUrl, async () =>
    areNotificationsAllowed()
  );
  const { clock } = ports;

  await clock.firstSync;
  publishHeldInstant(clock);
  clock.subscribe(() => publishHeldInstant(clock));
  syncConnectionCookie();
  syncFontScale();
  await applyLaunchState(ports);

  root.render(
    <>
      {!isFramed && <SampleDataNotice />}
      <App ports={ports} apiUrl={apiUrl} />
      {(isFramed || getDeviceSettings().hasSystemBars) && (
        <SystemBars clock={clock} />
      )}
    </>
  );
}
