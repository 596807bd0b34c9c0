// Contracts for sending, listing and withdrawing reports and queue readings.

import { z } from 'zod';

import { waits } from '../messages/en/waits';
import { defineEndpoint } from './endpoint';
import { estimateSchema } from './estimates';
import { instantSchema, seriesSchema, uuidSchema } from './primitives';
import { ownReadingSchema, ownReportSchema } from './waitInputs';

export * from './waitInputs';

export const MAX_CARS_QUEUEING = 5000;
export const MAX_LANES_OPEN = 30;
export const MAX_LISTED_OWN_INPUTS = 200;

export const carsQueueingSchema = z
  .int(waits.invalidCarCount)
  .min(0, waits.invalidCarCount)
  .max(MAX_CARS_QUEUEING, waits.invalidCarCount);
export const lanesOpenSchema = z
  .int(waits.invalidLaneCount)
  .min(1, waits.invalidLaneCount)
  .max(MAX_LANES_OPEN, waits.invalidLaneCount);

export const newReportSchema = seriesSchema.extend({
  id: uuidSchema,
  joinedAt: instantSchema,
  crossedAt: instantSchema,
});

const newReadingSchema = seriesSchema.extend({
  id: uuidSchema,
  observedAt: instantSchema,
  carsQueueing: carsQueueingSchema,
  lanesOpen: lanesOpenSchema,
});

const ownInputsSchema = z.object({
  reports: z.array(ownReportSchema),
  readings: z.array(ownReadingSchema),
});

export type NewReport = z.infer<typeof newReportSchema>;
export type NewReading = z.infer<typeof newReadingSchema>;
export type OwnInputs = z.infer<typeof ownInputsSchema>;

export const reportEndpoints = {
  createReport: defineEndpoint({
    method: 'post',
    path: '/v1/reports',
    summary:
      'Report a wait. A resent `id` gets 200, or 409 with other content. A second report for the crossing and direction within 30 minutes gets 429.',
    access: 'user',
    body: newReportSchema,
    response: z.object({
      report: ownReportSchema,
      estimate: estimateSchema.nullable(),
    }),
    status: 201,
  }),
  createReading: defineEndpoint({
    method: 'post',
    path: '/v1/readings',
    summary:
      'Send a count of the whole queue. Answered like a report, with a 10-minute limit.',
    access: 'user',
    body: newReadingSchema,
    response: z.object({
      reading: ownReadingSchema,
      estimate: estimateSchema.nullable(),
    }),
    status: 201,
  }),
  listOwnInputs: defineEndpoint({
    method: 'get',
    path: '/v1/account/reports',
    summary: `List the user's latest ${MAX_LISTED_OWN_INPUTS} reports and readings, newest first.`,
    access: 'user',
    response: ownInputsSchema,
  }),
  withdrawReport: defineEndpoint({
    method: 'delete',
    path: '/v1/reports/:id',
    summary: "Withdraw one of the user's reports. Idempotent.",
    access: 'user',
    params: z.object({ id: uuidSchema }),
    status: 204,
  }),
  withdrawReading: defineEndpoint({
    method: 'delete',
    path: '/v1/readings/:id',
    summary: "Withdraw one of the user's readings. Idempotent.",
    access: 'user',
    params: z.object({ id: uuidSchema }),
    status: 204,
  }),
};
