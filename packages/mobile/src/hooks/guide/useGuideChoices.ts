// The fuel and the currency pair that were last chosen on this device.

import type { Fuel } from '@wayover/shared';

import type { CurrencyPair } from '../../helpers/guide/moneyText';
import { logError } from '../../helpers/logError';
import type { StoreDefinition } from '../../services/storage/persistentStores';
import { usePreferences } from '../usePreferences';
import { useStore } from '../useStore';

interface GuideChoices {
  fuel: Fuel;
  currencyPair: CurrencyPair;
}

interface GuideChoicesState extends GuideChoices {
  saveChoices(changes: Partial<GuideChoices>): Promise<void>;
}

const guideChoicesStore: StoreDefinition<Partial<GuideChoices>> = {
  key: 'guideChoices',
  version: 1,
  scope: 'device',
  initialValue: {},
};

export function useGuideChoices(): GuideChoicesState {
  const { homeCurrency } = usePreferences().preferences;
  const [storedChoices, updateChoices] = useStore(guideChoicesStore);

  return {
    fuel: 'petrol',
    currencyPair: {
      from: homeCurrency,
      to: homeCurrency === 'EUR' ? 'CHF' : 'EUR',
    },
    ...storedChoices,
    saveChoices: changes =>
      updateChoices(choices => ({ ...choices, ...changes })).catch(logError),
  };
}
