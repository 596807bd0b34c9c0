// Text for waits, directions, dates, clock times and ages in the app's language.

import * as shared from '@wayover/shared';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wayover/shared';

import { translate } from '../i18n';

/** A Date, an ISO 8601 string or epoch milliseconds. */
export type InstantValue = Date | string | number;

/** Up to this age, `formatAge` includes the minutes. */
const EXACT_AGE_LIMIT_MS = 3 * HOUR_MS;

function bindTranslate<Args extends unknown[]>(
  formatter: (translateText: shared.TranslateText, ...args: Args) => string
): (...args: Args) => string {
  return (...args) => formatter(translate, ...args);
}

export const formatWait = bindTranslate(shared.formatWait);
export const formatCompactWait = bindTranslate(shared.formatCompactWait);
export const formatWaitRange = bindTranslate(shared.formatWaitRange);
export const formatDirection = bindTranslate(shared.formatDirection);
export const getCountryName = bindTranslate(shared.getCountryName);
export const formatDate = bindTranslate(shared.formatDate);
export const formatDay = bindTranslate(shared.formatDay);
export const formatMonth = bindTranslate(shared.formatMonth);
export const formatDateRange = bindTranslate(shared.formatDateRange);
export const getWeekdayName = bindTranslate(shared.getWeekdayName);
export const getMonthName = bindTranslate(shared.getMonthName);

/** Joins the non-empty parts with " · ". */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Makes the spaces of a short phrase, such as "48 km", non-breaking. */
export function preventWrapping(phrase: string): string {
  return phrase.replaceAll(' ', '\u00a0');
}

/** Joins the non-empty parts into one sentence for a screen reader. */
export function joinSpoken(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(', ');
}

/** Returns two lines: "Röszke – Horgoš" and "Serbia → Hungary · Car". */
export function formatSeries(
  crossing: shared.CountryPair & { name: string },
  { direction, vehicle }: Pick<shared.Series, 'direction' | 'vehicle'>
): string {
  const details = joinDetails(
    formatDirection(crossing, direction),
    translate(`common.vehicles.${vehicle}`)
  );
  return `${crossing.name}\n${details}`;
}

/** Returns "14:20" in `timeZone`, which defaults to the phone's zone. */
export function formatClockTime(
  instant: InstantValue,
  timeZone = shared.getSystemTimeZone()
): string {
  return shared.formatTimeInZone(instant, timeZone);
}

/** Returns "07:00" for `hour` 7. Hour 24 wraps to "00:00". */
export function formatHour(hour: number): string {
  return `${String(hour % 24).padStart(2, '0')}:00`;
}

/** Returns "14:20" if `instant` is on the local day of `now`, otherwise "12 Jul, 14:20". */
export function formatTimestamp(
  instant: InstantValue,
  now: InstantValue
): string {
  const timeZone = shared.getSystemTimeZone();
  const time = formatClockTime(instant, timeZone);
  const date = shared.getDateInZone(instant, timeZone);
  if (date === shared.getDateInZone(now, timeZone)) return time;
  return translate('common.date.withTime', { date: formatDate(date), time });
}

/** Returns "just now", "6 min ago", "1 h 15 min ago", "5 h ago" or "2 days ago". */
export function formatAge(instant: InstantValue, now: InstantValue): string {
  const ageMs = new Date(now).getTime() - new Date(instant).getTime();
  if (ageMs < MINUTE_MS) return translate('common.age.justNow');
  if (ageMs >= DAY_MS) {
    return translate('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
  }
  const precisionMs = ageMs <= EXACT_AGE_LIMIT_MS ? MINUTE_MS : HOUR_MS;
  const truncatedMs = ageMs - (ageMs % precisionMs);
  return translate('common.age.ago', {
    duration: formatWait(truncatedMs / MINUTE_MS),
  });
}
