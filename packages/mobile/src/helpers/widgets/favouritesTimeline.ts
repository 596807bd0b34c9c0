// The timeline of the favourites widget: each wait live, then not live, then gone.

import {
  buildAppUrl,
  buildNoticeTimeline,
  buildWaitCard,
  getEstimateExpiryMs,
  getSeriesKey,
  HOUR_MS,
  indexEstimates,
  isEstimateLive,
  type Crossing,
  type Estimate,
  type Favourite,
  type FavouritesContent,
  type Series,
  type Vehicle,
  type WaitCardSource,
  type WidgetTimeline,
} from '@wayover/shared';

import { translate } from '../../i18n';
import { selectDirectedWait } from '../crossings/crossingItems';
import { resolveCurrentWait } from '../crossings/currentWait';

/** The number of rows in the largest widget. */
const MAX_WIDGET_FAVOURITES = 6;
/** Twice Android's refresh period, so that one late refresh greys nothing. */
const MAX_FRESH_WIDGET_AGE_MS = HOUR_MS;

export interface FavouritesSource {
  favourites: (Favourite & { crossing: Crossing })[];
  estimates: Estimate[];
  /** When `estimates` were fetched. */
  fetchedAtMs: number;
  defaultVehicle: Vehicle;
  timeZone: string;
}

type EstimateLookup = (series: Series) => Estimate | null;

/** Returns the alert's series. Without a direction there, it has the longer wait. */
function selectSeries(
  {
    crossing,
    alertsOn,
    alertDirection,
    alertVehicle,
  }: FavouritesSource['favourites'][number],
  defaultVehicle: Vehicle,
  findEstimate: EstimateLookup,
  now: Date
): Series {
  const vehicle = alertsOn ? alertVehicle : defaultVehicle;
  const longerWait = selectDirectedWait(
    crossing,
    { direction: 'both', vehicle },
    series => resolveCurrentWait(findEstimate(series), false, now)
  );
  const direction =
    alertsOn && alertDirection ? alertDirection : longerWait.direction;
  return { crossingId: crossing.id, direction, vehicle };
}

/** Returns the longest waits at `now` first, so that a small widget omits the least useful rows. */
function selectRows(sources: WaitCardSource[], now: Date): WaitCardSource[] {
  const getSortKey = ({ estimate }: WaitCardSource): number =>
    estimate && isEstimateLive(estimate, now) ? estimate.minutes : -1;
  return [...sources]
    .sort((a, b) => getSortKey(b) - getSortKey(a))
    .slice(0, MAX_WIDGET_FAVOURITES);
}

export function buildFavouritesTimeline(
  {
    favourites,
    estimates,
    fetchedAtMs,
    defaultVehicle,
    timeZone,
  }: FavouritesSource,
  now: Date
): WidgetTimeline<FavouritesContent> {
  if (favourites.length === 0)
    return buildNoticeTimeline({
      kind: 'empty',
      title: translate('widgets.favourites.emptyTitle'),
      message: translate('widgets.favourites.emptyMessage'),
      url: buildAppUrl('/'),
    });

  const estimatesBySeries = indexEstimates(estimates);
  const findEstimate: EstimateLookup = series =>
    estimatesBySeries.get(getSeriesKey(series)) ?? null;
  const cardSources = favourites.map(favourite => {
    const series = selectSeries(favourite, defaultVehicle, findEstimate, now);
    return {
      crossing: favourite.crossing,
      series,
      estimate: findEstimate(series),
      timeZone,
    };
  });

  const staleAtMs = fetchedAtMs + MAX_FRESH_WIDGET_AGE_MS;
  const changeTimesMs = cardSources
    .flatMap(({ estimate }) =>
      estimate ? [staleAtMs, getEstimateExpiryMs(estimate)] : []
    )
    .filter(timeMs => timeMs > now.getTime())
    .sort((a, b) => a - b);

  return [0, ...new Set(changeTimesMs)].map(startsAtMs => {
    const timeMs = Math.max(startsAtMs, now.getTime());
    const cards = selectRows(cardSources, new Date(timeMs)).map(source =>
      buildWaitCard(
        translate,
        { ...source, isStale: timeMs >= staleAtMs },
        new Date(timeMs)
      )
    );
    return { startsAtMs, content: { cards }, notice: null };
  });
}
