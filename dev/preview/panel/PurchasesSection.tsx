// Chooses how a test purchase ends.

import { useEffect, useState, type ReactElement } from 'react';

import { PURCHASE_OUTCOME_KEY } from '../../stand-ins/app/localBilling';
import { browserStorage } from '../../stand-ins/browser/storage';
import { PanelSection } from './PanelSection';
import { PanelSegments } from './PanelSegments';

const OPTIONS = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'cancel', label: 'Are cancelled' },
  { value: 'fail', label: 'Fail' },
];

export function PurchasesSection(): ReactElement {
  const [outcome, setOutcome] = useState<string | null>(null);

  useEffect(() => {
    const loadOutcome = (): Promise<void> =>
      browserStorage.getItem(PURCHASE_OUTCOME_KEY).then(setOutcome);
    loadOutcome();
    // A test login clears the app's storage, and the outcome with it.
    addEventListener('storage', loadOutcome);
    return () => removeEventListener('storage', loadOutcome);
  }, []);

  const saveOutcome = async (value: string): Promise<void> => {
    await browserStorage.setItem(PURCHASE_OUTCOME_KEY, value);
    setOutcome(value);
  };

  return (
    <PanelSection title="Purchases" hint="Nothing is charged">
      <PanelSegments
        options={OPTIONS}
        value={outcome ?? 'succeed'}
        onChange={saveOutcome}
      />
    </PanelSection>
  );
}
