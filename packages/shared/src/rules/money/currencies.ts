// The currencies that the app offers: those of the guide's countries, two that
// the euro replaced, and the home currencies of visitors.

import { currencies } from '../../messages/en/currencies';

export type SupportedCurrency = keyof typeof currencies;

/** Every rate is quoted against this currency. */
export const BASE_CURRENCY = 'EUR';

export const SUPPORTED_CURRENCIES = Object.keys(
  currencies
) as SupportedCurrency[];

const WITHDRAWN_CURRENCIES = ['BGN', 'HRK'];

export function isSupportedCurrency(code: string): code is SupportedCurrency {
  return SUPPORTED_CURRENCIES.includes(code as SupportedCurrency);
}

/** A withdrawn currency keeps the rate fixed by law, whatever a feed says. */
export function isWithdrawnCurrency(code: string): boolean {
  return WITHDRAWN_CURRENCIES.includes(code);
}

export function hasFixedRate(code: string): boolean {
  return code === BASE_CURRENCY || isWithdrawnCurrency(code);
}
