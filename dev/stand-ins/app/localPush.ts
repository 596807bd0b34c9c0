// A Push port with no vendor. It polls the development server for the pushes
// that were addressed to this device.

import type { AppPorts } from '../../../packages/mobile/src/ports';
import type { Push } from '../../../packages/mobile/src/ports/push';
import { createDevApi, pollDevRoute } from './devApi';

const DEVICE_TOKEN_KEY = 'dev:pushToken';

interface LocalPushOptions extends Pick<AppPorts, 'storage' | 'ids'> {
  apiUrl: string;
  requestPermission: Push['requestPermission'];
}

export function createLocalPush({
  apiUrl,
  storage,
  ids,
  requestPermission,
}: LocalPushOptions): Push {
  async function loadDeviceToken(): Promise<string> {
    const token = (await storage.getItem(DEVICE_TOKEN_KEY)) ?? ids.createUuid();
    await storage.setItem(DEVICE_TOKEN_KEY, token);
    return token;
  }

  let deviceToken: Promise<string> | undefined;

  return {
    requestPermission,
    registerDevice: () => (deviceToken ??= loadDeviceToken()),

    onMessage(listener) {
      const polling = new AbortController();
      let relayedCount = 0;

      async function relayPushes({
        pushes,
      }: {
        pushes: { deviceToken: string }[];
      }): Promise<void> {
        const newPushes = pushes.slice(relayedCount);
        relayedCount = pushes.length;
        const ownToken = await storage.getItem(DEVICE_TOKEN_KEY);
        for (const push of newPushes) {
          if (push.deviceToken === ownToken) await listener(push);
        }
      }

      pollDevRoute(
        createDevApi(apiUrl),
        '/pushes',
        relayPushes,
        polling.signal
      );
      return () => polling.abort();
    },
  };
}
