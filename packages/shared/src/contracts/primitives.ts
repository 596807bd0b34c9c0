// Field schemas that several contracts use. Each accepts only values that
// PostgreSQL can store unchanged.

import { z } from 'zod';

import { errors } from '../messages/en/errors';

const SUPPORTED_YEAR_PATTERN = /^(19[7-9]\d|20\d\d)-/;
// With the `u` flag, \p{Cs} matches only unpaired surrogates.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Cs}]/u;

export const DIRECTIONS = ['AtoB', 'BtoA'] as const;
export const VEHICLES = ['car', 'truck', 'bus'] as const;

export const uuidSchema = z.guid().toLowerCase();
/** ISO 8601 lets a time omit its seconds, which zod requires. */
export const instantSchema = z
  .string()
  .overwrite(text => text.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00'))
  .check(z.iso.datetime({ offset: true }))
  .regex(SUPPORTED_YEAR_PATTERN);
export const calendarDateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN);
export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);
export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);
export const crossingIdSchema = z.string().regex(/^[a-z0-9-]{1,80}$/);
export const directionSchema = z.enum(DIRECTIONS);
export const vehicleSchema = z.enum(VEHICLES);
export const timeZoneSchema = z.string().max(64).refine(isKnownTimeZone);

/** One crossing, direction and vehicle: the unit of estimates and trends. */
export const seriesSchema = z.object({
  crossingId: crossingIdSchema,
  direction: directionSchema,
  vehicle: vehicleSchema,
});

export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    details: z.unknown().optional(),
  }),
});

/** A `YYYY-MM-DD` date, which never passes through a time zone. */
export type CalendarDate = string;
export type Direction = z.infer<typeof directionSchema>;
export type Vehicle = z.infer<typeof vehicleSchema>;
export type Series = z.infer<typeof seriesSchema>;
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** Counts code points, so that an emoji or a rare script is not counted twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Builds the schema of free text of at most `maxLength` code points. */
export function createTextSchema(
  maxLength: number,
  tooLongMessage: string
): z.ZodString {
  return z
    .string()
    .refine(text => countCharacters(text) <= maxLength, tooLongMessage)
    .refine(
      text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      errors.unsupportedCharacter
    )
    .meta({ maxLength });
}

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
