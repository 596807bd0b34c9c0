// Parses the EU Weekly Oil Bulletin: a sheet of prices in euros per 1000 litres,
// with headers in row 1, the date and units in row 2, and then one row a state.

import {
  BASE_CURRENCY,
  findCountryCode,
  getDateInZone,
  roundAmount,
  type Fuel,
  type FuelPrice,
} from '@wayover/shared';
import { Decimal } from 'decimal.js';
import { readSheet } from 'read-excel-file/node';

export const OIL_BULLETIN_SOURCE = 'eu-oil-bulletin';

const EXPECTED_UNIT = '1000 l';
const HEADER_PATTERNS: [Fuel, RegExp][] = [
  ['petrol', /Euro-super 95/i],
  ['diesel', /Automotive gas oil/i],
  ['lpg', /LPG/],
];

function findFuelColumns(
  headers: unknown[],
  units: unknown[]
): { fuel: Fuel; index: number }[] {
  return HEADER_PATTERNS.map(([fuel, pattern]) => {
    const index = headers.findIndex(header => pattern.test(String(header)));
    if (index === -1) throw new Error(`No column header matches ${pattern}`);
    if (units[index] !== EXPECTED_UNIT) {
      throw new Error(
        `The unit of ${fuel} is "${units[index]}", expected "${EXPECTED_UNIT}"`
      );
    }
    return { fuel, index };
  });
}

export async function parseOilBulletin(file: Buffer): Promise<FuelPrice[]> {
  const sheet: unknown[][] = await readSheet(file);
  const [headers = [], units = [], ...rows] = sheet;
  if (!String(headers[0]).includes(BASE_CURRENCY))
    throw new Error(`Cell A1 is "${headers[0]}", expected "in EUR"`);
  const [bulletinDate] = units;
  if (!(bulletinDate instanceof Date))
    throw new Error(`Cell A2 is "${bulletinDate}", expected a date`);

  const date = getDateInZone(bulletinDate, 'UTC');
  const columns = findFuelColumns(headers, units);
  const prices: FuelPrice[] = [];
  for (const row of rows) {
    // The rows of EU averages name no country.
    const iso2 = findCountryCode(String(row[0]));
    if (!iso2) continue;
    for (const { fuel, index } of columns) {
      const cell = row[index];
      if (typeof cell !== 'number') continue;
      prices.push({
        iso2,
        fuel,
        price: Number(roundAmount(new Decimal(cell).div(1000), 3)),
        currency: BASE_CURRENCY,
        unit: 'litre',
        date,
        kind: 'weekly-average',
        source: OIL_BULLETIN_SOURCE,
      });
    }
  }
  return prices;
}
