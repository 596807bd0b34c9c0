// The app stores' billing. A store build provides an adapter; docs/plans.md has
// the contract. A purchase opens nothing until the server confirms its receipt.

import type { Entitlement, PlanId } from '@wayover/shared';

export interface PlanOffer {
  id: PlanId;
  /** As the store formats it, in the buyer's currency. */
  price: string;
}

/** Sends a receipt to the server. Rejects unless the server confirms it. */
export type ReceiptConfirmer = (receipt: string) => Promise<Entitlement>;

export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  /** Resolves with null when the buyer cancels, and rejects on failure. */
  purchase(planId: PlanId): Promise<Entitlement | null>;
  /** Confirms the store account's receipts again. Resolves with null if it has none. */
  restore(): Promise<Entitlement | null>;
  /** The entitlement last confirmed on this device. */
  currentEntitlement(): Promise<Entitlement>;
}

export type BillingFactory = (confirmReceipt: ReceiptConfirmer) => Billing;
