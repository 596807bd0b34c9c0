// The stay that the planner's chosen entry date and length allow.

import {
  addCalendarDays,
  DEFAULT_STAY_FIELDS,
  getExitDate,
  isCurrentStay,
  planStay,
  suggestLaterEntry,
  type CalendarDate,
  type EntrySuggestion,
  type Stay,
  type StayDraft,
  type StayPlan,
} from '@wayover/shared';

export interface TripPlan extends StayPlan {
  /** The first date that can be chosen: today, or the day after the current stay. */
  firstDate: CalendarDate;
  entryDate: CalendarDate;
  /** The requested length, or `safeDays` without one. */
  dayCount: number;
  exitDate: CalendarDate | null;
  suggestion: EntrySuggestion | null;
  /** The booked trip that contains `entryDate`. `draft` replaces its dates. */
  replacedTrip: Stay | undefined;
  /** The trip to book. It ends early where the next booked trip begins. */
  draft: StayDraft | null;
}

export interface TripSelection {
  entryDate: CalendarDate;
  dayCount?: number;
}

export function computeTripPlan(
  stays: readonly Stay[],
  selection: TripSelection,
  today: CalendarDate
): TripPlan {
  const currentStay = stays.find(stay => isCurrentStay(stay, today));
  const firstDate = currentStay
    ? addCalendarDays(currentStay.exitDate ?? today, 1)
    : today;
  const entryDate =
    selection.entryDate > firstDate ? selection.entryDate : firstDate;

  const replacedTrip = stays.find(
    stay => stay.exitDate !== null && isCurrentStay(stay, entryDate)
  );
  const otherStays = stays.filter(stay => stay !== replacedTrip);

  const plan = planStay(otherStays, entryDate, today);
  const dayCount = Math.min(selection.dayCount ?? Infinity, plan.safeDays);
  const exitDate = getExitDate(entryDate, dayCount);
  const nextEntryDate = stays
    .map(stay => stay.entryDate)
    .filter(date => exitDate !== null && date > entryDate && date < exitDate)
    .sort()[0];

  return {
    ...plan,
    firstDate,
    entryDate,
    dayCount,
    exitDate,
    suggestion:
      replacedTrip && exitDate
        ? null
        : suggestLaterEntry(stays, entryDate, today),
    replacedTrip,
    draft: exitDate
      ? {
          ...DEFAULT_STAY_FIELDS,
          ...replacedTrip,
          entryDate,
          exitDate: nextEntryDate ?? exitDate,
        }
      : null,
  };
}
