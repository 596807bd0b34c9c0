// Subscribes a panel section to the simulated phone's settings.

import { useEffect, useState } from 'react';

import {
  getDeviceSettings,
  watchDeviceSettings,
  type DeviceSettings,
} from '../../stand-ins/browser/deviceSettings';

export function useDeviceSettings(): DeviceSettings {
  const [settings, setSettings] = useState(getDeviceSettings);
  useEffect(() => watchDeviceSettings(setSettings), []);
  return settings;
}
