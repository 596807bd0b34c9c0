// Asks the user to accept the community rules, once per sign-in on this device.

import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { logError } from '../../helpers/logError';
import type { StoreDefinition } from '../../services/storage/persistentStores';

const rulesAcceptedStore: StoreDefinition<boolean> = {
  key: 'rulesAccepted',
  version: 1,
  scope: 'user',
  initialValue: false,
};

export interface RulesConsent {
  isAsking: boolean;
  /** Resolves with true at once if the rules are already accepted. */
  requestConsent(): Promise<boolean>;
  answerRequest(isAccepted: boolean): void;
}

export function useRulesConsent(): RulesConsent {
  const store = useServices().stores.getStore(rulesAcceptedStore);
  const [request, setRequest] = useState<{
    resolve(isAccepted: boolean): void;
  } | null>(null);

  return {
    isAsking: request !== null,
    async requestConsent() {
      if (store.getValue()) return true;
      return new Promise(resolve => setRequest({ resolve }));
    },
    answerRequest(isAccepted) {
      if (isAccepted) store.update(() => true).catch(logError);
      request?.resolve(isAccepted);
      setRequest(null);
    },
  };
}
