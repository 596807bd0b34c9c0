// The format of the test receipts that the local Billing issues.

import { instantSchema, planIdSchema, type PlanId } from '@wayover/shared';
import { z } from 'zod';

const PREFIX = 'test-receipt';
const SEPARATOR = '/';

const partsSchema = z.tuple([
  z.literal(PREFIX),
  z.string().regex(/^[\w-]{1,64}$/),
  planIdSchema,
  instantSchema,
]);

export interface TestPurchase {
  transactionId: string;
  planId: PlanId;
  purchasedAt: Date;
}

export function encodeTestReceipt({
  transactionId,
  planId,
  purchasedAt,
}: TestPurchase): string {
  return [PREFIX, transactionId, planId, purchasedAt.toISOString()].join(
    SEPARATOR
  );
}

export function decodeTestReceipt(receipt: string): TestPurchase | null {
  const parts = partsSchema.safeParse(receipt.split(SEPARATOR));
  if (!parts.success) return null;
  const [, transactionId, planId, purchasedAt] = parts.data;
  return { transactionId, planId, purchasedAt: new Date(purchasedAt) };
}
