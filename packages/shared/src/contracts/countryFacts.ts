// The facts of one country, as data/countries.json holds them. They apply to
// private cars without a trailer.

import { z } from 'zod';

import {
  calendarDateSchema,
  countryCodeSchema,
  createTextSchema,
  currencyCodeSchema,
} from './primitives';

const MAX_FACT_LENGTH = 600;

const factTextSchema = createTextSchema(
  MAX_FACT_LENGTH,
  `Must have at most ${MAX_FACT_LENGTH} characters`
)
  .trim()
  .min(1);
const speedLimitSchema = z.int().min(10).max(200);
const promilleSchema = z.number().min(0).max(1);
const phoneNumberSchema = z.string().regex(/^\d{2,6}$/);

const provenanceSchema = z.object({
  /** Keys of the source table, or the name that an operator gave an import. */
  source: z.array(z.string()),
  /** The fields of this section that no source confirms. */
  modelLabelled: z.array(z.string()),
  /** The date of the section's newest source. */
  asOf: calendarDateSchema,
});

export const generalFactsSchema = z.object({
  name: factTextSchema,
  otherNames: z.array(factTextSchema),
  /** Countries reached by road, bridge or tunnel. */
  neighbours: z.array(countryCodeSchema),
  currency: currencyCodeSchema,
  drivesOn: z.enum(['left', 'right']),
  eu: z.boolean(),
  /** The first day that counts towards 90/180, or null outside Schengen. */
  schengenSince: calendarDateSchema.nullable(),
  schengenNote: factTextSchema.nullable(),
});

const vignetteProductSchema = z.strictObject({
  validity: factTextSchema,
  /** Orders the products. It does not give their expiry. */
  days: z.int().positive(),
  price: z.number().positive(),
  currency: currencyCodeSchema,
  /** The emission class, where the price depends on one. */
  variant: factTextSchema.optional(),
});

export const vignetteFactsSchema = z.object({
  required: z.boolean(),
  vehicleClasses: factTextSchema.nullable(),
  products: z.array(vignetteProductSchema),
  priceYear: z.int().min(2000).max(2099).nullable(),
  priceNote: factTextSchema.nullable(),
  whereToBuy: z
    .string()
    .regex(/^https:\/\/[^\s/]+\S*$/, 'Must be an https:// URL')
    .nullable(),
  tolls: factTextSchema,
});

export const ruleFactsSchema = z.object({
  urbanKmh: speedLimitSchema,
  ruralKmh: speedLimitSchema,
  /** Null unless `motorways` is `limited`. */
  motorwayKmh: speedLimitSchema.nullable(),
  motorways: z.enum(['limited', 'no-general-limit', 'none']),
  signsIn: z.enum(['km/h', 'mph']),
  speedNote: factTextSchema.nullable(),
  alcoholPromille: promilleSchema,
  noviceAlcoholPromille: promilleSchema,
  alcoholNote: factTextSchema.nullable(),
  equipment: z.array(factTextSchema),
  /** The headline of `winterTyres`. */
  winterTyreDuty: z.enum([
    'seasonal',
    'in-snow',
    'some-roads',
    'carry-chains',
    'optional',
  ]),
  winterTyres: factTextSchema,
  daytimeLights: factTextSchema,
  /** The main number comes first. */
  emergency: z.array(phoneNumberSchema).min(1),
  emergencyLabels: z.record(
    phoneNumberSchema,
    z.enum([
      'general',
      'police',
      'police outside towns',
      'ambulance',
      'ambulance and fire',
      'fire',
    ])
  ),
});

const allowanceSchema = z.strictObject({
  kind: z.enum([
    'tobacco',
    'spirits',
    'wine',
    'beer',
    'wine-and-beer',
    'alcohol',
    'meat',
    'fuel',
    'perfume',
    'goods',
  ]),
  limit: factTextSchema,
  detail: factTextSchema.nullable(),
});

export const customsFactsSchema = z.object({
  /** In the currency that the law names. */
  cashDeclare: z.strictObject({
    amount: z.number().positive(),
    currency: currencyCodeSchema,
    rule: z.enum(['at-or-above', 'above', 'on-request']),
    note: factTextSchema,
  }),
  allowanceGroups: z.array(
    z.strictObject({ title: factTextSchema, items: z.array(allowanceSchema) })
  ),
  notes: z.array(factTextSchema),
});

export const countryFactsSchema = generalFactsSchema.extend({
  iso2: countryCodeSchema,
  ...provenanceSchema.shape,
  vignette: vignetteFactsSchema.extend(provenanceSchema.shape),
  rules: ruleFactsSchema.extend(provenanceSchema.shape),
  customs: customsFactsSchema.extend(provenanceSchema.shape),
});

export type Provenance = z.infer<typeof provenanceSchema>;
export type VignetteProduct = z.infer<typeof vignetteProductSchema>;
export type Allowance = z.infer<typeof allowanceSchema>;
export type CountryFacts = z.infer<typeof countryFactsSchema>;
