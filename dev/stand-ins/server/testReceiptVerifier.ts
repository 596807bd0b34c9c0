import type { ReceiptVerifier } from '../../../packages/server/src/ports/receiptVerifier';

export const testReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async () => null,
};
