// Applies a crossing's listed status and daily hours to an instant.

import type { Crossing, ListedHours } from '../../contracts';
import { formatTimeInZone } from '../calendarDate';

/** `open` means that nothing listed says otherwise. */
export type OpeningState = 'open' | 'outsideHours' | 'closed';

function parseMinuteOfDay(time: string): number {
  const [hours, minutes] = time.split(':');
  return Number(hours) * 60 + Number(minutes);
}

function isWithinHours(hours: ListedHours, time: string): boolean {
  const minuteOfDay = parseMinuteOfDay(time);
  const openingMinute = parseMinuteOfDay(hours.opensAt);
  const closingMinute = parseMinuteOfDay(hours.closesAt);
  const isAfterOpening = minuteOfDay >= openingMinute;
  const isBeforeClosing = minuteOfDay < closingMinute;
  return openingMinute < closingMinute
    ? isAfterOpening && isBeforeClosing
    : isAfterOpening || isBeforeClosing;
}

export function getOpeningState(
  { status, hours, timeZone }: Pick<Crossing, 'status' | 'hours' | 'timeZone'>,
  instant: Date
): OpeningState {
  if (status === 'closed') return 'closed';
  if (hours && !isWithinHours(hours, formatTimeInZone(instant, timeZone)))
    return 'outsideHours';
  return 'open';
}
