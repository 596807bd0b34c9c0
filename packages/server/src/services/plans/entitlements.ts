// Reads entitlements, and recomputes one whenever its user's purchases change.

import { randomUUID } from 'node:crypto';

import {
  buildEntitlement,
  computePlanTerm,
  type Entitlement,
  type PlanId,
} from '@wayover/shared';

import type { ServiceContext } from '../../context';
import type { Transaction } from '../../db/connection';
import {
  deletePurchasesByPrefix,
  findPlanTerm,
  listPurchases,
  savePlanTerm,
  upsertPurchase,
} from '../../db/plans';
import { publishAccessChange } from '../auth/principal';
import { lockUser } from '../auth/users';

const GRANT_ID_PREFIX = 'grant:';

export async function getEntitlement(
  { db, clock }: ServiceContext,
  userId: string
): Promise<Entitlement> {
  return buildEntitlement(await findPlanTerm(db, userId), clock.now());
}

/** Runs `changePurchases` and stores the resulting entitlement, atomically. */
export function updateEntitlement(
  context: ServiceContext,
  userId: string,
  changePurchases: (trx: Transaction) => Promise<unknown>
): Promise<Entitlement> {
  return context.db.transaction(async trx => {
    await lockUser(trx, userId);
    await changePurchases(trx);
    const term = computePlanTerm(await listPurchases(trx, userId));
    await savePlanTerm(trx, userId, term);
    await publishAccessChange(context, trx, userId);
    return buildEntitlement(term, context.clock.now());
  });
}

export function grantPlan(
  context: ServiceContext,
  userId: string,
  planId: PlanId
): Promise<Entitlement> {
  const purchase = {
    transactionId: GRANT_ID_PREFIX + randomUUID(),
    planId,
    purchasedAt: context.clock.now(),
    periodEndsAt: null,
  };
  return updateEntitlement(context, userId, trx =>
    upsertPurchase(trx, userId, purchase)
  );
}

/** Store purchases are not affected. */
export function revokeGrantedPlans(
  context: ServiceContext,
  userId: string
): Promise<Entitlement> {
  return updateEntitlement(context, userId, trx =>
    deletePurchasesByPrefix(trx, userId, GRANT_ID_PREFIX)
  );
}
