// Contracts for flags and for moderators' decisions.

import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import {
  crossingIdSchema,
  instantSchema,
  seriesSchema,
  uuidSchema,
} from './primitives';
import { reviewSchema } from './reviews';

/** This many users' flags hold an item until a moderator decides. */
export const FLAG_THRESHOLD = 3;
export const MODERATION_PAGE_SIZE = 50;
export const FLAG_REASONS = ['abusive', 'private', 'spam', 'wrong'] as const;

/**
 * - `held`: out of public view until a moderator decides.
 * - `open`: still public, with fewer than FLAG_THRESHOLD flags.
 * - `decided`: hidden or kept.
 */
export const MODERATION_LISTS = ['held', 'open', 'decided'] as const;

const flagReasonSchema = z.enum(FLAG_REASONS);
const decisionSchema = z.enum(['hide', 'keep']);
const itemReferenceSchema = z.object({
  kind: z.enum(['review', 'report', 'reading']),
  id: uuidSchema,
});

const moderatedWaitSchema = seriesSchema.extend({
  minutes: z.int(),
  observedAt: instantSchema,
  carsQueueing: z.int().nullable(),
  lanesOpen: z.int().nullable(),
  /** Of the series' other active inputs within 3 h either side. */
  nearbyMedianMinutes: z.int().nullable(),
  nearbyCount: z.int(),
});

const moderationItemSchema = itemReferenceSchema.extend({
  crossingId: crossingIdSchema,
  /** Flags since the last decision. */
  flagCount: z.int(),
  flagReasons: z.array(flagReasonSchema),
  isWordFilterMatch: z.boolean(),
  lastDecision: z
    .object({
      decision: decisionSchema,
      /** Null once the moderator's account is deleted. */
      moderatorEmail: z.string().nullable(),
      decidedAt: instantSchema,
    })
    .nullable(),
  /** Exactly one of `review` and `wait` is set. */
  review: reviewSchema.optional(),
  wait: moderatedWaitSchema.optional(),
});

export type FlagReason = z.infer<typeof flagReasonSchema>;
export type ModerationDecision = z.infer<typeof decisionSchema>;
export type ModerationList = (typeof MODERATION_LISTS)[number];
export type ItemReference = z.infer<typeof itemReferenceSchema>;
export type ModeratedWait = z.infer<typeof moderatedWaitSchema>;
export type ModerationItem = z.infer<typeof moderationItemSchema>;

const flagEndpointBase = {
  method: 'post',
  access: 'user',
  params: z.object({ id: uuidSchema }),
  body: z.object({ reason: flagReasonSchema.optional() }),
  status: 204,
} as const;

export const moderationEndpoints = {
  flagReview: defineEndpoint({
    ...flagEndpointBase,
    path: '/v1/reviews/:id/flags',
    summary: "Flag another user's review. Each user counts once.",
  }),
  flagReport: defineEndpoint({
    ...flagEndpointBase,
    path: '/v1/reports/:id/flags',
    summary: "Flag another user's report. Each user counts once.",
  }),
  flagReading: defineEndpoint({
    ...flagEndpointBase,
    path: '/v1/readings/:id/flags',
    summary: "Flag another user's reading. Each user counts once.",
  }),
  getModerationQueue: defineEndpoint({
    method: 'get',
    path: '/v1/moderation/queue',
    summary:
      'The first 50 items of a list: the oldest of `held` or `open`, the newest of `decided`.',
    access: 'moderator',
    query: z.object({ list: z.enum(MODERATION_LISTS).default('held') }),
    response: z.object({ items: z.array(moderationItemSchema) }),
  }),
  decideItem: defineEndpoint({
    method: 'post',
    path: '/v1/moderation/decisions',
    summary: 'Hide or keep an item, flagged or not, and record who decided.',
    access: 'moderator',
    body: itemReferenceSchema.extend({ decision: decisionSchema }),
    status: 204,
  }),
};
