// The planner's state: the chosen entry and length, and the stay that they allow.

import type { CalendarDate, Stay } from '@wayover/shared';
import { useMemo, useState } from 'react';

import {
  computeTripPlan,
  type TripPlan,
  type TripSelection,
} from '../../helpers/schengen/tripPlan';

export function useTripPlan(
  stays: readonly Stay[],
  today: CalendarDate,
  movedTrip?: Stay
): [TripPlan, (selection: TripSelection) => void] {
  const [selection, setSelection] = useState<TripSelection>({
    entryDate: movedTrip?.entryDate ?? today,
  });
  const plan = useMemo(
    () => computeTripPlan(stays, selection, today, movedTrip),
    [stays, selection, today, movedTrip]
  );
  return [plan, setSelection];
}
