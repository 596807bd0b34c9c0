// Shows the planner or the timeline only while the user has a plan and all of
// their stays are known.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../../components';
import { Disclaimer } from '../../../components/schengen/Disclaimer';
import { useEntitlement } from '../../../hooks/plans/useEntitlement';
import { useStays } from '../../../hooks/schengen/useStays';
import { LockedState } from '../plans/LockedState';
import { StaysGate } from './StaysGate';

interface PlanningGateProps {
  title: string;
  children: ReactElement;
}

export function PlanningGate({
  title,
  children,
}: PlanningGateProps): ReactElement {
  const { t } = useTranslation();
  const { isPremium } = useEntitlement();
  const staysState = useStays();
  if (isPremium && staysState.isComplete) return children;

  return (
    <Screen header={<ScreenHeader title={title} />} footer={<Disclaimer />}>
      <StaysGate state={staysState}>
        <LockedState
          title={t('schengen.locked.title')}
          message={t('schengen.locked.hint')}
        />
      </StaysGate>
    </Screen>
  );
}
