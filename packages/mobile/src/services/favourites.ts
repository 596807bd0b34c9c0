// How a change to the favourites is sent, and how it applies to a list.

import {
  DEFAULT_ALERT_SETTINGS,
  type AlertSettings,
  type Favourite,
} from '@wayover/shared';

import type { QueueKind } from './queue/types';

export interface FavouriteChange {
  crossingId: string;
  /** An omitted field keeps its value. Null removes the favourite. */
  settings: Partial<AlertSettings> | null;
}

export function applyFavouriteChange(
  favourites: Favourite[],
  { crossingId, settings }: FavouriteChange
): Favourite[] {
  const existing = favourites.find(
    favourite => favourite.crossingId === crossingId
  );
  if (!settings) return favourites.filter(favourite => favourite !== existing);
  if (!existing)
    return [
      ...favourites,
      { ...DEFAULT_ALERT_SETTINGS, ...settings, crossingId },
    ];
  return favourites.map(favourite =>
    favourite === existing ? { ...existing, ...settings } : favourite
  );
}

export const favouriteQueueKind: QueueKind<FavouriteChange, Favourite | null> =
  {
    name: 'favourite',

    async send({ crossingId, settings }, { api }) {
      const params = { crossingId };
      if (settings)
        return (await api.call('saveFavourite', { params, body: settings }))
          .favourite;
      await api.call('deleteFavourite', { params });
      return null;
    },

    onSent: (savedFavourite, { crossingId }, { cache }) =>
      cache.setResponse('listFavourites', {}, body => ({
        favourites: applyFavouriteChange(body?.favourites ?? [], {
          crossingId,
          settings: savedFavourite,
        }),
      })),
  };
