// The favourites as the server has them, with the queued changes applied. A
// guest's favourites are queued changes alone, so sign-in merges them.

import type { AlertSettings, Favourite } from '@wayover/shared';
import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import {
  applyFavouriteChange,
  favouriteQueueKind,
} from '../services/favourites';
import { useApiQuery } from './useApiQuery';
import { useQueueItems } from './useQueueItems';

interface FavouritesState {
  /** Oldest first. */
  favourites: Favourite[];
  favouriteIds: ReadonlySet<string>;
  /** False for a guest, who has no account to send them to. */
  hasUnsentChanges: boolean;
  toggleFavourite(crossingId: string): Promise<void>;
  /** Adds the favourite if it is missing. */
  saveAlertSettings(
    crossingId: string,
    settings: Partial<AlertSettings>
  ): Promise<void>;
}

export function useFavourites(): FavouritesState {
  const { queue, session } = useServices();
  const { data } = useApiQuery('listFavourites', {});
  const queuedItems = useQueueItems(favouriteQueueKind);

  const favourites = useMemo(
    () =>
      queuedItems
        .filter(item => item.status === 'pending')
        .map(item => item.payload)
        .reduce(applyFavouriteChange, data?.favourites ?? []),
    [data, queuedItems]
  );
  const favouriteIds = useMemo(
    () => new Set(favourites.map(favourite => favourite.crossingId)),
    [favourites]
  );

  async function removeFavourite(crossingId: string): Promise<void> {
    // A guest queues no removal: at sign-in it would delete the account's favourite.
    if (session.getValue().user)
      await queue.enqueue(favouriteQueueKind, { crossingId, settings: null });
    for (const item of queuedItems) {
      if (item.payload.crossingId === crossingId) await queue.discard(item.id);
    }
  }

  function saveAlertSettings(
    crossingId: string,
    settings: Partial<AlertSettings>
  ): Promise<void> {
    return queue.enqueue(favouriteQueueKind, { crossingId, settings });
  }

  return {
    favourites,
    favouriteIds,
    hasUnsentChanges: queuedItems.some(
      item => item.status === 'pending' && item.ownerId !== null
    ),
    saveAlertSettings,
    toggleFavourite: crossingId =>
      favouriteIds.has(crossingId)
        ? removeFavourite(crossingId)
        : saveAlertSettings(crossingId, {}),
  };
}
