// Contracts for the road guide and the exchange rates.

import { z } from 'zod';

import { countryFactsSchema } from './countryFacts';
import { defineEndpoint } from './endpoint';
import {
  calendarDateSchema,
  countryCodeSchema,
  currencyCodeSchema,
} from './primitives';

export * from './countryFacts';

export const FUELS = ['petrol', 'diesel', 'lpg', 'cng'] as const;

export const dataSourceSchema = z.object({
  title: z.string(),
  url: z.string().optional(),
  licence: z.string().optional(),
  /** The attribution that the licence asks for. */
  credit: z.string().optional(),
});

/** A pump price with all taxes. */
export const fuelPriceSchema = z.object({
  iso2: countryCodeSchema,
  fuel: z.enum(FUELS),
  price: z.number().positive(),
  currency: currencyCodeSchema,
  unit: z.enum(['litre', 'kg']),
  date: calendarDateSchema,
  kind: z.enum([
    'weekly-average',
    'monthly-average',
    'station-average',
    'legal-maximum',
  ]),
  source: z.string(),
});

export const rateSchema = z.object({
  base: currencyCodeSchema,
  quote: currencyCodeSchema,
  /** Units of `quote` for one of `base`, as a decimal string. */
  rate: z.string().regex(/^\d+(\.\d+)?$/),
  date: calendarDateSchema,
  source: z.string(),
});

const { vignette, customs } = countryFactsSchema.shape;

const countryInfoSchema = countryFactsSchema.extend({
  fuel: z.object({
    petrol: z.number().optional(),
    diesel: z.number().optional(),
    lpg: z.number().optional(),
    cng: z.number().optional(),
    /** The currency of the four figures above. */
    currency: currencyCodeSchema,
    prices: z.array(fuelPriceSchema),
  }),
  vignette: vignette.extend({
    /** The price of the cheapest product, or null without a vignette. */
    price: z.number().nullable(),
    currency: currencyCodeSchema,
  }),
  customs: customs.extend({
    /** Approximate where the law names another currency; null without a rate. */
    cashDeclareEur: z.number().nullable(),
    /** `allowanceGroups` and `notes` as one text. */
    allowances: z.string(),
  }),
  /** The date of the newest price or section. */
  updatedAt: calendarDateSchema,
});

const guideSchema = z.object({
  countries: z.array(countryInfoSchema),
  sources: z.record(z.string(), dataSourceSchema),
});

export type Fuel = (typeof FUELS)[number];
export type DataSource = z.infer<typeof dataSourceSchema>;
export type FuelPrice = z.infer<typeof fuelPriceSchema>;
export type Rate = z.infer<typeof rateSchema>;
export type CountryInfo = z.infer<typeof countryInfoSchema>;
export type Guide = z.infer<typeof guideSchema>;

export const guideEndpoints = {
  listCountries: defineEndpoint({
    method: 'get',
    path: '/v1/countries',
    summary: 'Read the road guide of every country, with its sources.',
    access: 'public',
    response: guideSchema,
  }),
  listRates: defineEndpoint({
    method: 'get',
    path: '/v1/rates',
    summary: 'Read the latest known rate of each currency against the euro.',
    access: 'public',
    response: z.object({ rates: z.array(rateSchema) }),
  }),
};
