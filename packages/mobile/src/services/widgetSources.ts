// Builds each widget's timeline from the cache, the offline queue and the preferences.

import type {
  WidgetContents,
  WidgetName,
  WidgetTimeline,
} from '@wayover/shared';

import { applyStayMutations } from '../helpers/schengen/stayMutations';
import {
  buildFavouritesTimeline,
  type FavouritesSource,
} from '../helpers/widgets/favouritesTimeline';
import {
  buildSchengenTimeline,
  type SchengenSource,
} from '../helpers/widgets/schengenTimeline';
import type { AppServices } from './appServices';
import {
  findCachedCrossing,
  getCachedResponse,
  type ResourceName,
} from './cachedResponses';
import { applyFavouriteChange, favouriteQueueKind } from './favourites';
import { preferencesStore } from './preferences';
import type { QueueKind } from './queue/types';
import { stayQueueKind } from './stays';

interface WidgetDefinition<Content> {
  titleKey: `widgets.${'favourites' | 'schengen'}.title`;
  /** The responses that `buildTimeline` reads. */
  resourceNames: ResourceName[];
  /** Ignores the plan. Its instants are by the app's clock. */
  buildTimeline(services: AppServices): WidgetTimeline<Content>;
}

function listPendingPayloads<Payload>(
  { queue, session }: AppServices,
  kind: QueueKind<Payload>
): Payload[] {
  const ownerId = session.getValue().user?.id ?? null;
  return queue.items
    .getValue()
    .filter(
      item =>
        item.kind === kind.name &&
        item.ownerId === ownerId &&
        item.status === 'pending'
    )
    .map(item => item.payload as Payload);
}

function readFavouritesSource(services: AppServices): FavouritesSource {
  const estimates = getCachedResponse(services, 'listEstimates');
  const favourites = listPendingPayloads(services, favouriteQueueKind).reduce(
    applyFavouriteChange,
    getCachedResponse(services, 'listFavourites')?.body.favourites ?? []
  );
  return {
    favourites: favourites.flatMap(favourite => {
      const crossing = findCachedCrossing(services, favourite.crossingId);
      return crossing ? [{ ...favourite, crossing }] : [];
    }),
    estimates: estimates?.body.estimates ?? [],
    fetchedAtMs: estimates?.fetchedAtMs ?? 0,
    defaultVehicle: services.stores.getStore(preferencesStore).getValue()
      .lastVehicle,
    timeZone: services.clock.getTimeZone(),
  };
}

function readSchengenSource(services: AppServices): SchengenSource {
  const response = getCachedResponse(services, 'listStays');
  const isComplete =
    !services.session.getValue().user || response?.fetchedAtMs != null;
  return {
    passportType: services.stores.getStore(preferencesStore).getValue()
      .passportType,
    stays: isComplete
      ? applyStayMutations(
          response?.body.stays ?? [],
          listPendingPayloads(services, stayQueueKind)
        )
      : null,
    timeZone: services.clock.getTimeZone(),
  };
}

export const widgetDefinitions: {
  [Name in WidgetName]: WidgetDefinition<WidgetContents[Name]>;
} = {
  FavouritesWidget: {
    titleKey: 'widgets.favourites.title',
    resourceNames: ['listCrossings', 'listEstimates', 'listFavourites'],
    buildTimeline: services =>
      buildFavouritesTimeline(
        readFavouritesSource(services),
        services.clock.now()
      ),
  },
  SchengenWidget: {
    titleKey: 'widgets.schengen.title',
    resourceNames: ['listStays'],
    buildTimeline: services =>
      buildSchengenTimeline(readSchengenSource(services), services.clock.now()),
  },
};
