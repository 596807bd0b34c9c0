// The two kinds of wait input, reports and readings, as the API serves them.
// Neither carries its author.

import { z } from 'zod';

import { instantSchema, seriesSchema, uuidSchema } from './primitives';

/** Only `active` inputs count in estimates and trends. */
const waitInputStatusSchema = z.enum([
  'active',
  'flagged',
  'hidden',
  'withdrawn',
]);

const waitInputBaseSchema = seriesSchema.extend({
  id: uuidSchema,
  /** The time that the estimate uses: as stated, or the receipt if earlier. */
  effectiveAt: instantSchema,
  /** The publisher of an imported input. Null for a driver's. */
  source: z.string().nullable(),
  status: waitInputStatusSchema,
});

export const waitReportSchema = waitInputBaseSchema.extend({
  joinedAt: instantSchema,
  crossedAt: instantSchema,
  minutes: z.int(),
});

export const queueReadingSchema = waitInputBaseSchema.extend({
  observedAt: instantSchema,
  carsQueueing: z.int(),
  lanesOpen: z.int(),
  derivedMinutes: z.int(),
  /** The vehicles per lane per minute that gave `derivedMinutes`. */
  throughput: z.number(),
});

// Only the author sees `createdAt`: equal receipt times would link the inputs
// that one phone sent from its offline queue.
export const ownReportSchema = waitReportSchema.extend({
  createdAt: instantSchema,
});
export const ownReadingSchema = queueReadingSchema.extend({
  createdAt: instantSchema,
});

export type WaitInputKind = 'report' | 'reading';
export type WaitInputStatus = z.infer<typeof waitInputStatusSchema>;
export type WaitReport = z.infer<typeof waitReportSchema>;
export type QueueReading = z.infer<typeof queueReadingSchema>;
export type OwnReport = z.infer<typeof ownReportSchema>;
export type OwnReading = z.infer<typeof ownReadingSchema>;
