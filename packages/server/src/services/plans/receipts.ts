// Confirms store receipts, and picks up subscription renewals.

import { DAY_MS, type Entitlement } from '@wayover/shared';

import type { ServiceContext } from '../../context';
import { listSubscriptionsEndingBetween, upsertPurchase } from '../../db/plans';
import type { VerifiedPurchase } from '../../ports/receiptVerifier';
import { createFieldError, RequestError } from '../support/requestError';
import { translate } from '../support/translate';
import { updateEntitlement } from './entitlements';

const RENEWAL_LOOKAHEAD_MS = DAY_MS;
/** A renewal that the store collects later than this needs Restore. */
const RENEWAL_LOOKBACK_MS = 7 * DAY_MS;

async function verifyReceipt(
  { receiptVerifier, logger }: ServiceContext,
  receipt: string
): Promise<VerifiedPurchase> {
  if (!receiptVerifier)
    throw createFieldError(
      'receipt',
      translate('plans.errors.unavailable'),
      'purchases_unavailable'
    );

  const purchase = await receiptVerifier.verifyReceipt(receipt).catch(error => {
    logger.error({ err: error }, 'receipt verification failed');
    throw new RequestError(
      503,
      'store_unavailable',
      translate('plans.errors.storeUnreachable')
    );
  });
  if (!purchase)
    throw createFieldError(
      'receipt',
      translate('plans.errors.receiptRefused'),
      'receipt_refused'
    );
  return purchase;
}

export async function confirmReceipt(
  context: ServiceContext,
  userId: string,
  receipt: string
): Promise<Entitlement> {
  const purchase = await verifyReceipt(context, receipt);
  return updateEntitlement(context, userId, async trx => {
    const isOwnPurchase = await upsertPurchase(trx, userId, purchase, receipt);
    if (!isOwnPurchase)
      throw new RequestError(
        409,
        'receipt_used',
        translate('plans.errors.receiptUsed')
      );
  });
}

/** Keeps a subscriber's alerts running across a renewal without the app being opened. */
export async function refreshSubscriptions(
  context: ServiceContext
): Promise<void> {
  const nowMs = context.clock.now().getTime();
  const subscriptions = await listSubscriptionsEndingBetween(
    context.db,
    new Date(nowMs - RENEWAL_LOOKBACK_MS),
    new Date(nowMs + RENEWAL_LOOKAHEAD_MS)
  );

  for (const { userId, receipt } of subscriptions) {
    await confirmReceipt(context, userId, receipt).catch(error =>
      context.logger.warn({ err: error }, 'subscription refresh failed')
    );
  }
}
