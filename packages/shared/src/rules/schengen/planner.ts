// The longest legal stay from an entry date, and the entry date for a length.

import type { CalendarDate } from '../../contracts/primitives';
import { addCalendarDays, fromDayNumber, toDayNumber } from '../calendarDate';
import {
  DayLedger,
  getWindowStart,
  SCHENGEN_LIMIT_DAYS,
  SCHENGEN_WINDOW_DAYS,
  type StayDates,
} from './dayLedger';

/** A stay affects no window that ends this many days or more after its entry. */
const PLAN_REACH_DAYS = SCHENGEN_LIMIT_DAYS + SCHENGEN_WINDOW_DAYS;
const MAX_SUGGESTED_DELAY_DAYS = 30;

export interface StayPlan {
  /** Consecutive days from the entry, each with at most 90 used. */
  maxDays: number;
  /** The last of `maxDays`; null if there is none. */
  latestExit: CalendarDate | null;
  /** The longest stay that also keeps every later listed day legal. */
  safeDays: number;
}

export interface EntrySuggestion {
  entryDate: CalendarDate;
  dayCount: number;
}

export function planStay(
  stays: readonly StayDates[],
  entryDate: CalendarDate,
  today: CalendarDate
): StayPlan {
  const entryDay = toDayNumber(entryDate);
  const ledger = createPlanningLedger(stays, today, entryDay, entryDay);
  const maxDays = countMaxDays(ledger, entryDay);
  return {
    maxDays,
    latestExit: getExitDate(entryDate, maxDays),
    safeDays: countSafeDays(ledger, entryDay),
  };
}

/** Returns the last day of a stay of `dayCount` days; null if that is 0. */
export function getExitDate(
  entryDate: CalendarDate,
  dayCount: number
): CalendarDate | null {
  return dayCount > 0 ? addCalendarDays(entryDate, dayCount - 1) : null;
}

/** Finds the first date from `fromDate` whose `safeDays` reaches `dayCount` (1–90). */
export function findEarliestEntry(
  stays: readonly StayDates[],
  dayCount: number,
  fromDate: CalendarDate,
  today: CalendarDate
): CalendarDate {
  const lastListedDate = stays
    .map(stay => stay.exitDate ?? today)
    .reduce((latest, date) => (date > latest ? date : latest), fromDate);
  // No listed day is in this day's window, so all 90 days are available.
  const lastDay = toDayNumber(lastListedDate) + SCHENGEN_WINDOW_DAYS;

  let day = toDayNumber(fromDate);
  const ledger = createPlanningLedger(stays, today, day, lastDay);
  while (day < lastDay && countSafeDays(ledger, day) < dayCount) day++;
  return fromDayNumber(day);
}

/**
 * Suggests the entry within 30 days after `entryDate` that gains the most days
 * net of the delay. If no stay is possible, suggests the first date with one.
 */
export function suggestLaterEntry(
  stays: readonly StayDates[],
  entryDate: CalendarDate,
  today: CalendarDate
): EntrySuggestion | null {
  const firstDate = findEarliestEntry(stays, 1, entryDate, today);
  if (firstDate !== entryDate) {
    const { safeDays } = planStay(stays, firstDate, today);
    return { entryDate: firstDate, dayCount: safeDays };
  }

  const entryDay = toDayNumber(entryDate);
  const lastDay = entryDay + MAX_SUGGESTED_DELAY_DAYS;
  const ledger = createPlanningLedger(stays, today, entryDay, lastDay);

  let suggestion: EntrySuggestion | null = null;
  let bestNetDays = countSafeDays(ledger, entryDay);
  for (let day = entryDay + 1; day <= lastDay; day++) {
    const dayCount = countSafeDays(ledger, day);
    const netDays = dayCount - (day - entryDay);
    if (netDays > bestNetDays && !ledger.isCounted(day)) {
      bestNetDays = netDays;
      suggestion = { entryDate: fromDayNumber(day), dayCount };
    }
  }
  return suggestion;
}

function createPlanningLedger(
  stays: readonly StayDates[],
  today: CalendarDate,
  firstEntryDay: number,
  lastEntryDay: number
): DayLedger {
  const lastDay = lastEntryDay + PLAN_REACH_DAYS;
  return new DayLedger(stays, today, firstEntryDay, lastDay);
}

/**
 * Whether a stay from `entryDay` through `exitDay` reaches the window that
 * ends on `day` and leaves it above the limit. Requires `exitDay` ≤ `day`.
 */
function exceedsLimitOn(
  ledger: DayLedger,
  day: number,
  entryDay: number,
  exitDay: number
): boolean {
  const firstDay = Math.max(entryDay, getWindowStart(day));
  if (firstDay > exitDay) return false;
  const addedDays =
    exitDay - firstDay + 1 - ledger.countDays(firstDay, exitDay);
  return ledger.countUsedOn(day) + addedDays > SCHENGEN_LIMIT_DAYS;
}

function countMaxDays(ledger: DayLedger, entryDay: number): number {
  let day = entryDay;
  while (!exceedsLimitOn(ledger, day, entryDay, day)) day++;
  return day - entryDay;
}

function countSafeDays(ledger: DayLedger, entryDay: number): number {
  let exitDay = entryDay + countMaxDays(ledger, entryDay) - 1;
  // Shortening the stay never invalidates a day that has already passed the check.
  for (let day = exitDay + 1; getWindowStart(day) <= exitDay; day++) {
    if (!ledger.isCounted(day)) continue;
    while (exceedsLimitOn(ledger, day, entryDay, exitDay)) exitDay--;
  }
  return exitDay - entryDay + 1;
}
