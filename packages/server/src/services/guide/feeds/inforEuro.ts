// Requests and parses InforEuro, the European Commission's monthly rates.

import { BASE_CURRENCY, type CalendarDate, type Rate } from '@wayover/shared';
import { Decimal } from 'decimal.js';
import { z } from 'zod';

export const INFOREURO_SOURCE = 'inforeuro';

const documentSchema = z.array(
  z.object({ isoA3Code: z.string(), value: z.number() })
);

export function buildInforEuroUrl(baseUrl: string, date: CalendarDate): string {
  const url = new URL(baseUrl);
  url.searchParams.set('year', date.slice(0, 4));
  url.searchParams.set('month', String(Number(date.slice(5, 7))));
  return url.href;
}

/** The file has no date, so rates are dated the first of `date`'s month. */
export function parseInforEuroRates(file: Buffer, date: CalendarDate): Rate[] {
  const entries = documentSchema.parse(JSON.parse(file.toString()));
  return entries.map(({ isoA3Code, value }) => ({
    base: BASE_CURRENCY,
    quote: isoA3Code,
    rate: new Decimal(value).toFixed(),
    date: `${date.slice(0, 7)}-01`,
    source: INFOREURO_SOURCE,
  }));
}
