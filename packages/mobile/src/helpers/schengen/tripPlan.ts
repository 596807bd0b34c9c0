// The stay that the planner's chosen entry date and length allow.

import {
  addCalendarDays,
  countStayDays,
  DEFAULT_STAY_FIELDS,
  findEarliestEntry,
  findOverlappingStay,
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
  /** The moved trip, or else the one that contains `entryDate`. `draft` replaces its dates. */
  replacedTrip: Stay | undefined;
  /** The trip to book. It ends early where the next booked trip begins. */
  draft: StayDraft | null;
}

export interface TripSelection {
  entryDate: CalendarDate;
  dayCount?: number;
}

const EMPTY_PLAN: StayPlan = { maxDays: 0, safeDays: 0, latestExit: null };

/** Returns the first entry from `fromDate` that allows `dayCount` days and overlaps no stay. */
function findFreeEntry(
  stays: readonly Stay[],
  dayCount: number,
  fromDate: CalendarDate,
  today: CalendarDate
): CalendarDate {
  const entryDate = findEarliestEntry(stays, dayCount, fromDate, today);
  const exitDate = getExitDate(entryDate, dayCount);
  const overlap = findOverlappingStay(
    stays,
    { id: '', entryDate, exitDate },
    today
  );
  return overlap?.exitDate
    ? findFreeEntry(
        stays,
        dayCount,
        addCalendarDays(overlap.exitDate, 1),
        today
      )
    : entryDate;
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

  const enclosingTrip = stays.find(
    stay => stay.exitDate !== null && isCurrentStay(stay, entryDate)
  );
  const replacedTrip = movedTrip ?? enclosingTrip;
  const otherStays = stays.filter(stay => stay !== replacedTrip);

  const isInsideOtherTrip = enclosingTrip && enclosingTrip !== replacedTrip;
  const plan = isInsideOtherTrip
    ? EMPTY_PLAN
    : planStay(otherStays, entryDate, today);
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
    if (!movedTrip)
      return replacedTrip && exitDate
        ? null
        : suggestLaterEntry(stays, entryDate, today);

    const tripDayCount = Math.min(
      countStayDays(movedTrip, today),
      SCHENGEN_LIMIT_DAYS
    );
    if (plan.safeDays >= tripDayCount) return null;
    return {
      entryDate: findFreeEntry(otherStays, tripDayCount, entryDate, today),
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
