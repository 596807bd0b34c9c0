// A Billing port with no store. It issues test receipts, which only the
// development server accepts, and keeps its test entitlement on the device.

import { NO_ENTITLEMENT, type Entitlement } from '@wayover/shared';

import type { AppPorts } from '../../../packages/mobile/src/ports';
import type {
  BillingFactory,
  PlanOffer,
} from '../../../packages/mobile/src/ports/billing';
import { encodeTestReceipt } from '../testReceipt';

/** Store `cancel`, `fail` or `unreachable` under this key to simulate that outcome. */
export const PURCHASE_OUTCOME_KEY = 'dev:purchaseOutcome';

const STORE_ACCOUNT_KEY = 'dev:storeAccount';
const TEST_OFFERS: PlanOffer[] = [
  { id: 'weekend', price: '€1.99' },
  { id: 'trip', price: '€3.49' },
  { id: 'monthly', price: '€4.49' },
  { id: 'yearly', price: '€24.99' },
];

interface StoreAccount {
  receipts: string[];
  entitlement: Entitlement;
}

export function createLocalBillingFactory({
  storage,
  clock,
  ids,
}: Pick<AppPorts, 'storage' | 'clock' | 'ids'>): BillingFactory {
  async function loadAccount(): Promise<StoreAccount> {
    const json = await storage.getItem(STORE_ACCOUNT_KEY);
    return json
      ? JSON.parse(json)
      : { receipts: [], entitlement: NO_ENTITLEMENT };
  }

  async function updateAccount(changes: Partial<StoreAccount>): Promise<void> {
    const account = { ...(await loadAccount()), ...changes };
    await storage.setItem(STORE_ACCOUNT_KEY, JSON.stringify(account));
  }

  return confirmReceipt => ({
    async getPlans() {
      if ((await storage.getItem(PURCHASE_OUTCOME_KEY)) === 'unreachable')
        throw new Error('Simulated store outage');
      return TEST_OFFERS;
    },

    async purchase(planId) {
      const outcome = await storage.getItem(PURCHASE_OUTCOME_KEY);
      if (outcome === 'cancel') return null;
      if (outcome === 'fail') throw new Error('Simulated store failure');

      const receipt = encodeTestReceipt({
        transactionId: ids.createUuid(),
        planId,
        purchasedAt: clock.now(),
      });
      // Like a real store, it keeps the receipt even if the confirmation fails.
      await updateAccount({
        receipts: [...(await loadAccount()).receipts, receipt],
      });
      const entitlement = await confirmReceipt(receipt);
      await updateAccount({ entitlement });
      return entitlement;
    },

    async restore() {
      let entitlement = null;
      for (const receipt of (await loadAccount()).receipts)
        entitlement = await confirmReceipt(receipt);
      return entitlement;
    },

    currentEntitlement: async () => (await loadAccount()).entitlement,
  });
}
