// The stay that the planner's chosen entry date and length allow.

import {
  addCalendarDays,
  countStayDays,
  DEFAULT_STAY_FIELDS,
  findEarliestEntry,
  getExitDate,
  isCurrentStay,
  planStay,
  SCHENGEN_LIMIT_DAYS,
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
  /** The booked trip that contains `entryDate`, or the moved one. `draft` replaces its dates. */
  replacedTrip: Stay | undefined;
  /** The trip to book. It ends early where the next booked trip begins. */
  draft: StayDraft | null;
}

export interface TripSelection {
  entryDate: CalendarDate;
  dayCount?: number;
}

/** `movedTrip` is the booked trip, among `stays`, that needs other dates. */
export function computeTripPlan(
  stays: readonly Stay[],
  selection: TripSelection,
  today: CalendarDate,
  movedTrip?: Stay
): TripPlan {
  const currentStay = stays.find(stay => isCurrentStay(stay, today));
  const firstDate = currentStay
    ? addCalendarDays(currentStay.exitDate ?? today, 1)
    : today;
  const entryDate =
    selection.entryDate > firstDate ? selection.entryDate : firstDate;

  const replacedTrip =
    stays.find(
      stay => stay.exitDate !== null && isCurrentStay(stay, entryDate)
    ) ?? movedTrip;
  const otherStays = stays.filter(stay => stay !== replacedTrip);

  const plan = planStay(otherStays, entryDate, today);
  const requestedDayCount =
    selection.dayCount ??
    (movedTrip ? countStayDays(movedTrip, today) : Infinity);
  const dayCount = Math.min(requestedDayCount, plan.safeDays);
  const exitDate = getExitDate(entryDate, dayCount);
  const nextEntryDate = otherStays
    .map(stay => stay.entryDate)
    .filter(date => exitDate !== null && date > entryDate && date < exitDate)
    .sort()[0];

  function suggestEntry(): EntrySuggestion | null {
    if (!movedTrip || replacedTrip !== movedTrip)
      return replacedTrip && exitDate
        ? null
        : suggestLaterEntry(stays, entryDate, today);

    const tripDayCount = Math.min(
      countStayDays(movedTrip, today),
      SCHENGEN_LIMIT_DAYS
    );
    if (plan.safeDays >= tripDayCount) return null;
    return {
      entryDate: findEarliestEntry(otherStays, tripDayCount, entryDate, today),
      dayCount: tripDayCount,
    };
  }

  return {
    ...plan,
    firstDate,
    entryDate,
    dayCount,
    exitDate,
    suggestion: suggestEntry(),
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
