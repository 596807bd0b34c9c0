// Arithmetic on `YYYY-MM-DD` dates, and their conversion to and from instants.
// The arithmetic uses day numbers, so no time zone or clock change affects it.

import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '../contracts/primitives';
import { DAY_MS } from './duration';

export const DAYS_PER_WEEK = 7;

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

const FORMATS = {
  date: { locale: 'en-US', year: 'numeric', month: '2-digit', day: '2-digit' },
  time: {
    locale: 'en-GB',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  },
} as const;

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: CalendarDate): number {
  // ECMAScript parses a date-only string as UTC midnight.
  return Date.parse(date) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

/** `dayCount` may be negative. */
export function addCalendarDays(
  date: CalendarDate,
  dayCount: number
): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns `endDate` − `startDate`: 0 for equal dates, negative if reversed. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate
): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
}

/** Returns the dates of each month, from that of `firstDate` to that of `lastDate`. */
export function listMonthDates(
  firstDate: CalendarDate,
  lastDate: CalendarDate
): CalendarDate[][] {
  return eachMonthOfInterval({
    start: parseISO(firstDate),
    end: parseISO(lastDate),
  }).map(start =>
    eachDayOfInterval({ start, end: endOfMonth(start) }).map(day =>
      formatISO(day, { representation: 'date' })
    )
  );
}

/** Throws a RangeError if the runtime does not know `timeZone`. */
export function getDateInZone(
  instant: Date | number | string,
  timeZone: string
): CalendarDate {
  // Hermes on iOS has an incomplete formatToParts, so parse MM/DD/YYYY.
  const [month, day, year] = getFormatter('date', timeZone)
    .format(new Date(instant))
    .split('/');
  return `${year}-${month}-${day}`;
}

/** Returns "14:20". Throws a RangeError if the runtime does not know `timeZone`. */
export function formatTimeInZone(
  instant: Date | number | string,
  timeZone: string
): string {
  return getFormatter('time', timeZone).format(new Date(instant));
}

/** On Hermes, Intl follows a change of the system's zone and `Date` does not. */
export function getSystemTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns the first instant of `date` in `timeZone`. */
export function getDayStartMs(date: CalendarDate, timeZone: string): number {
  const utcMidnightMs = Date.parse(date);
  // Near a clock change, either the earlier or the later offset applies.
  const candidatesMs = [-DAY_MS, DAY_MS].map(
    shiftMs => utcMidnightMs - getUtcOffsetMs(utcMidnightMs + shiftMs, timeZone)
  );
  return Math.min(
    ...candidatesMs.filter(timeMs => getDateInZone(timeMs, timeZone) === date)
  );
}

/** `timeMs` must be a whole minute. */
function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  const date = getDateInZone(timeMs, timeZone);
  return Date.parse(`${date}T${formatTimeInZone(timeMs, timeZone)}Z`) - timeMs;
}

function getFormatter(
  formatName: keyof typeof FORMATS,
  timeZone: string
): Intl.DateTimeFormat {
  // Intl accepts a zone in any letter case, so raw names would be unbounded keys.
  const cacheKey = `${formatName}:${timeZone.toLowerCase()}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    const { locale, ...fields } = FORMATS[formatName];
    formatter = new Intl.DateTimeFormat(locale, {
      ...fields,
      // Every tz database has the old spelling; those before 2022 lack the new one.
      timeZone: timeZone === 'Europe/Kyiv' ? 'Europe/Kiev' : timeZone,
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}
