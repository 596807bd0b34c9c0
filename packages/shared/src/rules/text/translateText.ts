// The translate function that the wording rules take. Both the app's and the
// server's i18next `t` satisfy it.

import type { common } from '../../messages/en/common';
import type { countries } from '../../messages/en/countries';

type Common = typeof common;

export type NameLength = 'short' | 'long';
type MonthKey = keyof Common['months']['short'];
type WeekdayKey = keyof Common['weekdays']['short'];
export type NamedCountryCode = keyof typeof countries;

type NameKey =
  | `common.months.${NameLength}.${MonthKey}`
  | `common.weekdays.${NameLength}.${WeekdayKey}`
  | `countries.${NamedCountryCode}`;

type Values<Name extends string> = Record<Name, string | number>;

export interface TranslateText {
  (key: NameKey): string;
  (key: 'common.direction', values: Values<'origin' | 'destination'>): string;
  (key: 'common.range', values: Values<'start' | 'end'>): string;
  (key: 'common.wait.minutes', values: Values<'minutes'>): string;
  (key: 'common.wait.hours', values: Values<'hours'>): string;
  (
    key: 'common.wait.hoursAndMinutes' | 'common.wait.compact',
    values: Values<'hours' | 'minutes'>
  ): string;
  (key: 'common.wait.minuteRange', values: Values<'low' | 'high'>): string;
  (key: 'common.date.dayAndMonth', values: Values<'day' | 'month'>): string;
  (key: 'common.date.withWeekday', values: Values<'weekday' | 'date'>): string;
  (key: 'common.date.withYear', values: Values<'date' | 'year'>): string;
}
