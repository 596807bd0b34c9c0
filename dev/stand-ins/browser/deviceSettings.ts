// The state of the simulated phone. It lives in localStorage, so it survives a
// reload and reaches the app's frame when the panel or a test changes it.

import type { GeoPoint } from '@wayover/shared';

import type { ConnectionMode } from './connection';

export const DEVICE_SETTINGS_KEY = 'preview:device';

export interface DeviceSettings {
  connection: ConnectionMode;
  /** Null denies the location permission. */
  position: GeoPoint | null;
  /** Draws a status bar and a home bar outside the phone frame too. */
  hasSystemBars: boolean;
  /** Draws land and place names under the map's markers. */
  hasBaseMap: boolean;
  /** The system text size that the app is told. */
  fontScale: number;
  /** Android's "Time to take action": the minimum duration of a toast. */
  accessibilityTimeoutMs: number;
}

export const DEFAULT_POSITION: GeoPoint = { lat: 45.815, lng: 19.635 };

const DEFAULT_SETTINGS: DeviceSettings = {
  connection: 'online',
  position: DEFAULT_POSITION,
  hasSystemBars: false,
  hasBaseMap: true,
  fontScale: 1,
  accessibilityTimeoutMs: 0,
};

export function getDeviceSettings(): DeviceSettings {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}'),
  };
}

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
  const settings = { ...getDeviceSettings(), ...changes };
  localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(settings));
  // The browser notifies every document but the one that wrote.
  dispatchEvent(new StorageEvent('storage', { key: DEVICE_SETTINGS_KEY }));
}

/** Calls `listener` at once and after every change. */
export function watchDeviceSettings(
  listener: (settings: DeviceSettings) => void
): () => void {
  const handleStorage = ({ key }: StorageEvent): void => {
    if (key === DEVICE_SETTINGS_KEY) listener(getDeviceSettings());
  };
  addEventListener('storage', handleStorage);
  listener(getDeviceSettings());
  return () => removeEventListener('storage', handleStorage);
}
