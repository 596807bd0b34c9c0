// The crossings that Alerts lists.

import {
  DEFAULT_ALERT_SETTINGS,
  type Crossing,
  type Favourite,
} from '@wayover/shared';

import { useCrossings } from '../crossings/useCrossings';
import { useFavourites } from '../useFavourites';

interface AlertCrossing {
  crossing: Crossing;
  favourite: Favourite;
}

/** Lists `firstCrossingId` first, even if it is not a favourite yet. */
export function useAlertCrossings(firstCrossingId?: string): AlertCrossing[] {
  const crossings = useCrossings();
  const { favourites, favouriteIds } = useFavourites();

  return [...new Set([firstCrossingId, ...favouriteIds])].flatMap(
    crossingId => {
      const crossing = crossings.find(({ id }) => id === crossingId);
      if (!crossing) return [];
      const favourite = favourites.find(
        candidate => candidate.crossingId === crossing.id
      );
      return {
        crossing,
        favourite: favourite ?? {
          crossingId: crossing.id,
          ...DEFAULT_ALERT_SETTINGS,
        },
      };
    }
  );
}
