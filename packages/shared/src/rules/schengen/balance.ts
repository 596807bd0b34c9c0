// The 90/180 balance on a date, the days behind it and the days ahead of it.

import type { CalendarDate } from '../../contracts/primitives';
import { fromDayNumber, toDayNumber } from '../calendarDate';
import {
  DayLedger,
  getWindowStart,
  SCHENGEN_LIMIT_DAYS,
  SCHENGEN_WINDOW_DAYS,
  type StayDates,
} from './dayLedger';

export interface SchengenBalance {
  /** May exceed 90. */
  used: number;
  left: number;
  /** The date on which the oldest counted day leaves the window. */
  nextFreeDay: CalendarDate | null;
}

export interface TimelineDay {
  date: CalendarDate;
  used: number;
  left: number;
  isInside: boolean;
  /** Whether a counted day leaves the window on `date`. */
  freesDay: boolean;
}

/** Consecutive counted days. `offset` 0 is the oldest day of the window. */
export interface WindowSegment {
  offset: number;
  dayCount: number;
}

function countDaysLeft(used: number): number {
  return Math.max(0, SCHENGEN_LIMIT_DAYS - used);
}

export function countDaysOverLimit(used: number): number {
  return Math.max(0, used - SCHENGEN_LIMIT_DAYS);
}

/** Counts the days inside from `date` − 179 through `date`. */
export function balanceOn(
  stays: readonly StayDates[],
  date: CalendarDate,
  today: CalendarDate
): SchengenBalance {
  const day = toDayNumber(date);
  const ledger = new DayLedger(stays, today, day, day);
  const used = ledger.countUsedOn(day);
  const left = countDaysLeft(used);
  if (used === 0) return { used, left, nextFreeDay: null };

  let oldestDay = getWindowStart(day);
  while (!ledger.isCounted(oldestDay)) oldestDay++;
  const nextFreeDay = fromDayNumber(oldestDay + SCHENGEN_WINDOW_DAYS);
  return { used, left, nextFreeDay };
}

/** Returns today and the next 180 days. An open stay ends today. */
export function buildTimeline(
  stays: readonly StayDates[],
  today: CalendarDate
): TimelineDay[] {
  const firstDay = toDayNumber(today);
  const lastDay = firstDay + SCHENGEN_WINDOW_DAYS;
  const ledger = new DayLedger(stays, today, firstDay - 1, lastDay);

  const timeline: TimelineDay[] = [];
  for (let day = firstDay; day <= lastDay; day++) {
    const used = ledger.countUsedOn(day);
    timeline.push({
      date: fromDayNumber(day),
      used,
      left: countDaysLeft(used),
      isInside: ledger.isCounted(day),
      freesDay: ledger.isCounted(day - SCHENGEN_WINDOW_DAYS),
    });
  }
  return timeline;
}

export function listWindowSegments(
  stays: readonly StayDates[],
  today: CalendarDate
): WindowSegment[] {
  const lastDay = toDayNumber(today);
  const ledger = new DayLedger(stays, today, lastDay, lastDay);

  const segments: WindowSegment[] = [];
  for (let offset = 0; offset < SCHENGEN_WINDOW_DAYS; offset++) {
    if (!ledger.isCounted(getWindowStart(lastDay) + offset)) continue;
    const previous = segments.at(-1);
    if (previous && previous.offset + previous.dayCount === offset)
      previous.dayCount++;
    else segments.push({ offset, dayCount: 1 });
  }
  return segments;
}
