// The contract of the crossing catalogue.

import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import {
  countryCodeSchema,
  crossingIdSchema,
  vehicleSchema,
} from './primitives';

export const CROSSING_STATUSES = ['open', 'closed', 'unknown'] as const;

const timeOfDaySchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

/** Daily `HH:mm` times in the crossing's zone. They may span midnight. */
export const listedHoursSchema = z.object({
  opensAt: timeOfDaySchema,
  closesAt: timeOfDaySchema,
});

const crossingSchema = z.object({
  id: crossingIdSchema,
  /** Side A, an en dash, side B. */
  name: z.string(),
  altNames: z.array(z.string()),
  /** The Schengen side, where only one side is in Schengen. */
  countryA: countryCodeSchema,
  countryB: countryCodeSchema,
  lat: z.number(),
  lng: z.number(),
  vehicleTypes: z.array(vehicleSchema),
  /** The IANA zone of side A. */
  timeZone: z.string(),
  kind: z.enum(['external', 'internal', 'non-schengen']),
  schengenInternal: z.boolean(),
  status: z.enum(CROSSING_STATUSES),
  /** Null means unknown, not always open. */
  hours: listedHoursSchema.nullable(),
  /** Vehicles per lane per minute, where an operator has set a value. */
  throughput: z.partialRecord(vehicleSchema, z.number()),
});

export const crossingListSchema = z.object({
  crossings: z.array(crossingSchema),
});

export type Crossing = z.infer<typeof crossingSchema>;
export type CrossingList = z.infer<typeof crossingListSchema>;
export type CrossingStatus = Crossing['status'];
export type ListedHours = z.infer<typeof listedHoursSchema>;

export const crossingEndpoints = {
  listCrossings: defineEndpoint({
    method: 'get',
    path: '/v1/crossings',
    summary: "List every crossing, with the operator's corrections applied.",
    access: 'public',
    response: crossingListSchema,
  }),
};
