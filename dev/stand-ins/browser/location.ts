// A LocationProvider that answers with the simulated position.

import type { LocationProvider } from '../../../packages/mobile/src/ports/location';
import { getDeviceSettings } from './deviceSettings';

export const browserLocation: LocationProvider = {
  async requestPosition() {
    const { position } = getDeviceSettings();
    return position ? { status: 'granted', position } : { status: 'denied' };
  },
};
