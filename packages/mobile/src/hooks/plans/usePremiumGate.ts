// Runs an action that needs a plan. Without one, Plans opens on top of the
// current screen, and the action runs on the return from a purchase.

import { useCallback } from 'react';

import { useServices } from '../../context/ServicesContext';
import { runGatedAction } from '../../navigation/gatedAction';
import type { StackParams } from '../../navigation/types';
import { hasActivePlan } from '../../services/plans';
import { useStackNavigation } from '../useStackNavigation';
import { useEntitlement } from './useEntitlement';

interface PremiumGate {
  isPremium: boolean;
  /** Drops `action` if the user leaves Plans without a plan. */
  runWithPlan(action: () => unknown, plansParams?: StackParams['Plans']): void;
}

export function usePremiumGate(): PremiumGate {
  const services = useServices();
  const navigation = useStackNavigation();
  const { isPremium } = useEntitlement();

  const runWithPlan = useCallback(
    (action: () => unknown, plansParams?: StackParams['Plans']) =>
      runGatedAction(
        navigation,
        () => navigation.navigate('Plans', plansParams),
        () => hasActivePlan(services),
        action
      ),
    [navigation, services]
  );

  return { isPremium, runWithPlan };
}
