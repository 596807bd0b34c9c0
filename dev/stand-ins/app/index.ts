// The ports that the preview and debug builds replace with stand-ins for the
// development server.

import type { AppPorts } from '../../../packages/mobile/src/ports';
import type { Push } from '../../../packages/mobile/src/ports/push';
import { createDevApi } from './devApi';
import { createDevClock, type DevClock } from './devClock';
import { createLocalBillingFactory } from './localBilling';
import { createLocalPush } from './localPush';

export function addDevPorts(
  platformPorts: Omit<AppPorts, 'clock'>,
  apiUrl: string,
  requestPermission: Push['requestPermission']
): AppPorts & { clock: DevClock } {
  const { storage, ids } = platformPorts;
  const clock = createDevClock(createDevApi(apiUrl));
  return {
    ...platformPorts,
    clock,
    createBilling: createLocalBillingFactory({ storage, clock, ids }),
    push: createLocalPush({ apiUrl, storage, ids, requestPermission }),
  };
}
