// Imports an operator's CSV file of fuel prices or rates, all of it or nothing.

import {
  BASE_CURRENCY,
  findCountryCode,
  fuelPriceSchema,
  FUELS,
  hasFixedRate,
  isSupportedCurrency,
  parseAmount,
  type FuelPrice,
  type Rate,
} from '@wayover/shared';
import { Decimal } from 'decimal.js';

import type { ServiceContext } from '../../context';
import {
  createCellError,
  parseDecimalCell,
  parseKeywordCell,
} from '../support/csvCells';
import {
  inferDateOrder,
  parseDateCell,
  type DateOrder,
} from '../support/csvDates';
import { parseCsvTable, type CsvTable } from '../support/csvTable';
import {
  fuelPriceTable,
  rateTable,
  type Figure,
  type FigureTable,
} from './figureTables';
import { createImportError } from './importError';
import { storeFigures } from './storeFigures';

const FUEL_PRICE_COLUMNS = {
  required: ['country', 'fuel', 'price', 'currency', 'date'],
  optional: ['kind'],
} as const;
const RATE_COLUMNS = { required: ['currency', 'rate', 'date'] } as const;
/** The only supported currencies whose rates can have a thousands separator. */
const CURRENCIES_OVER_1000_PER_EURO = ['ARS', 'IDR', 'KRW'];

export interface FigureImportOptions {
  /** Shown to drivers as the source of each figure. */
  source: string;
  dateOrder?: DateOrder;
  allowJump?: boolean;
}

function parseCountryCell(text: string): string {
  const iso2 = findCountryCode(text);
  if (!iso2)
    throw createCellError('country', text, 'is not a country of the guide');
  return iso2;
}

function parseCurrencyCell(text: string): string {
  const currency = text.toUpperCase();
  if (!isSupportedCurrency(currency))
    throw createCellError('currency', text, 'is not a supported ISO 4217 code');
  return currency;
}

function parseRateCell(text: string, currency: string): string {
  const withPoint = parseAmount(text, '.');
  const withComma = parseAmount(text, ',');
  if (withPoint.status === 'valid' && withComma.status === 'valid') {
    if (withPoint.amount === withComma.amount)
      return new Decimal(withPoint.amount).toFixed();
    if (CURRENCIES_OVER_1000_PER_EURO.includes(currency)) {
      throw createCellError(
        'rate',
        text,
        `is ambiguous: it could be ${withPoint.amount} or ${withComma.amount}; omit thousands separators`
      );
    }
  }
  return new Decimal(parseDecimalCell('rate', text)).toFixed();
}

/** Returns one line of text per saved figure. */
async function storeImportedRows<T extends Figure>(
  context: ServiceContext,
  table: FigureTable<T>,
  { rows, refusals }: CsvTable<T>,
  { allowJump }: FigureImportOptions
): Promise<string[]> {
  if (refusals.length > 0)
    throw createImportError(
      refusals.map(({ line, reason }) => `Line ${line}: ${reason}`)
    );
  if (rows.length === 0) throw createImportError(['The file has no data rows']);

  const { rejections } = await storeFigures(context, table, rows, {
    origin: 'operator',
    allowJump,
  });
  if (rejections.length > 0) throw createImportError(rejections);
  return rows
    .map(
      row => `${table.getKey(row)}: ${table.formatValue(row)} on ${row.date}`
    )
    .sort();
}

export async function importFuelPrices(
  context: ServiceContext,
  text: string,
  options: FigureImportOptions
): Promise<string[]> {
  const { source, dateOrder = inferDateOrder(text) } = options;
  const csvTable = parseCsvTable(
    text,
    FUEL_PRICE_COLUMNS,
    (cells): FuelPrice => {
      const fuel = parseKeywordCell('fuel', cells.fuel, FUELS);
      return {
        iso2: parseCountryCell(cells.country),
        fuel,
        price: parseDecimalCell('price', cells.price),
        currency: parseCurrencyCell(cells.currency),
        unit: fuel === 'cng' ? 'kg' : 'litre',
        date: parseDateCell('date', cells.date, dateOrder),
        kind: parseKeywordCell(
          'kind',
          cells.kind || 'weekly-average',
          fuelPriceSchema.shape.kind.options
        ),
        source,
      };
    }
  );
  return storeImportedRows(context, fuelPriceTable, csvTable, options);
}

export async function importRates(
  context: ServiceContext,
  text: string,
  options: FigureImportOptions
): Promise<string[]> {
  const { source, dateOrder = inferDateOrder(text) } = options;
  const csvTable = parseCsvTable(text, RATE_COLUMNS, (cells): Rate => {
    const quote = parseCurrencyCell(cells.currency);
    if (hasFixedRate(quote))
      throw createCellError('currency', quote, 'has a fixed rate');
    return {
      base: BASE_CURRENCY,
      quote,
      rate: parseRateCell(cells.rate, quote),
      date: parseDateCell('date', cells.date, dateOrder),
      source,
    };
  });
  return storeImportedRows(context, rateTable, csvTable, options);
}
