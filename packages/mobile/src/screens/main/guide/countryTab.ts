// The props that each tab of Country Detail receives.

import type { CountryInfo } from '@wayover/shared';

export interface CountryTabProps {
  country: CountryInfo;
  /** Every country of the guide. */
  countries: CountryInfo[];
  /** Opens another country on the same tab. */
  onOpenCountry: (iso2: string) => void;
}
