// Contracts for entitlements and store receipts.

import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { instantSchema } from './primitives';

export const PLAN_IDS = ['weekend', 'trip', 'monthly', 'yearly'] as const;

export const planIdSchema = z.enum(PLAN_IDS);

export const entitlementSchema = z.object({
  /** After expiry this is the plan that lapsed; `none` means there never was one. */
  plan: z.enum(['none', ...PLAN_IDS]),
  expiresAt: instantSchema.nullable(),
  active: z.boolean(),
});

const entitlementResponseSchema = z.object({ entitlement: entitlementSchema });

export type PlanId = z.infer<typeof planIdSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;

export const planEndpoints = {
  getEntitlement: defineEndpoint({
    method: 'get',
    path: '/v1/entitlement',
    summary: "Read the user's plan and when it ends.",
    access: 'user',
    response: entitlementResponseSchema,
  }),
  submitReceipt: defineEndpoint({
    method: 'post',
    path: '/v1/receipts',
    summary:
      'Confirm a store receipt. It counts once: sent again it changes nothing, and from another account it gets 409.',
    access: 'user',
    body: z.object({ receipt: z.string().min(1) }),
    response: entitlementResponseSchema,
  }),
};
