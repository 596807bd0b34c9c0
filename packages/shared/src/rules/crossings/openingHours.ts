// Applies a crossing's listed status and daily hours to an instant.

import type { Crossing, ListedHours } from '../../contracts';

/** `open` means that nothing listed says otherwise. */
export type OpeningState = 'open' | 'outsideHours' | 'closed';

function parseMinuteOfDay(time: string): number {
  const [hours, minutes] = time.split(':');
  return Number(hours) * 60 + Number(minutes);
}

function getMinuteOfDayInZone(instant: Date, timeZone: string): number {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    // Every tz database has the old spelling; those before 2022 lack the new one.
    timeZone: timeZone === 'Europe/Kyiv' ? 'Europe/Kiev' : timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return parseMinuteOfDay(formatter.format(instant));
}

function isWithinHours(hours: ListedHours, minuteOfDay: number): boolean {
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
  if (hours && !isWithinHours(hours, getMinuteOfDayInZone(instant, timeZone)))
    return 'outsideHours';
  return 'open';
}
