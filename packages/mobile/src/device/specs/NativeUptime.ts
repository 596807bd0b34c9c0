// The codegen specification of the app's uptime module. `performance.now()` is
// no substitute, since on Android it pauses while the device sleeps.

import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** The time since the device booted, including sleep. Setting the clock does not affect it. */
  getUptimeMs(): number;
}

export const NativeUptime =
  TurboModuleRegistry.getEnforcing<Spec>('NativeUptime');
