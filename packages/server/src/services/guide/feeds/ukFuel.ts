// Finds and parses the United Kingdom's CSV of weekly prices in pence per litre.

import { type CalendarDate, type Fuel, type FuelPrice } from '@wayover/shared';
import { parse } from 'csv-parse/sync';
import { Decimal } from 'decimal.js';
import { z } from 'zod';

import { parseDateCell } from '../../support/csvDates';

export const UK_FUEL_SOURCE = 'uk-desnz';

type CsvRecord = Record<string, string>;

const DATE_HEADER_PATTERN = /^Date/i;
const PRICE_HEADER_PATTERNS: [Fuel, RegExp][] = [
  ['petrol', /^ULSP.*Pump price in pence\/litre/i],
  ['diesel', /^ULSD.*Pump price in pence\/litre/i],
];

const attachmentSchema = z
  .object({ content_type: z.string(), title: z.string(), url: z.string() })
  .partial();
const contentItemSchema = z.object({
  details: z.object({ attachments: z.array(attachmentSchema) }),
});

/** The CSV's URL changes weekly; the GOV.UK content item lists the current one. */
export function findUkFuelCsvUrl(contentItem: Buffer): string {
  const { details } = contentItemSchema.parse(
    JSON.parse(contentItem.toString())
  );
  const attachment = details.attachments.find(
    ({ content_type, title }) =>
      content_type === 'text/csv' && title?.includes('2018')
  );
  if (!attachment?.url)
    throw new Error('No text/csv attachment has "2018" in its title');
  return attachment.url;
}

function getCell(record: CsvRecord, headerPattern: RegExp): string {
  const entry = Object.entries(record).find(([header]) =>
    headerPattern.test(header)
  );
  if (!entry) throw new Error(`No column header matches ${headerPattern}`);
  return entry[1];
}

function getRecordDate(record: CsvRecord): CalendarDate {
  return parseDateCell('Date', getCell(record, DATE_HEADER_PATTERN), 'dmy');
}

/** Returns the prices of the latest week. */
export function parseUkFuelPrices(file: Buffer): FuelPrice[] {
  const records = parse<CsvRecord>(file, {
    bom: true,
    columns: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  const latestRecord = records
    .sort((a, b) => getRecordDate(a).localeCompare(getRecordDate(b)))
    .at(-1);
  if (!latestRecord) return [];

  return PRICE_HEADER_PATTERNS.map(([fuel, pattern]) => ({
    iso2: 'GB',
    fuel,
    price: new Decimal(getCell(latestRecord, pattern)).div(100).toNumber(),
    currency: 'GBP',
    unit: 'litre',
    date: getRecordDate(latestRecord),
    kind: 'weekly-average',
    source: UK_FUEL_SOURCE,
  }));
}
