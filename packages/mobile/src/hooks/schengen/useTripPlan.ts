// The planner's state: the chosen entry and length, and the stay that they allow.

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
import { useMemo, useState } from 'react';

export interface TripPlan extends StayPlan {
  /** The first date that can be chosen: today, or the day after the current stay. */
  firstDate: CalendarDate;
  entryDate: CalendarDate;
  /** The requested length, or `safeDays` without one. */
  dayCount: number;
  exitDate: CalendarDate | null;
  suggestion: EntrySuggestion | null;
  /** The trip to book. It ends early where the next booked trip begins. */
  draft: StayDraft | null;
}

export interface TripSelection {
  entryDate: CalendarDate;
  dayCount?: number;
}

function computeTripPlan(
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

  const plan = planStay(stays, entryDate, today);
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
    suggestion: suggestLaterEntry(stays, entryDate, today),
    draft: exitDate
      ? {
          ...DEFAULT_STAY_FIELDS,
          entryDate,
          exitDate: nextEntryDate ?? exitDate,
        }
      : null,
  };
}

export function useTripPlan(
  stays: readonly Stay[],
  today: CalendarDate
): [TripPlan, (selection: TripSelection) => void] {
  const [selection, setSelection] = useState<TripSelection>({
    entryDate: today,
  });
  const plan = useMemo(
    () => computeTripPlan(stays, selection, today),
    [stays, selection, today]
  );
  return [plan, setSelection];
}
