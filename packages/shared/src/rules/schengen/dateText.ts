// Writes the dates of stays, for the app's screens and the server's messages.
// The year appears only where it differs from that of `today`.

import { format } from 'date-fns/format';

import type { CalendarDate } from '../../contracts/primitives';
import { toLocalMidnight } from '../calendarDate';

const YEAR_PREFIX_LENGTH = 4;
const MONTH_PREFIX_LENGTH = 7;

function isSameYear(first: CalendarDate, second: CalendarDate): boolean {
  return second.startsWith(first.slice(0, YEAR_PREFIX_LENGTH));
}

/** Returns, for example, "28 Aug" or "28 Aug 2028". */
export function formatStayDate(
  date: CalendarDate,
  today: CalendarDate
): string {
  const pattern = isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy';
  return format(toLocalMidnight(date), pattern);
}

/** Returns, for example, "Sat 28 Aug". */
export function formatStayWeekday(
  date: CalendarDate,
  today: CalendarDate
): string {
  return `${format(toLocalMidnight(date), 'EEE')} ${formatStayDate(date, today)}`;
}

/** Returns, for example, "5 Mar", "1 – 10 Mar" or "24 Apr – 21 May". */
export function formatStayRange(
  entryDate: CalendarDate,
  exitDate: CalendarDate,
  today: CalendarDate
): string {
  const exitText = formatStayDate(exitDate, today);
  if (entryDate === exitDate) return exitText;
  if (exitDate.startsWith(entryDate.slice(0, MONTH_PREFIX_LENGTH)))
    return `${format(toLocalMidnight(entryDate), 'd')} – ${exitText}`;
  const entryText = formatStayDate(entryDate, exitDate);
  return isSameYear(entryDate, exitDate)
    ? `${entryText} – ${exitText}`
    : `${entryText} – ${formatStayDate(exitDate, entryDate)}`;
}
