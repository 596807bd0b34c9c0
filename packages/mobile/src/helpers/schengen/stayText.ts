// Text for stays in the app's language.

import * as shared from '@wayover/shared';

import { translate } from '../../i18n';
import { preventWrapping } from '../format';

/** The result wraps only before its year. */
export function formatStayDay(
  date: shared.CalendarDate,
  today: shared.CalendarDate
): string {
  const text = shared.formatStayDay(translate, date, today);
  return preventWrapping(text).replace(/\s(\d{4})$/, ' $1');
}

/** The result wraps only after its dash, never inside a date. */
export function formatStayDates(
  stay: shared.StayDates,
  today: shared.CalendarDate
): string {
  const text = shared.formatStayDates(translate, stay, today);
  return preventWrapping(text).replace(/–\s/, '– ');
}

export function formatDayCount(count: number): string {
  return translate('schengen.dayCount', { count });
}

/** States what a forecast assumes about an open stay, if one is being counted. */
export function describeOpenStay(
  stays: shared.StayDates[]
): string | undefined {
  return stays.some(stay => !stay.exitDate && !stay.hasPermit)
    ? translate('schengen.planner.openStay')
    : undefined;
}
