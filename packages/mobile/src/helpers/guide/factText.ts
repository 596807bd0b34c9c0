// Text about the age and the reliability of guide facts.

import { getYear, type CalendarDate, type Provenance } from '@wayover/shared';

import { translate } from '../../i18n';
import { formatDate } from '../format';

/** Always includes the year, because a fact can be years old. */
export function formatFactDate(date: CalendarDate): string {
  return formatDate(date, { withYear: true });
}

/** Returns null for a price of the current year or later. */
export function describeOldPrice(
  priceYear: number,
  today: CalendarDate
): string | null {
  const ageYears = getYear(today) - priceYear;
  if (ageYears <= 0) return null;
  return ageYears === 1
    ? translate('guide.lastYearsPrice')
    : translate('guide.priceOfYear', { year: priceYear });
}

export function isUnconfirmed<Section extends Provenance>(
  section: Section,
  ...fields: (keyof Section & string)[]
): boolean {
  return fields.some(field => section.modelLabelled.includes(field));
}
