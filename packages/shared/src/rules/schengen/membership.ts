// Whether days in a country count towards the 90, on a given date.

import type { CalendarDate } from '../../contracts/primitives';
import { shippedCountries } from '../guide';

function getSchengenStartDate(iso2: string): CalendarDate | null {
  const country = shippedCountries.find(facts => facts.iso2 === iso2);
  return country?.schengenSince ?? null;
}

export function isSchengenCountry(iso2: string, date: CalendarDate): boolean {
  const startDate = getSchengenStartDate(iso2);
  return startDate !== null && startDate <= date;
}
