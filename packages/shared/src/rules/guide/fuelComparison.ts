// Compares a country's fuel price with those of its neighbours.

import { Decimal } from 'decimal.js';

import type { CountryInfo, Fuel, FuelPrice, Rate } from '../../contracts/guide';
import { convertAmount, getPriceDecimalPlaces, roundAmount } from '../money';

export interface ConvertedFuelPrice {
  original: FuelPrice;
  /** Rounded as displayed, so that differences match the figures on screen. */
  amount: Decimal;
}

export interface NeighbourFuelPrice {
  country: CountryInfo;
  price: ConvertedFuelPrice | null;
  /** Negative where the neighbour is cheaper; null if either price is missing. */
  priceDifference: Decimal | null;
}

export function findFuelPrice(
  country: CountryInfo,
  fuel: Fuel
): FuelPrice | undefined {
  return country.fuel.prices.find(price => price.fuel === fuel);
}

/** Returns null without a price, or without a rate to convert it. */
export function getFuelPrice(
  country: CountryInfo,
  fuel: Fuel,
  currency: string,
  rates: Rate[]
): ConvertedFuelPrice | null {
  const original = findFuelPrice(country, fuel);
  if (!original) return null;
  const amount = convertAmount(
    original.price,
    original.currency,
    currency,
    rates
  );
  if (!amount) return null;
  const decimalPlaces = getPriceDecimalPlaces(currency, rates);
  return { original, amount: new Decimal(roundAmount(amount, decimalPlaces)) };
}

/** Returns the neighbours cheapest first, and those without a price last. */
export function compareNeighbourFuelPrices(
  country: CountryInfo,
  fuel: Fuel,
  currency: string,
  { countries, rates }: { countries: CountryInfo[]; rates: Rate[] }
): NeighbourFuelPrice[] {
  const ownPrice = getFuelPrice(country, fuel, currency, rates);
  const getSortKey = ({ price }: NeighbourFuelPrice): number =>
    price?.amount.toNumber() ?? Number.MAX_SAFE_INTEGER;

  return countries
    .filter(({ iso2 }) => country.neighbours.includes(iso2))
    .map(neighbour => {
      const price = getFuelPrice(neighbour, fuel, currency, rates);
      const priceDifference =
        price && ownPrice && price.amount.minus(ownPrice.amount);
      return { country: neighbour, price, priceDifference };
    })
    .sort((a, b) => getSortKey(a) - getSortKey(b));
}
