// Local hours of the week, numbered 0–167 from Monday 00:00.

import type { CalendarDate } from '../../contracts/primitives';
import { DAYS_PER_WEEK, getWeekdayIndex } from '../calendarDate';

export const HOURS_PER_DAY = 24;
export const HOURS_PER_WEEK = DAYS_PER_WEEK * HOURS_PER_DAY;

export function getHourOfWeek(date: CalendarDate, hour: number): number {
  return getWeekdayIndex(date) * HOURS_PER_DAY + hour;
}
