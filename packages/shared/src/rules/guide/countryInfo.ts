// Joins a country's facts with fuel prices and rates.

import {
  FUELS,
  type CountryFacts,
  type CountryInfo,
  type FuelPrice,
  type Rate,
  type VignetteProduct,
} from '../../contracts/guide';
import { BASE_CURRENCY, convertAmount, roundAmount } from '../money';

const FUEL_PRICE_DECIMAL_PLACES = 4;

export function findCheapestProduct(
  products: VignetteProduct[]
): VignetteProduct | undefined {
  return [...products].sort((a, b) => a.price - b.price)[0];
}

function summariseFuel(
  facts: CountryFacts,
  fuelPrices: FuelPrice[],
  rates: Rate[]
): CountryInfo['fuel'] {
  const prices = FUELS.flatMap(fuel =>
    fuelPrices.filter(price => price.iso2 === facts.iso2 && price.fuel === fuel)
  );
  const currency = prices[0]?.currency ?? facts.currency;
  const summary: CountryInfo['fuel'] = { currency, prices };
  for (const price of prices) {
    const amount = convertAmount(price.price, price.currency, currency, rates);
    if (amount) {
      summary[price.fuel] = Number(
        roundAmount(amount, FUEL_PRICE_DECIMAL_PLACES)
      );
    }
  }
  return summary;
}

function describeAllowances(customs: CountryFacts['customs']): string {
  const groupSentences = customs.allowanceGroups.map(({ title, items }) => {
    const itemTexts = items.map(({ kind, limit, detail }) =>
      detail ? `${kind} ${limit} (${detail})` : `${kind} ${limit}`
    );
    return `${title}: ${itemTexts.join('; ')}.`;
  });
  return [...groupSentences, ...customs.notes].join(' ');
}

/** `fuelPrices` may include the prices of other countries. */
export function buildCountryInfo(
  facts: CountryFacts,
  fuelPrices: FuelPrice[],
  rates: Rate[]
): CountryInfo {
  const { vignette, rules, customs } = facts;
  const fuel = summariseFuel(facts, fuelPrices, rates);
  const cheapestProduct = findCheapestProduct(vignette.products);
  const { amount, currency } = customs.cashDeclare;
  const cashInEuros = convertAmount(amount, currency, BASE_CURRENCY, rates);
  const dates = [
    ...[vignette, rules, customs].map(section => section.asOf),
    ...fuel.prices.map(price => price.date),
  ];

  return {
    ...facts,
    fuel,
    vignette: {
      ...vignette,
      price: cheapestProduct?.price ?? null,
      currency: cheapestProduct?.currency ?? facts.currency,
    },
    customs: {
      ...customs,
      cashDeclareEur: cashInEuros && Number(roundAmount(cashInEuros, 0)),
      allowances: describeAllowances(customs),
    },
    updatedAt: dates.reduce((a, b) => (a > b ? a : b), facts.asOf),
  };
}
