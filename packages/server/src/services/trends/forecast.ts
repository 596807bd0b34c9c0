// The hourly forecast of one series for the coming week.

import {
  addCalendarDays,
  DAY_MS,
  DAYS_PER_WEEK,
  FORECAST_HISTORY_DAYS,
  forecastHours,
  MAX_FORECAST_OBSERVATIONS,
  type Forecast,
} from '@wayover/shared';

import { listWaitObservations } from '../../db/trends';
import { listLocalHours } from './localHours';
import type { SeriesHistory } from './seriesHistory';

export async function computeForecast({
  db,
  scope,
  today,
}: SeriesHistory): Promise<Forecast> {
  const { now, timeZone } = scope;
  const nowMs = now.getTime();
  const observations = await listWaitObservations(
    db,
    scope,
    new Date(nowMs - FORECAST_HISTORY_DAYS * DAY_MS),
    MAX_FORECAST_OBSERVATIONS
  );
  const endDate = addCalendarDays(today, DAYS_PER_WEEK);
  const localHours = listLocalHours(nowMs, endDate, timeZone);

  return {
    inputCount: observations.length,
    hours: forecastHours(observations, localHours, nowMs),
  };
}
