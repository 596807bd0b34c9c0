// A user's favourite crossings and their alert settings.

import { endpoints } from '@wayover/shared';

import type { ServerContext } from '../context';
import {
  getFavourites,
  removeFavourite,
  saveFavourite,
} from '../services/favourites/favourites';
import { defineRoute, type Route } from './support/route';

export function createFavouriteRoutes(context: ServerContext): Route[] {
  return [
    defineRoute(endpoints.listFavourites, async ({ principal }) => ({
      favourites: await getFavourites(context, principal.userId),
    })),
    defineRoute(
      endpoints.saveFavourite,
      async ({ principal, params: { crossingId }, body }) => ({
        favourite: await saveFavourite(context, principal, crossingId, body),
      })
    ),
    defineRoute(endpoints.deleteFavourite, ({ principal, params }) =>
      removeFavourite(context, principal.userId, params.crossingId)
    ),
  ];
}
