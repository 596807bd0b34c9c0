// The device's last position. It is requested only after the user has asked
// for it once, and it never leaves the device.

import type { GeoPoint } from '@wayover/shared';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { usePorts } from '../../context/ServicesContext';
import { logError } from '../../helpers/logError';
import type { LocationResult } from '../../ports/location';
import type { StoreDefinition } from '../../services/storage/persistentStores';
import { useStore } from '../useStore';

interface StoredLocation {
  isEnabled: boolean;
  position: GeoPoint | null;
}

const locationStore: StoreDefinition<StoredLocation> = {
  key: 'location',
  version: 1,
  scope: 'device',
  initialValue: { isEnabled: false, position: null },
};

function applyResult(
  { isEnabled }: StoredLocation,
  result: LocationResult
): StoredLocation {
  if (result.status === 'granted')
    return { isEnabled: true, position: result.position };
  return { isEnabled: isEnabled && result.status !== 'denied', position: null };
}

interface DevicePositionState extends StoredLocation {
  /** May show the system's permission prompt. Never rejects. */
  requestPosition(): Promise<LocationResult>;
}

export function useDevicePosition(): DevicePositionState {
  const { location } = usePorts();
  const [storedLocation, updateLocation] = useStore(locationStore);

  const requestPosition = useCallback(async () => {
    const result = await location.requestPosition();
    await updateLocation(current => applyResult(current, result)).catch(
      logError
    );
    return result;
  }, [location, updateLocation]);

  return { ...storedLocation, requestPosition };
}

/** Once location is enabled, updates it on mount and on each return to the foreground. */
export function usePositionRefresh(): void {
  const { isEnabled, requestPosition } = useDevicePosition();

  useEffect(() => {
    if (!isEnabled) return;
    void requestPosition();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') void requestPosition();
    });
    return () => subscription.remove();
  }, [isEnabled, requestPosition]);
}
