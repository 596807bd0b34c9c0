// The four public feeds: how each is downloaded, and how often.

import {
  countDaysBetween,
  getDateInZone,
  hasFixedRate,
  HOUR_MS,
  isSupportedCurrency,
  type FuelPrice,
  type Rate,
} from '@wayover/shared';

import type { ServiceContext } from '../../../context';
import { listRates } from '../../../db/guide';
import {
  fuelPriceTable,
  rateTable,
  type Figure,
  type FigureTable,
} from '../figureTables';
import { ECB_SOURCE, parseEcbRates } from './ecb';
import {
  buildInforEuroUrl,
  INFOREURO_SOURCE,
  parseInforEuroRates,
} from './inforEuro';
import { OIL_BULLETIN_SOURCE, parseOilBulletin } from './oilBulletin';
import { findUkFuelCsvUrl, parseUkFuelPrices, UK_FUEL_SOURCE } from './ukFuel';

/** After this long without an ECB rate, a currency falls back to InforEuro. */
const MAX_ECB_RATE_AGE_DAYS = 14;

export interface Feed<T extends Figure = Figure> {
  name: string;
  table: FigureTable<T>;
  /** The time from a successful refresh until the next is due. */
  intervalMs: number;
  downloadFigures(context: ServiceContext): Promise<T[]>;
}

function isRefreshableRate({ quote }: Rate): boolean {
  return isSupportedCurrency(quote) && !hasFixedRate(quote);
}

const ecbFeed: Feed<Rate> = {
  name: ECB_SOURCE,
  table: rateTable,
  intervalMs: 3 * HOUR_MS,
  async downloadFigures({ feedClient, settings }) {
    const file = await feedClient.downloadFile(settings.ECB_RATES_URL);
    return parseEcbRates(file).filter(isRefreshableRate);
  },
};

const inforEuroFeed: Feed<Rate> = {
  name: INFOREURO_SOURCE,
  table: rateTable,
  intervalMs: 24 * HOUR_MS,
  async downloadFigures({ feedClient, settings, clock, db }) {
    const today = getDateInZone(clock.now(), 'UTC');
    const file = await feedClient.downloadFile(
      buildInforEuroUrl(settings.INFOREURO_RATES_URL, today)
    );
    const ecbCurrencies = (await listRates(db))
      .filter(({ source }) => source === ECB_SOURCE)
      .filter(
        ({ date }) => countDaysBetween(date, today) <= MAX_ECB_RATE_AGE_DAYS
      )
      .map(({ quote }) => quote);
    return parseInforEuroRates(file, today)
      .filter(isRefreshableRate)
      .filter(({ quote }) => !ecbCurrencies.includes(quote));
  },
};

const oilBulletinFeed: Feed<FuelPrice> = {
  name: OIL_BULLETIN_SOURCE,
  table: fuelPriceTable,
  intervalMs: 24 * HOUR_MS,
  async downloadFigures({ feedClient, settings }) {
    const file = await feedClient.downloadFile(settings.OIL_BULLETIN_URL);
    return parseOilBulletin(file);
  },
};

const ukFuelFeed: Feed<FuelPrice> = {
  name: UK_FUEL_SOURCE,
  table: fuelPriceTable,
  intervalMs: 24 * HOUR_MS,
  async downloadFigures({ feedClient, settings }) {
    const contentItem = await feedClient.downloadFile(settings.UK_FUEL_URL);
    const file = await feedClient.downloadFile(findUkFuelCsvUrl(contentItem));
    return parseUkFuelPrices(file);
  },
};

/** In refresh order: InforEuro supplies only what the ECB did not. */
export const feeds: Feed[] = [
  ecbFeed,
  inforEuroFeed,
  oilBulletinFeed,
  ukFuelFeed,
];
