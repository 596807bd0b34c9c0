// A ReceiptVerifier that accepts test receipts. A test subscription never renews.

import { isPass, PLAN_DURATION_MS } from '@wayover/shared';

import type { ReceiptVerifier } from '../../../packages/server/src/ports/receiptVerifier';
import { decodeTestReceipt } from '../testReceipt';

export const testReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    const purchase = decodeTestReceipt(receipt);
    if (!purchase) return null;

    const { planId, purchasedAt } = purchase;
    const periodEndsAt = isPass(planId)
      ? null
      : new Date(purchasedAt.getTime() + PLAN_DURATION_MS[planId]);
    return { ...purchase, periodEndsAt };
  },
};
