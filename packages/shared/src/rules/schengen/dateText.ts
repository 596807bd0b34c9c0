// The wording of stay dates, for the app's screens and the server's messages.
// The year appears only where it differs from that of `today`.

import type { CalendarDate } from '../../contracts/primitives';
import { getYear } from '../calendarDate';
import {
  formatDate,
  formatDateRange,
  formatDay,
  type DateTextOptions,
  type TranslateText,
} from '../text';
import type { StayDates } from './dayLedger';

type TranslateOpenStay = (
  key: 'schengen.stay.startsOn' | 'schengen.stay.untilToday',
  values: { date: string }
) => string;

function getYearOption(
  date: CalendarDate,
  today: CalendarDate
): DateTextOptions {
  return { withYear: getYear(date) !== getYear(today) };
}

/** Returns "Sat 28 Aug" or "Mon 28 Aug 2028". */
export function formatStayDay(
  translate: TranslateText,
  date: CalendarDate,
  today: CalendarDate
): string {
  return formatDay(translate, date, getYearOption(date, today));
}

/** Returns "1 – 10 Mar", or "16 Jul – today" for an open stay. */
export function formatStayDates(
  translate: TranslateText & TranslateOpenStay,
  { entryDate, exitDate }: StayDates,
  today: CalendarDate
): string {
  const options = getYearOption(exitDate ?? entryDate, today);
  if (exitDate) return formatDateRange(translate, entryDate, exitDate, options);

  const date = formatDate(translate, entryDate, options);
  return entryDate > today
    ? translate('schengen.stay.startsOn', { date })
    : translate('schengen.stay.untilToday', { date });
}
