// The wording of `YYYY-MM-DD` dates. No time zone affects the result.

import type { CalendarDate } from '../../contracts/primitives';
import type { NameLength, TranslateText } from './translateText';

const WEEKDAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
const MONTH_KEYS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;

export interface DateTextOptions {
  withYear?: boolean;
}

interface DateFields {
  year: number;
  month: number;
  day: number;
  isoWeekday: number;
}

function parseDateFields(date: CalendarDate): DateFields {
  const midnight = new Date(`${date}T00:00:00Z`);
  return {
    year: midnight.getUTCFullYear(),
    month: midnight.getUTCMonth() + 1,
    day: midnight.getUTCDate(),
    // getUTCDay returns 0 for Sunday.
    isoWeekday: midnight.getUTCDay() || 7,
  };
}

/** `isoWeekday` is 1 for Monday to 7 for Sunday. */
export function getWeekdayName(
  translate: TranslateText,
  isoWeekday: number,
  length: NameLength = 'short'
): string {
  const key = WEEKDAY_KEYS[isoWeekday - 1];
  if (!key)
    throw new RangeError(`isoWeekday must be 1 to 7, got ${isoWeekday}.`);
  return translate(`common.weekdays.${length}.${key}`);
}

/** `month` is 1 for January to 12 for December. */
export function getMonthName(
  translate: TranslateText,
  month: number,
  length: NameLength = 'short'
): string {
  const key = MONTH_KEYS[month - 1];
  if (!key) throw new RangeError(`month must be 1 to 12, got ${month}.`);
  return translate(`common.months.${length}.${key}`);
}

/** Returns "28 Aug" or "28 Aug 2027". */
export function formatDate(
  translate: TranslateText,
  date: CalendarDate,
  { withYear = false }: DateTextOptions = {}
): string {
  const { year, month, day } = parseDateFields(date);
  const dayAndMonth = translate('common.date.dayAndMonth', {
    day,
    month: getMonthName(translate, month),
  });
  return withYear
    ? translate('common.date.withYear', { date: dayAndMonth, year })
    : dayAndMonth;
}

/** Returns "Sat 28 Aug" or "Sat 28 Aug 2027". */
export function formatDay(
  translate: TranslateText,
  date: CalendarDate,
  options?: DateTextOptions
): string {
  return translate('common.date.withWeekday', {
    weekday: getWeekdayName(translate, parseDateFields(date).isoWeekday),
    date: formatDate(translate, date, options),
  });
}

/** Returns "September 2027". */
export function formatMonth(
  translate: TranslateText,
  date: CalendarDate
): string {
  const { year, month } = parseDateFields(date);
  return translate('common.date.withYear', {
    date: getMonthName(translate, month, 'long'),
    year,
  });
}

/** Returns "1 – 10 Mar" or "24 Apr – 21 May". A range over two years names both. */
export function formatDateRange(
  translate: TranslateText,
  startDate: CalendarDate,
  endDate: CalendarDate,
  { withYear = false }: DateTextOptions = {}
): string {
  if (startDate === endDate)
    return formatDate(translate, endDate, { withYear });

  const start = parseDateFields(startDate);
  const end = parseDateFields(endDate);
  const spansYears = start.year !== end.year;
  const spansMonths = spansYears || start.month !== end.month;
  return translate('common.range', {
    start: spansMonths
      ? formatDate(translate, startDate, { withYear: spansYears })
      : start.day,
    end: formatDate(translate, endDate, { withYear: withYear || spansYears }),
  });
}
