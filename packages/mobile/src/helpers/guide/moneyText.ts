// Text for amounts, currencies and exchange rates. Decimals are formatted from
// strings, because Intl.NumberFormat on Hermes takes only binary floats.

import {
  getPriceDecimalPlaces,
  convertAmount,
  isSupportedCurrency,
  roundAmount,
  type DecimalSeparator,
  type ExchangeRate,
  type Rate,
} from '@wayover/shared';
import { Decimal } from 'decimal.js';

import { translate } from '../../i18n';
import { formatFactDate } from './factText';

const RATE_SIGNIFICANT_DIGITS = 6;
const CURRENCY_SYMBOLS: Record<string, string> = { EUR: '€', GBP: '£' };

export interface CurrencyPair {
  from: string;
  to: string;
}

export function getDecimalSeparator(locale: string): DecimalSeparator {
  return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}

export function getCurrencyName(currency: string): string {
  return isSupportedCurrency(currency)
    ? translate(`currencies.${currency}`)
    : currency;
}

/** An ISO 4217 code starts with the code of its issuer, such as "EU" or "HU". */
export function getCurrencyFlagCode(currency: string): string {
  return currency.slice(0, 2);
}

/** Returns "19,625.00". */
export function formatDecimal(value: Decimal.Value, decimalPlaces = 2): string {
  return roundAmount(value, decimalPlaces).replace(/^\d+/, integer =>
    integer.replace(/\B(?=(\d{3})+$)/g, ',')
  );
}

/** Keeps every decimal of `value`, and pads to two. */
export function formatExactDecimal(value: Decimal.Value): string {
  return formatDecimal(value, Math.max(2, new Decimal(value).decimalPlaces()));
}

/** Returns "€1.52" or "598 HUF". By default a whole amount has no decimals. */
export function formatMoney(
  amount: Decimal.Value,
  currency: string,
  decimalPlaces = new Decimal(amount).isInteger() ? 0 : 2
): string {
  const digits = formatDecimal(amount, decimalPlaces);
  const symbol = CURRENCY_SYMBOLS[currency];
  return symbol ? `${symbol}${digits}` : `${digits} ${currency}`;
}

/** Splits the result of `formatMoney`, so that a code can be set in smaller type. */
export function splitMoneyText(text: string): { value: string; code?: string } {
  const [value = text, code] = text.split(' ');
  return { value, code };
}

/** Formats `amount` with the decimals that are usual for prices in `currency`. */
export function formatPrice(
  amount: Decimal.Value,
  currency: string,
  rates: Rate[]
): string {
  return formatMoney(amount, currency, getPriceDecimalPlaces(currency, rates));
}

/** Returns null when both currencies are equal or a rate is missing. */
export function formatConvertedPrice(
  amount: number,
  { from, to }: CurrencyPair,
  rates: Rate[]
): string | null {
  const converted = convertAmount(amount, from, to, rates);
  return converted && from !== to ? formatPrice(converted, to, rates) : null;
}

/** Returns "1 EUR = 1.95583 BGN". */
export function formatExchangeRate(
  pair: CurrencyPair,
  { rate }: ExchangeRate
): string {
  return translate('guide.converter.equation', {
    ...pair,
    amount: '1',
    result: formatExactDecimal(
      rate.toSignificantDigits(RATE_SIGNIFICANT_DIGITS)
    ),
  });
}

export function formatRateDate({ date }: ExchangeRate): string {
  return date
    ? translate('guide.converter.rateDate', {
        date: formatFactDate(date),
      })
    : translate('guide.converter.fixedRate');
}
