// Text for stays in the app's language.

import * as shared from '@wayover/shared';

import { translate } from '../../i18n';

export function formatStayDay(
  date: shared.CalendarDate,
  today: shared.CalendarDate
): string {
  return shared.formatStayDay(translate, date, today);
}

export function formatStayDates(
  stay: shared.StayDates,
  today: shared.CalendarDate
): string {
  return shared.formatStayDates(translate, stay, today);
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
