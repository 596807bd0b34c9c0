// The user's entitlement and store receipts.

import { endpoints } from '@wayover/shared';

import type { ServerContext } from '../context';
import { getEntitlement } from '../services/plans/entitlements';
import { confirmReceipt } from '../services/plans/receipts';
import { defineRoute, type Route } from './support/route';

export function createPlanRoutes(context: ServerContext): Route[] {
  return [
    defineRoute(endpoints.getEntitlement, async ({ principal }) => ({
      entitlement: await getEntitlement(context, principal.userId),
    })),
    defineRoute(endpoints.submitReceipt, async ({ principal, body }) => ({
      entitlement: await confirmReceipt(
        context,
        principal.userId,
        body.receipt
      ),
    })),
  ];
}
