// Derives a user's entitlement from their purchases.

import type { Entitlement, PlanId } from '../../contracts/plans';
import { DAY_MS, HOUR_MS } from '../duration';

/** A store states a subscription's real period; these two serve granted ones. */
export const PLAN_DURATION_MS: Record<PlanId, number> = {
  weekend: 72 * HOUR_MS,
  trip: 14 * DAY_MS,
  monthly: 30 * DAY_MS,
  yearly: 365 * DAY_MS,
};

export const NO_ENTITLEMENT: Entitlement = {
  plan: 'none',
  expiresAt: null,
  active: false,
};

export interface PlanPurchase {
  planId: PlanId;
  purchasedAt: Date;
  /** The end of a store subscription's period. Null for a pass or a grant. */
  periodEndsAt: Date | null;
}

export interface PlanTerm {
  plan: PlanId;
  expiresAt: Date;
}

export function isPass(planId: PlanId): boolean {
  return planId === 'weekend' || planId === 'trip';
}

/**
 * A pass starts when it is bought or when the running plan ends, whichever is
 * later. The result does not depend on the order in which receipts arrive.
 */
export function computePlanTerm(purchases: PlanPurchase[]): PlanTerm | null {
  const oldestFirst = [...purchases].sort(
    (a, b) => a.purchasedAt.getTime() - b.purchasedAt.getTime()
  );
  let plan: PlanId | null = null;
  let expiresAtMs = 0;

  for (const { planId, purchasedAt, periodEndsAt } of oldestFirst) {
    const startMs = Math.max(purchasedAt.getTime(), expiresAtMs);
    const endMs = periodEndsAt?.getTime() ?? startMs + PLAN_DURATION_MS[planId];
    if (endMs > expiresAtMs) {
      plan = planId;
      expiresAtMs = endMs;
    }
  }
  return plan && { plan, expiresAt: new Date(expiresAtMs) };
}

export function buildEntitlement(
  term: PlanTerm | null,
  now: Date
): Entitlement {
  if (!term) return NO_ENTITLEMENT;
  return {
    plan: term.plan,
    expiresAt: term.expiresAt.toISOString(),
    active: term.expiresAt > now,
  };
}

/** Ignores `active`, which is true only as of the time it was fetched. */
export function isEntitlementActive(
  { expiresAt }: Entitlement,
  now: Date
): boolean {
  return expiresAt !== null && Date.parse(expiresAt) > now.getTime();
}
