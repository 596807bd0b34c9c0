// Where a traveller stands today: the balance, the last legal day and overstays.

import type { CalendarDate } from '../../contracts/primitives';
import { addCalendarDays, fromDayNumber, toDayNumber } from '../calendarDate';
import { balanceOn, countDaysOverLimit, type SchengenBalance } from './balance';
import { DayLedger, SCHENGEN_LIMIT_DAYS, type StayDates } from './dayLedger';
import { getExitDate, planStay } from './planner';

/** Consecutive days inside, each with more than 90 used. */
export interface Overstay {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export interface SchengenStatus extends SchengenBalance {
  daysOverLimit: number;
  isInside: boolean;
  /** Null while outside. It lies before today during an overstay. */
  lastLegalDay: CalendarDate | null;
  /** Set only if staying until `lastLegalDay` would make a booked trip illegal. */
  lastSafeDay: CalendarDate | null;
}

/** Lists past and booked overstays in date order. */
export function listOverstays(
  stays: readonly StayDates[],
  today: CalendarDate
): Overstay[] {
  let firstDate = today;
  let lastDate = today;
  for (const { entryDate, exitDate } of stays) {
    if (entryDate < firstDate) firstDate = entryDate;
    if (exitDate && exitDate > lastDate) lastDate = exitDate;
  }
  const firstDay = toDayNumber(firstDate);
  const endDay = toDayNumber(lastDate) + 1;
  const ledger = new DayLedger(stays, today, firstDay, endDay);
  const isOverstayDay = (day: number): boolean =>
    ledger.isCounted(day) && ledger.countUsedOn(day) > SCHENGEN_LIMIT_DAYS;

  const overstays: Overstay[] = [];
  for (let day = firstDay; day < endDay; day++) {
    if (!isOverstayDay(day)) continue;
    const startDay = day;
    while (isOverstayDay(day + 1)) day++;
    overstays.push({
      firstDate: fromDayNumber(startDay),
      lastDate: fromDayNumber(day),
    });
  }
  return overstays;
}

/** Returns the first day of `stay` that lies in one of `overstays`. */
export function findFirstOverstayDate(
  overstays: readonly Overstay[],
  stay: StayDates,
  today: CalendarDate
): CalendarDate | null {
  if (stay.hasPermit) return null;
  const overstay = overstays.find(
    ({ firstDate, lastDate }) =>
      firstDate <= (stay.exitDate ?? today) && lastDate >= stay.entryDate
  );
  if (!overstay) return null;
  return overstay.firstDate > stay.entryDate
    ? overstay.firstDate
    : stay.entryDate;
}

/** A stay whose exit is today has ended. */
export function isCurrentStay(stay: StayDates, today: CalendarDate): boolean {
  return stay.entryDate <= today && (!stay.exitDate || stay.exitDate > today);
}

export function getSchengenStatus(
  stays: readonly StayDates[],
  today: CalendarDate
): SchengenStatus {
  const balance = balanceOn(stays, today, today);
  const status: SchengenStatus = {
    ...balance,
    daysOverLimit: countDaysOverLimit(balance.used),
    isInside: stays.some(stay => !stay.hasPermit && isCurrentStay(stay, today)),
    lastLegalDay: null,
    lastSafeDay: null,
  };
  if (!status.isInside) return status;

  if (status.daysOverLimit > 0) {
    const { firstDate } = listOverstays(stays, today).find(
      overstay => overstay.lastDate >= today
    )!;
    return { ...status, lastLegalDay: addCalendarDays(firstDate, -1) };
  }

  const { maxDays, latestExit, safeDays } = planStay(stays, today, today);
  return {
    ...status,
    lastLegalDay: latestExit,
    lastSafeDay: safeDays < maxDays ? getExitDate(today, safeDays) : null,
  };
}

/** Whether days that free up during the stay put `lastLegalDay` beyond `left`. */
export function isStayExtended(
  { left, lastLegalDay }: SchengenStatus,
  today: CalendarDate
): boolean {
  return lastLegalDay !== null && lastLegalDay > addCalendarDays(today, left);
}
