// The set of counted days over a range, stored as prefix sums so that the
// count of any 180-day window takes constant time.

import type { CalendarDate } from '../../contracts/primitives';
import { fromDayNumber, toDayNumber } from '../calendarDate';

export const SCHENGEN_LIMIT_DAYS = 90;
export const SCHENGEN_WINDOW_DAYS = 180;

export interface StayDates {
  entryDate: CalendarDate;
  /** Null while the user is still inside. */
  exitDate: CalendarDate | null;
  hasPermit?: boolean;
}

export function getWindowStart(day: number): number {
  return day - SCHENGEN_WINDOW_DAYS + 1;
}

/** All parameters named `day` are day numbers; see `toDayNumber`. */
export class DayLedger {
  private readonly originDay: number;
  /** Element `index` is the number of counted days before `originDay + index`. */
  private readonly prefixSums: Int32Array;

  /** Covers every window that ends from `firstDay` through `lastDay`. */
  constructor(
    stays: readonly StayDates[],
    today: CalendarDate,
    firstDay: number,
    lastDay: number
  ) {
    this.originDay = getWindowStart(firstDay);
    const originDate = fromDayNumber(this.originDay);
    const dayFlags = new Uint8Array(lastDay - this.originDay + 1);

    for (const stay of stays) {
      const endDate = stay.exitDate ?? today;
      if (stay.hasPermit || endDate < originDate) continue;
      const startIndex = toDayNumber(stay.entryDate) - this.originDay;
      const endIndex = toDayNumber(endDate) - this.originDay;
      dayFlags.fill(1, Math.max(0, startIndex), endIndex + 1);
    }

    this.prefixSums = new Int32Array(dayFlags.length + 1);
    for (let index = 0; index < dayFlags.length; index++)
      this.prefixSums[index + 1] = this.prefixSums[index]! + dayFlags[index]!;
  }

  /** Counts from `firstDay` through `lastDay`, inclusive. */
  countDays(firstDay: number, lastDay: number): number {
    return (
      this.prefixSums[lastDay - this.originDay + 1]! -
      this.prefixSums[firstDay - this.originDay]!
    );
  }

  countUsedOn(day: number): number {
    return this.countDays(getWindowStart(day), day);
  }

  isCounted(day: number): boolean {
    return this.countDays(day, day) === 1;
  }
}
