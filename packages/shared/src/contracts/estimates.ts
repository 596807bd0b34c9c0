// Contracts for current estimates and the inputs behind one.

import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { crossingIdSchema, instantSchema, seriesSchema } from './primitives';
import { queueReadingSchema, waitReportSchema } from './waitInputs';

export const estimateSchema = seriesSchema.extend({
  minutes: z.int(),
  /** Truncated to the minute. The age shown to drivers is measured from it. */
  newestInputAt: instantSchema,
  computedAt: instantSchema,
  reportCount: z.int(),
  readingCount: z.int(),
  /** The weighted 10th and 90th percentiles. Null with a single input. */
  range: z.object({ low: z.int(), high: z.int() }).nullable(),
  /** Null where the inputs support none. */
  tendency: z.enum(['rising', 'easing', 'steady']).nullable(),
});

const estimateListSchema = z.object({ estimates: z.array(estimateSchema) });

const estimateChangesSchema = estimateListSchema.extend({
  /** The `since` of the next request. */
  version: z.string(),
  /** True if `estimates` replaces the caller's list. */
  isFullList: z.boolean(),
  /** Each is `crossingId/direction/vehicle`. */
  removedSeriesKeys: z.array(z.string()),
});

const breakdownSchema = z.object({
  estimate: estimateSchema.nullable(),
  reports: z.array(waitReportSchema),
  readings: z.array(queueReadingSchema),
});

export type Estimate = z.infer<typeof estimateSchema>;
export type EstimateList = z.infer<typeof estimateListSchema>;
export type EstimateChanges = z.infer<typeof estimateChangesSchema>;
export type Tendency = NonNullable<Estimate['tendency']>;
export type Breakdown = z.infer<typeof breakdownSchema>;

export const estimateEndpoints = {
  listEstimates: defineEndpoint({
    method: 'get',
    path: '/v1/estimates',
    summary:
      'List the estimate of every series with inputs in the last 3 hours. Answers 304 to a matching If-None-Match.',
    access: 'public',
    response: estimateListSchema,
  }),
  listEstimateChanges: defineEndpoint({
    method: 'get',
    path: '/v1/estimates/changes',
    summary:
      'List the estimates added, changed or removed after the version `since`. Without it, or if the server does not know it, the answer is the full list.',
    access: 'public',
    query: z.object({ since: z.string().max(64).optional() }),
    response: estimateChangesSchema,
  }),
  getBreakdown: defineEndpoint({
    method: 'get',
    path: '/v1/crossings/:id/breakdown',
    summary: 'Read one estimate with every input behind it, newest first.',
    access: 'public',
    params: z.object({ id: crossingIdSchema }),
    query: seriesSchema.omit({ crossingId: true }),
    response: breakdownSchema,
  }),
};
