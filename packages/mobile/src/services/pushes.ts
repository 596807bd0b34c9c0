// Registers the device for each sign-in, and shows each received push once.

import { followMessageSchema, pushMessageSchema } from '@wayover/shared';
import { AppState } from 'react-native';

import { buildPushPath } from '../helpers/deepLinks';
import { logError } from '../helpers/logError';
import { createSerialRunner } from '../helpers/serialRunner';
import type { AppServices } from './appServices';
import { handleFollowMessage } from './follow/followSync';
import type { StoreDefinition } from './storage/persistentStores';

const MAX_REMEMBERED_PUSH_IDS = 100;

const shownPushIdsStore: StoreDefinition<string[]> = {
  key: 'shownPushIds',
  version: 1,
  scope: 'device',
  initialValue: [],
};

export async function handlePushMessage(
  services: AppServices,
  message: unknown
): Promise<void> {
  const followMessage = followMessageSchema.safeParse(message).data;
  if (followMessage) return handleFollowMessage(services, followMessage);

  const { cache, ports, session, stores } = services;
  const parsedMessage = pushMessageSchema.safeParse(message);
  // After an offline sign-out the server can still address this device.
  if (!parsedMessage.success || !session.getValue().user) return;
  const { id, title, body, data } = parsedMessage.data;

  let isRepeat = false;
  await stores.getStore(shownPushIdsStore).update(shownIds => {
    isRepeat = shownIds.includes(id);
    return isRepeat
      ? shownIds
      : [id, ...shownIds].slice(0, MAX_REMEMBERED_PUSH_IDS);
  });
  if (isRepeat) return;

  cache.invalidate('listPushes', 'listEstimates', 'getBreakdown');
  await ports.notifications.showNotification({
    id,
    title,
    body,
    path: buildPushPath(data),
  });
}

/** Returns the function that stops it. */
export function startPushHandling(services: AppServices): () => void {
  const { api, isOnline, session } = services;
  const { push, notifications } = services.ports;
  const runSerially = createSerialRunner();
  let registeredSessionToken: string | null = null;

  async function registerDevice(): Promise<void> {
    const { token: sessionToken } = session.getValue();
    if (
      !push ||
      !sessionToken ||
      sessionToken === registeredSessionToken ||
      !isOnline.getValue()
    )
      return;
    await api.call('registerDevice', {
      body: { token: await push.registerDevice() },
    });
    registeredSessionToken = sessionToken;
  }

  function syncDevice(): void {
    const task = session.getValue().user
      ? runSerially(registerDevice)
      : notifications.clearNotifications();
    task.catch(logError);
  }

  const appStateSubscription = AppState.addEventListener('change', syncDevice);
  const cleanups = [
    () => appStateSubscription.remove(),
    session.subscribe(syncDevice),
    isOnline.subscribe(syncDevice),
    push?.onMessage(message => handlePushMessage(services, message)),
  ];
  syncDevice();
  return () => cleanups.forEach(cleanup => cleanup?.());
}
