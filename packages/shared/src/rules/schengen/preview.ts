// The effect of an unsaved stay on the balance.

import type { CalendarDate } from '../../contracts/primitives';
import { addCalendarDays } from '../calendarDate';
import { balanceOn } from './balance';
import { SCHENGEN_WINDOW_DAYS, type StayDates } from './dayLedger';
import {
  findFirstOverstayDate,
  getSchengenStatus,
  listOverstays,
} from './status';
import { countStayDays } from './stayList';

export interface StayPreview {
  dayCount: number;
  leftToday: number;
  leftAtExit: number;
  /** Null unless the user would be inside today. */
  lastLegalDay: CalendarDate | null;
  /** The first illegal day, in this stay or a later one, whose window it is in. */
  firstOverstayDate: CalendarDate | null;
}

export function previewStay(
  otherStays: readonly StayDates[],
  stay: StayDates,
  today: CalendarDate
): StayPreview {
  const stays = [...otherStays, stay];
  const status = getSchengenStatus(stays, today);
  const lastDate = stay.exitDate ?? today;
  const affectedDates = {
    ...stay,
    exitDate: addCalendarDays(lastDate, SCHENGEN_WINDOW_DAYS - 1),
  };
  return {
    dayCount: countStayDays(stay, today),
    leftToday: status.left,
    leftAtExit: balanceOn(stays, lastDate, today).left,
    lastLegalDay: status.lastLegalDay,
    firstOverstayDate: findFirstOverstayDate(
      listOverstays(stays, today),
      affectedDates,
      today
    ),
  };
}
