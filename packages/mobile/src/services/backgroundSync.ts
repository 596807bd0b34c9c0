// Sends the queue and refreshes data at launch, on return to the foreground,
// on reconnection and when the device's clock jumps.

import { focusManager, onlineManager, type Query } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { logError } from '../helpers/logError';
import { deleteAbandonedPhotos } from './abandonedPhotos';
import type { AppServices } from './appServices';
import { startFollowSync } from './follow/followSync';
import type { EndpointName } from './http/apiClient';
import { startPushHandling } from './pushes';
import { revokePendingTokens } from './tokenRevocation';
import { startWidgetSync } from './widgets';

/** Large and rarely changed, so only their own stale time refreshes them. */
const REFERENCE_DATA_NAMES: EndpointName[] = [
  'listCrossings',
  'listCountries',
  'listRates',
];

function dependsOnTime({ queryKey: [name] }: Query): boolean {
  return !REFERENCE_DATA_NAMES.includes(name as EndpointName);
}

/** Returns the function that stops it. */
export function startBackgroundSync(services: AppServices): () => void {
  const { account, api, cache, isOnline, ports, queue } = services;
  const { queryClient } = cache;

  function syncAccount(): void {
    queue.flush();
    account.refreshSession();
    revokePendingTokens(api, ports.secrets);
  }

  const appStateSubscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') syncAccount();
  });

  const cleanups = [
    () => appStateSubscription.remove(),
    queue.start(),
    startPushHandling(services),
    startFollowSync(services),
    startWidgetSync(services),
    ports.network.subscribe(isConnected => {
      onlineManager.setOnline(isConnected);
      isOnline.setValue(isConnected);
    }),
    isOnline.subscribe(() => {
      if (!isOnline.getValue()) return;
      queue.flush();
      queryClient.invalidateQueries(
        { predicate: query => query.state.status === 'error' },
        { cancelRefetch: false }
      );
    }),
    onlineManager.subscribe(isConnected => {
      if (isConnected) syncAccount();
    }),
    ports.clock.subscribe(() => {
      queue.flush();
      queryClient.invalidateQueries({ predicate: dependsOnTime });
    }),
  ];

  syncAccount();
  deleteAbandonedPhotos(services).catch(logError);
  return () => cleanups.forEach(cleanup => cleanup());
}
