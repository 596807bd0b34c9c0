// Queries on country facts, fuel prices, rates and feed statuses.

import type {
  CalendarDate,
  CountryFacts,
  FuelPrice,
  Rate,
} from '@wayover/shared';

import type { Database } from './connection';

export type FigureOrigin = 'release' | 'feed' | 'operator';
export type Stored<Figure> = Figure & { origin: FigureOrigin };
export type FactSection = 'general' | 'vignette' | 'rules' | 'customs';

/** An operator's value for one field. It overrides the shipped value. */
export interface CountryCorrection {
  iso2: string;
  section: FactSection;
  field: string;
  value: unknown;
  source: string;
  date: CalendarDate;
}

export interface FeedStatus {
  feed: string;
  attemptedAt: Date;
  succeededAt: Date | null;
  error: string | null;
}

export function listCountryFacts(db: Database): Promise<CountryFacts[]> {
  return db('countries').orderBy('iso2').pluck('facts');
}

/** Skips a country whose stored facts were compiled after `compiledOn`. */
export async function upsertCountryFacts(
  db: Database,
  countries: CountryFacts[],
  compiledOn: CalendarDate
): Promise<void> {
  const rows = countries.map(facts => ({
    iso2: facts.iso2,
    facts: JSON.stringify(facts),
    compiled_on: compiledOn,
  }));
  await db('countries')
    .insert(rows)
    .onConflict('iso2')
    .merge()
    .where('countries.compiled_on', '<=', compiledOn);
}

export function listCountryCorrections(
  db: Database
): Promise<CountryCorrection[]> {
  return db('country_corrections').orderBy(['iso2', 'section', 'field']);
}

export async function upsertCountryCorrections(
  db: Database,
  corrections: CountryCorrection[]
): Promise<void> {
  const rows = corrections.map(correction => ({
    ...correction,
    value: JSON.stringify(correction.value),
  }));
  await db('country_corrections')
    .insert(rows)
    .onConflict(['iso2', 'section', 'field'])
    .merge();
}

/** Returns the number of deleted corrections. */
export function deleteCountryCorrections(
  db: Database,
  iso2: string
): Promise<number> {
  return db('country_corrections').where({ iso2 }).delete();
}

export async function listFuelPrices(
  db: Database
): Promise<Stored<FuelPrice>[]> {
  const rows = await db('fuel_prices').orderBy(['iso2', 'fuel']);
  return rows.map(row => ({ ...row, price: Number(row.price) }));
}

export async function upsertFuelPrices(
  db: Database,
  prices: Stored<FuelPrice>[]
): Promise<void> {
  await db('fuel_prices').insert(prices).onConflict(['iso2', 'fuel']).merge();
}

export function listRates(db: Database): Promise<Stored<Rate>[]> {
  return db('rates').orderBy('quote');
}

export async function upsertRates(
  db: Database,
  rates: Stored<Rate>[]
): Promise<void> {
  await db('rates').insert(rates).onConflict('quote').merge();
}

export function listFeedStatuses(db: Database): Promise<FeedStatus[]> {
  return db('feed_statuses').select(
    'feed',
    'attempted_at as attemptedAt',
    'succeeded_at as succeededAt',
    'error'
  );
}

/** A null `succeededAt` keeps the time of the previous success. */
export async function upsertFeedStatus(
  db: Database,
  { feed, attemptedAt, succeededAt, error }: FeedStatus
): Promise<void> {
  await db('feed_statuses')
    .insert({
      feed,
      attempted_at: attemptedAt,
      error,
      ...(succeededAt && { succeeded_at: succeededAt }),
    })
    .onConflict('feed')
    .merge();
}
