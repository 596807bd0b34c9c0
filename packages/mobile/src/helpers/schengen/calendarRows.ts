// Lays months out as rows: a heading, then weeks that start on Monday.

import {
  DAYS_PER_WEEK,
  getWeekdayIndex,
  listMonthDates,
  type CalendarDate,
} from '@wayover/shared';

export type CalendarRow =
  | { type: 'month'; key: string; date: CalendarDate }
  /** `dates` has seven cells; those of another month are null. */
  | { type: 'week'; key: string; dates: (CalendarDate | null)[] };

/** Starts with the week of `firstDate` and ends with the month of `lastDate`. */
export function buildCalendarRows(
  firstDate: CalendarDate,
  lastDate: CalendarDate
): CalendarRow[] {
  return listMonthDates(firstDate, lastDate)
    .flatMap(buildMonthRows)
    .filter(
      row =>
        row.type === 'month' ||
        row.dates.some(date => date && date >= firstDate)
    );
}

function buildMonthRows(dates: CalendarDate[]): CalendarRow[] {
  const date = dates[0]!;
  const rows: CalendarRow[] = [{ type: 'month', key: date, date }];
  for (
    let offset = -getWeekdayIndex(date);
    offset < dates.length;
    offset += DAYS_PER_WEEK
  ) {
    rows.push({
      type: 'week',
      key: `${date}:${offset}`,
      dates: Array.from(
        { length: DAYS_PER_WEEK },
        (_, index) => dates[offset + index] ?? null
      ),
    });
  }
  return rows;
}
