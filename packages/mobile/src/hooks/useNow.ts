// The current instant, date and time zone by the app's clock.

import { getDateInZone, SECOND_MS, type CalendarDate } from '@wayover/shared';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { AppClock } from '../services/clock';

const DEFAULT_INTERVAL_MS = 15 * SECOND_MS;

const readTimeMs = (clock: AppClock): number => clock.now().getTime();
const readTimeZone = (clock: AppClock): string => clock.getTimeZone();
const readDate = (clock: AppClock): CalendarDate =>
  getDateInZone(clock.now(), clock.getTimeZone());

/** Re-renders only when the result of `readValue` changes. */
function useClockValue<Value>(
  readValue: (clock: AppClock) => Value,
  intervalMs: number
): Value {
  const { clock } = useServices();
  const [value, setValue] = useState(() => readValue(clock));

  useEffect(() => {
    const updateValue = (): void => setValue(readValue(clock));
    const timer = setInterval(updateValue, intervalMs);
    const unsubscribe = clock.subscribe(updateValue);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, intervalMs, readValue]);

  return value;
}

/** Lags by up to `intervalMs`. An event handler reads `clock.now()` instead. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const timeMs = useClockValue(readTimeMs, intervalMs);
  return useMemo(() => new Date(timeMs), [timeMs]);
}

/** The date in the device's time zone. */
export function useToday(): CalendarDate {
  return useClockValue(readDate, DEFAULT_INTERVAL_MS);
}

export function useTimeZone(): string {
  return useClockValue(readTimeZone, DEFAULT_INTERVAL_MS);
}
