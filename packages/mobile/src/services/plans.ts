// Confirms receipts with the server and reads the cached entitlement.

import {
  isEntitlementActive,
  NO_ENTITLEMENT,
  type Entitlement,
} from '@wayover/shared';

import type { AppServices } from './appServices';
import { getCachedResponse } from './cachedResponses';
import type { StoreDefinition } from './storage/persistentStores';

/** True from a store's charge until the server has accepted or refused its receipt. */
export const unconfirmedReceiptStore: StoreDefinition<boolean> = {
  key: 'hasUnconfirmedReceipt',
  version: 1,
  // The receipt belongs to the phone's store account, which outlasts a sign-out.
  scope: 'device',
  initialValue: false,
};

export function getCachedEntitlement(services: AppServices): Entitlement {
  return (
    getCachedResponse(services, 'getEntitlement')?.body.entitlement ??
    NO_ENTITLEMENT
  );
}

export function hasActivePlan(services: AppServices): boolean {
  return isEntitlementActive(
    getCachedEntitlement(services),
    services.clock.now()
  );
}

export async function confirmReceipt(
  { api, cache }: AppServices,
  receipt: string
): Promise<Entitlement> {
  const response = await api.call('submitReceipt', { body: { receipt } });
  await cache.setResponse('getEntitlement', {}, () => response);
  return response.entitlement;
}

export async function refreshEntitlement({
  api,
  cache,
}: AppServices): Promise<Entitlement> {
  const response = await api.call('getEntitlement', {});
  await cache.setResponse('getEntitlement', {}, () => response);
  return response.entitlement;
}
