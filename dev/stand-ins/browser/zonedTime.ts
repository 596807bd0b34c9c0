// Converts between instants and the "YYYY-MM-DDTHH:mm" values of HTML inputs.

export function formatLocalDateTime(instant: Date, timeZone: string): string {
  // The Swedish locale writes dates in ISO 8601 order.
  return instant
    .toLocaleString('sv-SE', { timeZone })
    .replace(' ', 'T')
    .slice(0, 16);
}

export function parseLocalDateTime(
  localDateTime: string,
  timeZone: string
): Date {
  const localTimeMs = Date.parse(`${localDateTime}Z`);
  const getOffsetMs = (instantMs: number): number =>
    Date.parse(`${formatLocalDateTime(new Date(instantMs), timeZone)}Z`) -
    instantMs;
  // The second lookup corrects an estimate on the wrong side of a DST change.
  const estimatedMs = localTimeMs - getOffsetMs(localTimeMs);
  return new Date(localTimeMs - getOffsetMs(estimatedMs));
}
