// The user's entitlement. The cached one holds offline until its `expiresAt`.

import {
  isEntitlementActive,
  NO_ENTITLEMENT,
  SECOND_MS,
  type Entitlement,
} from '@wayover/shared';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useApiQuery } from '../useApiQuery';

interface EntitlementState {
  entitlement: Entitlement;
  isPremium: boolean;
}

export function useEntitlement(): EntitlementState {
  const { clock } = useServices();
  const { data } = useApiQuery('getEntitlement', {});
  const entitlement = data?.entitlement ?? NO_ENTITLEMENT;

  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, SECOND_MS);
      const unsubscribe = clock.subscribe(onTick);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [clock]
  );
  const isPremium = useSyncExternalStore(subscribeToClock, () =>
    isEntitlementActive(entitlement, clock.now())
  );

  return { entitlement, isPremium };
}
