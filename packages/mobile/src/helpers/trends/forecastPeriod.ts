// Selects days and hours from a forecast.

import {
  HOUR_MS,
  HOURS_PER_DAY,
  type CalendarDate,
  type ForecastHour,
} from '@wayover/shared';

/** Drops the hours that are over, which a cached forecast may still hold. */
export function listRemainingHours(
  hours: ForecastHour[],
  now: Date
): ForecastHour[] {
  return hours.filter(
    hour => Date.parse(hour.startsAt) + HOUR_MS > now.getTime()
  );
}

export function listForecastDates(hours: ForecastHour[]): CalendarDate[] {
  return [...new Set(hours.map(hour => hour.date))];
}

/** A null `date` selects the first 24 hours. */
export function listPeriodHours(
  hours: ForecastHour[],
  date: CalendarDate | null
): ForecastHour[] {
  return date === null
    ? hours.slice(0, HOURS_PER_DAY)
    : hours.filter(hour => hour.date === date);
}

/** Returns the first hour of `date` at or after `hourOfDay`. */
export function findHourOnDate(
  hours: ForecastHour[],
  date: CalendarDate,
  hourOfDay: number
): ForecastHour {
  return listPeriodHours(hours, date).find(({ hour }) => hour >= hourOfDay)!;
}
