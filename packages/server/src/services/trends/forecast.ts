// The hourly forecast of one series for the coming week.

import {
  addCalendarDays,
  DAY_MS,
  DAYS_PER_WEEK,
  FORECAST_HISTORY_DAYS,
  forecastHours,
  getDateInZone,
  MAX_FORECAST_OBSERVATIONS,
  type Forecast,
} from '@wayover/shared';

import type { Database } from '../../db/connection';
import { listWaitObservations, type SeriesScope } from '../../db/trends';
import { listLocalHours } from './localHours';

export async function computeForecast(
  db: Database,
  scope: SeriesScope
): Promise<Forecast> {
  const { now, timeZone } = scope;
  const nowMs = now.getTime();
  const observations = await listWaitObservations(
    db,
    scope,
    new Date(nowMs - FORECAST_HISTORY_DAYS * DAY_MS),
    MAX_FORECAST_OBSERVATIONS
  );
  const endDate = addCalendarDays(getDateInZone(now, timeZone), DAYS_PER_WEEK);
  const localHours = listLocalHours(nowMs, endDate, timeZone);

  return {
    inputCount: observations.length,
    hours: forecastHours(observations, localHours, nowMs),
  };
}
