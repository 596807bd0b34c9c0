// The current date and hour at a crossing, whatever the phone's time zone.

import {
  getDateInZone,
  type CalendarDate,
  type Crossing,
} from '@wayover/shared';
import { useMemo } from 'react';

import { formatClockTime } from '../../helpers/format';
import { useNow } from '../useNow';

export interface CrossingTime {
  now: Date;
  date: CalendarDate;
  hour: number;
}

export function useCrossingTime({ timeZone }: Crossing): CrossingTime {
  const now = useNow();
  return useMemo(
    () => ({
      now,
      date: getDateInZone(now, timeZone),
      hour: parseInt(formatClockTime(now, timeZone), 10),
    }),
    [now, timeZone]
  );
}
