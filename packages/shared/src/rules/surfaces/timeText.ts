// The wording of a clock time.

// Constructing an Intl.DateTimeFormat costs far more than using one.
const timeFormatters = new Map<string, Intl.DateTimeFormat>();

/** Returns "14:20". */
export function formatTimeInZone(
  instant: Date | number | string,
  timeZone: string
): string {
  const formatter =
    timeFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZone,
    });
  timeFormatters.set(timeZone, formatter);
  return formatter.format(new Date(instant));
}
