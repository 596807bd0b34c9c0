// Store receipts. Production loads an implementation from RECEIPTS_MODULE.

export interface VerifiedPurchase {
  transactionId: string;
  planId: string;
}

export interface ReceiptVerifier {
  /** Resolves with null when the store does not confirm `receipt`. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
