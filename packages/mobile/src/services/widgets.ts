// Publishes each widget's timeline whenever it changes.

import {
  shiftTimeline,
  WIDGET_NAMES,
  type WidgetContents,
  type WidgetName,
  type WidgetTimeline,
} from '@wayover/shared';
import { AppState } from 'react-native';

import { logError } from '../helpers/logError';
import { createSerialRunner } from '../helpers/serialRunner';
import { applyPlanLock } from '../helpers/widgets/planLock';
import { translate } from '../i18n';
import type { AppServices } from './appServices';
import { subscribeToResponses, type ResourceName } from './cachedResponses';
import { getCachedEntitlement, hasActivePlan } from './plans';
import { preferencesStore } from './preferences';
import { widgetDefinitions } from './widgetSources';

/** Lets the screen paint first, and merges a burst of responses into one rebuild. */
export const PUBLISH_DELAY_MS = 1000;

/** Locked from the end of the plan, with instants by the device's clock. */
export function buildDeviceTimeline<Name extends WidgetName>(
  services: AppServices,
  name: Name
): WidgetTimeline<WidgetContents[Name]> {
  const { clock } = services;
  const { titleKey, buildTimeline } = widgetDefinitions[name];
  const timeline = applyPlanLock(
    hasActivePlan(services) ? buildTimeline(services) : [],
    translate(titleKey),
    getCachedEntitlement(services),
    clock.now()
  );
  return shiftTimeline(timeline, -(clock.getOffsetMs() ?? 0));
}

/** Calls `listener` when the widget's content may have changed. Returns the function that unsubscribes. */
export function subscribeToWidgetSources(
  services: AppServices,
  name: WidgetName,
  listener: () => void
): () => void {
  const { clock, queue, session, stores } = services;
  const cleanups = [
    ...[clock, queue.items, session, stores.getStore(preferencesStore)].map(
      source => source.subscribe(listener)
    ),
    subscribeToResponses(
      services,
      ['getEntitlement', ...widgetDefinitions[name].resourceNames],
      listener
    ),
  ];
  return () => cleanups.forEach(cleanup => cleanup());
}

/** Fetches what changes while the app is closed: a renewed plan and the waits. Never rejects. */
export async function prefetchWidgetData(
  services: AppServices,
  name: WidgetName
): Promise<void> {
  const { cache, session } = services;
  if (!session.getValue().token) return;
  const resourceNames: ResourceName[] =
    name === 'FavouritesWidget' && hasActivePlan(services)
      ? ['getEntitlement', 'listEstimates']
      : ['getEntitlement'];
  await Promise.all(
    resourceNames.map(resourceName =>
      cache.queryClient.prefetchQuery(cache.getQueryOptions(resourceName, {}))
    )
  );
}

function startPublishing(services: AppServices, name: WidgetName): () => void {
  const runSerially = createSerialRunner();
  let publishedJson: string | null = null;
  let publishTimer: ReturnType<typeof setTimeout> | undefined;

  // iOS budgets a widget's reloads, so an unchanged timeline is not published.
  async function publishIfChanged(): Promise<void> {
    const timeline = buildDeviceTimeline(services, name);
    const json = JSON.stringify(timeline);
    if (json === publishedJson) return;
    await services.ports.widgets.publishTimeline(name, timeline);
    publishedJson = json;
  }

  function publishNow(): void {
    runSerially(publishIfChanged).catch(logError);
  }

  function schedulePublish(): void {
    if (publishTimer) clearTimeout(publishTimer);
    // Timers may not run in the background.
    if (AppState.currentState === 'background') publishNow();
    else publishTimer = setTimeout(publishNow, PUBLISH_DELAY_MS);
  }

  schedulePublish();
  const unsubscribe = subscribeToWidgetSources(services, name, schedulePublish);
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state !== 'active') publishNow();
  });
  return () => {
    if (publishTimer) clearTimeout(publishTimer);
    unsubscribe();
    appStateSubscription.remove();
  };
}

/** Returns the function that stops it. */
export function startWidgetSync(services: AppServices): () => void {
  // The first screen does not read the plan, so a sign-in or a renewal would unlock nothing.
  const prefetchData = (): Promise<void> =>
    prefetchWidgetData(services, 'FavouritesWidget');
  const cleanups = [
    ...WIDGET_NAMES.map(name => startPublishing(services, name)),
    services.session.subscribe(prefetchData),
    services.ports.clock.subscribe(prefetchData),
  ];
  prefetchData();
  return () => cleanups.forEach(cleanup => cleanup());
}
