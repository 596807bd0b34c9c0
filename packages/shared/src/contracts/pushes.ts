// Contracts for push messages and the devices that receive them.

import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { instantSchema, seriesSchema } from './primitives';

export const RECENT_PUSH_COUNT = 20;

/** Printable ASCII, short enough for a B-tree index entry. */
export const pushTokenSchema = z.string().regex(/^[!-~]{1,1024}$/);

const pushDataSchema = z.discriminatedUnion('kind', [
  seriesSchema.extend({
    kind: z.literal('wait-alert'),
    change: z.enum(['spike', 'ease']),
    minutes: z.int(),
  }),
  z.object({ kind: z.literal('schengen-reminder') }),
]);

export const pushMessageSchema = z.object({
  /** Stable across retries, so that a device can drop a repeat. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  data: pushDataSchema,
  createdAt: instantSchema,
});

export type PushData = z.infer<typeof pushDataSchema>;
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const pushEndpoints = {
  registerDevice: defineEndpoint({
    method: 'put',
    path: '/v1/devices/current',
    summary: 'Set the push token of this sign-in. Signing out removes it.',
    access: 'user',
    body: z.object({ token: pushTokenSchema }),
    status: 204,
  }),
  listPushes: defineEndpoint({
    method: 'get',
    path: '/v1/pushes',
    summary: "List the user's latest alerts and reminders, newest first.",
    access: 'user',
    response: z.object({
      pushes: z.array(pushMessageSchema),
      /** False when the server has no push module. */
      isDeliveryAvailable: z.boolean(),
    }),
  }),
};
