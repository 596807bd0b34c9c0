// The settings of the public files from which rates and fuel prices are refreshed.

import { z } from 'zod';

const feedUrlSchema = z.url({ protocol: /^https?$/ });

export const feedSettingsShape = {
  /** `false` disables the scheduled refresh, but not the operator's command. */
  REFRESH_FEEDS: z.stringbool().default(true),
  ECB_RATES_URL: feedUrlSchema.default(
    'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml'
  ),
  /** The `year` and `month` query parameters are added to each request. */
  INFOREURO_RATES_URL: feedUrlSchema.default(
    'https://ec.europa.eu/budg/inforeuro/api/public/monthly-rates'
  ),
  OIL_BULLETIN_URL: feedUrlSchema.default(
    'https://energy.ec.europa.eu/document/download/264c2d0f-f161-4ea3-a777-78faae59bea0_en'
  ),
  /** The GOV.UK content item that lists the current CSV file. */
  UK_FUEL_URL: feedUrlSchema.default(
    'https://www.gov.uk/api/content/government/statistics/weekly-road-fuel-prices'
  ),
};
