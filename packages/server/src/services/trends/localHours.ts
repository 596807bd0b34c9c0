// Whole hours in a crossing's time zone. Every zone in the catalogue is a whole
// number of hours from UTC.

import { tzOffset } from '@date-fns/tz';
import {
  DAY_MS,
  fromDayNumber,
  HOUR_MS,
  MINUTE_MS,
  type CalendarDate,
  type LocalHour,
} from '@wayover/shared';

export function getLocalHour(timeMs: number, timeZone: string): LocalHour {
  const start = new Date(Math.floor(timeMs / HOUR_MS) * HOUR_MS);
  const wallTimeMs = start.getTime() + tzOffset(timeZone, start) * MINUTE_MS;
  return {
    startsAt: start.toISOString(),
    date: fromDayNumber(Math.floor(wallTimeMs / DAY_MS)),
    hour: new Date(wallTimeMs).getUTCHours(),
  };
}

/** Lists the hours from the one that holds `timeMs` to the end of `endDate`. */
export function listLocalHours(
  timeMs: number,
  endDate: CalendarDate,
  timeZone: string
): LocalHour[] {
  const hours: LocalHour[] = [];
  let hour = getLocalHour(timeMs, timeZone);
  while (hour.date <= endDate) {
    hours.push(hour);
    hour = getLocalHour(timeMs + hours.length * HOUR_MS, timeZone);
  }
  return hours;
}
