// Describes the two kinds of dated figure, rates and fuel prices, so that one
// update procedure serves both.

import {
  BASE_CURRENCY,
  convertAmount,
  getFuelPriceKey,
  type FuelPrice,
  type Rate,
} from '@wayover/shared';

import type { Database } from '../../db/connection';
import {
  listFuelPrices,
  listRates,
  upsertFuelPrices,
  upsertRates,
  type Stored,
} from '../../db/guide';

export type Figure = Rate | FuelPrice;

export interface FigureTable<T extends Figure> {
  listFigures(db: Database): Promise<Stored<T>[]>;
  upsertFigures(db: Database, figures: Stored<T>[]): Promise<void>;
  getKey(figure: T): string;
  formatValue(figure: T): string;
  /** Returns the value in a unit common to its key, or null without a rate. */
  getComparableValue(figure: T, rates: Rate[]): number | null;
  /** The inclusive bounds of a plausible comparable value. */
  valueRange: [number, number];
  /** The largest plausible ratio between two figures of the same date. */
  maxChangeFactor: number;
}

export const rateTable: FigureTable<Rate> = {
  listFigures: listRates,
  upsertFigures: upsertRates,
  getKey: ({ quote }) => quote,
  formatValue: ({ rate }) => rate,
  getComparableValue: ({ rate }) => Number(rate),
  valueRange: [0.01, 1_000_000],
  maxChangeFactor: 1.25,
};

export const fuelPriceTable: FigureTable<FuelPrice> = {
  listFigures: listFuelPrices,
  upsertFigures: upsertFuelPrices,
  getKey: getFuelPriceKey,
  formatValue: ({ price, currency }) => `${price} ${currency}`,
  getComparableValue: ({ price, currency }, rates) =>
    convertAmount(price, currency, BASE_CURRENCY, rates)?.toNumber() ?? null,
  valueRange: [0.05, 10],
  maxChangeFactor: 1.5,
};
