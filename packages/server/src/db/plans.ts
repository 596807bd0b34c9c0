// Queries on the purchases and entitlements tables.

import type { PlanPurchase, PlanTerm } from '@wayover/shared';

import type { VerifiedPurchase } from '../ports/receiptVerifier';
import type { Database } from './connection';

/** Resolves with false when the transaction belongs to another user. */
export async function upsertPurchase(
  db: Database,
  userId: string,
  purchase: VerifiedPurchase,
  receipt?: string
): Promise<boolean> {
  const rows = await db('purchases')
    .insert({
      transaction_id: purchase.transactionId,
      user_id: userId,
      plan: purchase.planId,
      purchased_at: purchase.purchasedAt,
      period_ends_at: purchase.periodEndsAt,
      receipt: purchase.periodEndsAt ? receipt : null,
    })
    .onConflict('transaction_id')
    .merge(['plan', 'period_ends_at', 'receipt'])
    .where('purchases.user_id', userId)
    .returning('transaction_id');
  return rows.length > 0;
}

export function listPurchases(
  db: Database,
  userId: string
): Promise<PlanPurchase[]> {
  return db('purchases')
    .where({ user_id: userId })
    .select(
      'plan as planId',
      'purchased_at as purchasedAt',
      'period_ends_at as periodEndsAt'
    );
}

export function listSubscriptionsEndingBetween(
  db: Database,
  from: Date,
  to: Date
): Promise<{ userId: string; receipt: string }[]> {
  return db('purchases')
    .whereBetween('period_ends_at', [from, to])
    .select('user_id as userId', 'receipt');
}

export async function deletePurchasesByPrefix(
  db: Database,
  userId: string,
  transactionIdPrefix: string
): Promise<number> {
  return db('purchases')
    .where({ user_id: userId })
    .whereLike('transaction_id', `${transactionIdPrefix}%`)
    .delete();
}

export async function findPlanTerm(
  db: Database,
  userId: string
): Promise<PlanTerm | null> {
  return (
    (await db('entitlements')
      .where({ user_id: userId })
      .first('plan', 'expires_at as expiresAt')) ?? null
  );
}

export async function savePlanTerm(
  db: Database,
  userId: string,
  term: PlanTerm | null
): Promise<void> {
  if (term) {
    await db('entitlements')
      .insert({ user_id: userId, plan: term.plan, expires_at: term.expiresAt })
      .onConflict('user_id')
      .merge();
  } else {
    await db('entitlements').where({ user_id: userId }).delete();
  }
}
