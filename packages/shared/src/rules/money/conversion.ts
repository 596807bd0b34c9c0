// Converts between currencies through the euro, in decimal arithmetic.

import { Decimal } from 'decimal.js';

import type { Rate } from '../../contracts/guide';
import type { CalendarDate } from '../../contracts/primitives';
import { hasFixedRate } from './currencies';

// 60 digits hold amount × rate exactly, so the only inexact step is a division
// whose error is far below the displayed decimals.
const PreciseDecimal = Decimal.clone({ precision: 60 });

const MIN_WHOLE_PRICE_RATE = 80;

export interface ExchangeRate {
  /** Units of the target currency for one unit of the source currency. */
  rate: Decimal;
  /** The older date of the two rates, or null when both are fixed. */
  date: CalendarDate | null;
  sources: string[];
}

export function findRate(rates: Rate[], currency: string): Rate | undefined {
  return rates.find(rate => rate.quote === currency);
}

/** Returns the unrounded amount in `to`, or null if either rate is unknown. */
export function convertAmount(
  amount: Decimal.Value,
  from: string,
  to: string,
  rates: Rate[]
): Decimal | null {
  if (from === to) return new PreciseDecimal(amount);
  const fromRate = findRate(rates, from);
  const toRate = findRate(rates, to);
  if (!fromRate || !toRate) return null;
  return new PreciseDecimal(amount).times(toRate.rate).div(fromRate.rate);
}

export function getExchangeRate(
  from: string,
  to: string,
  rates: Rate[]
): ExchangeRate | null {
  const rate = convertAmount(1, from, to, rates);
  if (!rate) return null;
  if (from === to) return { rate, date: null, sources: [] };

  const floatingRates = rates.filter(
    ({ quote }) => (quote === from || quote === to) && !hasFixedRate(quote)
  );
  return {
    rate,
    date: floatingRates.map(({ date }) => date).sort()[0] ?? null,
    sources: [...new Set(floatingRates.map(({ source }) => source))],
  };
}

/** Rounds half up, to a plain decimal string such as "195.58". */
export function roundAmount(amount: Decimal.Value, decimalPlaces = 2): string {
  return new Decimal(amount).toFixed(decimalPlaces, Decimal.ROUND_HALF_UP);
}

/** Prices in a currency with a small unit, such as HUF, are whole numbers. */
export function getPriceDecimalPlaces(currency: string, rates: Rate[]): number {
  const unitsPerEuro = Number(findRate(rates, currency)?.rate ?? 1);
  return unitsPerEuro >= MIN_WHOLE_PRICE_RATE ? 0 : 2;
}
