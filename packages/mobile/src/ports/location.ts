// The device's approximate position. It never leaves the device.

import type { GeoPoint } from '@wayover/shared';

export type LocationResult =
  | { status: 'granted'; position: GeoPoint }
  | { status: 'denied' }
  /** Location services are off, or no fix arrived before the timeout. */
  | { status: 'unavailable' };

export interface LocationProvider {
  /**
   * Shows the system's permission prompt if the user has not answered it, so
   * the first call must follow a tap. Never rejects.
   */
  requestPosition(): Promise<LocationResult>;
}
