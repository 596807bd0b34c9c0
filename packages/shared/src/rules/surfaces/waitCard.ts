// The wording of one series' wait, for the lock screen and the favourites widget.

import type {
  Crossing,
  EstimateSummary,
  Series,
  Vehicle,
  WaitCard,
} from '../../contracts';
import { formatTimeInZone } from '../calendarDate';
import {
  formatCompactWait,
  formatDirection,
  formatWait,
  type TranslateText,
} from '../text';
import {
  ESTIMATE_WINDOW_MS,
  getWaitLevel,
  isEstimateLive,
  type WaitLevel,
} from '../waits';
import { buildAppUrl, buildCrossingPath } from './links';

type CardKey =
  | `common.vehicles.${Vehicle}`
  | `common.waitLevels.${WaitLevel}`
  | `follow.card.${'noReports' | 'notLive' | 'ended' | 'endedHint'}`;

export interface TranslateCard extends TranslateText {
  (key: CardKey): string;
  (key: 'follow.card.lastReport', values: { time: string }): string;
}

export interface WaitCardSource {
  crossing: Pick<Crossing, 'name' | 'countryA' | 'countryB'>;
  series: Series;
  estimate: EstimateSummary | null;
  timeZone: string;
  /** Whether `estimate` comes from a response that may be out of date. */
  isStale?: boolean;
}

/** Returns the first instant at which `estimate` is not live. */
export function getEstimateExpiryMs(estimate: EstimateSummary): number {
  return Date.parse(estimate.newestInputAt) + ESTIMATE_WINDOW_MS + 1;
}

export function summariseEstimate(
  estimate: EstimateSummary | null | undefined
): EstimateSummary | null {
  if (!estimate) return null;
  return { minutes: estimate.minutes, newestInputAt: estimate.newestInputAt };
}

/** Names the vehicle unless it is a car. */
function describeRoute(
  translate: TranslateCard,
  { crossing, series }: WaitCardSource
): string {
  const direction = formatDirection(translate, crossing, series.direction);
  return series.vehicle === 'car'
    ? direction
    : `${direction} · ${translate(`common.vehicles.${series.vehicle}`)}`;
}

function splitWaitText(waitText: string): WaitCard['waitParts'] {
  return waitText
    .match(/\d+|\D+/g)!
    .map(text => ({ text, isFigure: /\d/.test(text) }));
}

/** Builds a grey card that shows `statusText` instead of a figure. */
export function buildStatusCard(
  translate: TranslateCard,
  source: WaitCardSource,
  statusText: string,
  timeText: string
): WaitCard {
  const crossingName = source.crossing.name;
  const directionText = describeRoute(translate, source);
  return {
    crossingName,
    directionText,
    waitText: statusText,
    waitParts: [{ text: statusText, isFigure: false }],
    levelText: null,
    timeText,
    summaryText: directionText,
    spokenText: [crossingName, directionText, statusText, timeText].join(', '),
    tone: 'none',
    url: buildAppUrl(buildCrossingPath(source.series)),
  };
}

export function buildWaitCard(
  translate: TranslateCard,
  source: WaitCardSource,
  now: Date
): WaitCard {
  const { crossing, series, estimate, timeZone, isStale } = source;
  const noDataText = translate('common.waitLevels.none');
  if (!estimate)
    return buildStatusCard(
      translate,
      source,
      noDataText,
      translate('follow.card.noReports')
    );

  const time = formatTimeInZone(estimate.newestInputAt, timeZone);
  const timeText = translate('follow.card.lastReport', { time });
  if (!isEstimateLive(estimate, now))
    return buildStatusCard(translate, source, noDataText, timeText);

  const directionText = describeRoute(translate, source);
  const level = getWaitLevel(estimate.minutes);
  const levelText = translate(
    isStale ? 'follow.card.notLive' : `common.waitLevels.${level}`
  );
  const waitText = formatCompactWait(translate, estimate.minutes);
  const spokenWait = formatWait(translate, estimate.minutes);
  return {
    crossingName: crossing.name,
    directionText,
    waitText,
    waitParts: splitWaitText(waitText),
    levelText,
    timeText,
    summaryText: `${directionText} · ${time}`,
    spokenText: [
      crossing.name,
      directionText,
      spokenWait,
      levelText,
      timeText,
    ].join(', '),
    tone: isStale ? 'stale' : level,
    url: buildAppUrl(buildCrossingPath(series)),
  };
}
