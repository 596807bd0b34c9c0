// The store's offers, and buying or restoring a plan.

import type { Entitlement, PlanId } from '@wayover/shared';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import { ApiError } from '../../helpers/apiError';
import { logError } from '../../helpers/logError';
import { translate } from '../../i18n';
import type { BillingFactory, PlanOffer } from '../../ports/billing';
import {
  confirmReceipt,
  refreshEntitlement,
  unconfirmedReceiptStore,
} from '../../services/plans';
import { useStore } from '../useStore';

const MAX_RETRY_COUNT = 3;
const RETRY_OPTIONS = {
  retryDelay: 500,
  retry: (retryCount: number, error: ApiError): boolean =>
    retryCount < MAX_RETRY_COUNT &&
    error.isTransient &&
    onlineManager.isOnline(),
};

export type BillingRequest =
  /** `confirm` is a restore that follows an unconfirmed purchase. */
  | { kind: 'restore' | 'confirm' }
  /** `hadPlan` is what the screen showed when the user tapped. */
  | { kind: 'purchase'; planId: PlanId; hadPlan: boolean };

type BillingOutcome =
  { entitlement: Entitlement } | { message: string; tone: 'neutral' | 'error' };

interface BillingState {
  offers: PlanOffer[] | undefined;
  hasOffersError: boolean;
  loadOffers(): void;
  /** Another purchase could charge twice; a restore confirms the receipt. */
  hasUnconfirmedReceipt: boolean;
  pendingKind: BillingRequest['kind'] | null;
  outcome: BillingOutcome | undefined;
  submitRequest(request: BillingRequest): Promise<BillingOutcome>;
}

export function useBilling(createBilling: BillingFactory): BillingState {
  const services = useServices();
  const [hasUnconfirmedReceipt, updateStore] = useStore(
    unconfirmedReceiptStore
  );
  const saveHasUnconfirmedReceipt = (value: boolean): Promise<void> =>
    updateStore(() => value).catch(logError);

  const { mutateAsync: fetchEntitlement } = useMutation({
    ...RETRY_OPTIONS,
    mutationFn: () => refreshEntitlement(services),
  });
  const { mutateAsync: sendReceipt } = useMutation({
    ...RETRY_OPTIONS,
    onMutate: () => saveHasUnconfirmedReceipt(true),
    mutationFn: (receipt: string) => confirmReceipt(services, receipt),
    onSettled: (_entitlement, error) =>
      saveHasUnconfirmedReceipt(
        error !== null && (error.isTransient || error.status === 401)
      ),
  });
  const billing = useMemo(
    () => createBilling(sendReceipt),
    [createBilling, sendReceipt]
  );

  // Not a query: queries are persisted, and a price must always be the store's current one.
  const {
    data: offers,
    isError: hasOffersError,
    mutate: loadOffers,
  } = useMutation({ mutationFn: () => billing.getPlans() });
  useEffect(() => loadOffers(), [loadOffers]);

  async function callStore(request: BillingRequest): Promise<BillingOutcome> {
    const isPurchase = request.kind === 'purchase';
    const entitlement = isPurchase
      ? await billing.purchase(request.planId)
      : await billing.restore();
    // A restore that finds no receipt leaves nothing to confirm.
    await saveHasUnconfirmedReceipt(false);
    if (entitlement?.active) return { entitlement };
    return {
      tone: 'neutral',
      message: translate(
        isPurchase ? 'plans.cancelled' : 'plans.nothingToRestore'
      ),
    };
  }

  function describeFailure(error: unknown): string {
    if (error instanceof ApiError)
      return error.isTransient
        ? translate('plans.errors.unconfirmed')
        : error.message;
    logError(error);
    return translate('plans.errors.storeFailed');
  }

  async function processRequest(
    request: BillingRequest
  ): Promise<BillingOutcome> {
    try {
      // Nobody is charged while the server is unreachable, or for a plan that
      // their account turns out to have.
      const entitlement = await fetchEntitlement();
      if (request.kind === 'purchase' && entitlement.active && !request.hadPlan)
        return { entitlement };
    } catch (error) {
      const { status, message } = error as ApiError;
      return {
        tone: 'error',
        message: status === null ? translate('plans.errors.offline') : message,
      };
    }
    return callStore(request).catch(error => ({
      tone: 'error',
      message: describeFailure(error),
    }));
  }

  const mutation = useMutation({ mutationFn: processRequest });

  return {
    offers,
    hasOffersError,
    loadOffers,
    hasUnconfirmedReceipt,
    pendingKind: mutation.isPending ? mutation.variables.kind : null,
    outcome: mutation.data,
    submitRequest: mutation.mutateAsync,
  };
}
