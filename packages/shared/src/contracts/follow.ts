// Contracts for following one series on the lock screen.

import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { estimateSchema } from './estimates';
import {
  instantSchema,
  seriesSchema,
  timeZoneSchema,
  uuidSchema,
} from './primitives';
import { pushMessageSchema, pushTokenSchema } from './pushes';

const followSchema = seriesSchema.extend({
  /** Made on the device, which ignores pushes for any other id. */
  id: uuidSchema,
  startedAt: instantSchema,
  /** The zone of the times on the card. */
  timeZone: timeZoneSchema,
  /** The Live Activity's push token. With null, updates go to the device's token. */
  activityToken: pushTokenSchema.nullable(),
});

const estimateSummarySchema = estimateSchema.pick({
  minutes: true,
  newestInputAt: true,
});

export const followMessageSchema = pushMessageSchema.extend({
  data: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('follow-update'),
      followId: uuidSchema,
      estimate: estimateSummarySchema.nullable(),
    }),
    z.object({ kind: z.literal('follow-end'), followId: uuidSchema }),
  ]),
});

export type Follow = z.infer<typeof followSchema>;
export type EstimateSummary = z.infer<typeof estimateSummarySchema>;
export type FollowMessage = z.infer<typeof followMessageSchema>;

export const followEndpoints = {
  saveFollow: defineEndpoint({
    method: 'put',
    path: '/v1/follow',
    summary:
      "Set the series that this sign-in follows on the lock screen, replacing any other. Its estimate's changes are then pushed.",
    access: 'premium',
    body: followSchema,
    status: 204,
  }),
  deleteFollow: defineEndpoint({
    method: 'delete',
    path: '/v1/follow',
    summary: "End this sign-in's follow. Idempotent.",
    access: 'user',
    status: 204,
  }),
};
