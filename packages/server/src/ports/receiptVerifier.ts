// Store receipts. Production loads an implementation from RECEIPTS_MODULE.

import type { PlanPurchase } from '@wayover/shared';

export interface VerifiedPurchase extends PlanPurchase {
  /** Unique across stores, and the same for every renewal of a subscription. */
  transactionId: string;
}

export interface ReceiptVerifier {
  /**
   * Resolves with the purchase as the store knows it now, or with null when the
   * store refuses `receipt`. Rejects when the store is unreachable.
   */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
