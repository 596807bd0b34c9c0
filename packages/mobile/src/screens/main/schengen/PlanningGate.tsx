// Shows the planner or the timeline only while the user has a plan and all of
// their stays are known.

import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../../components';
import { Disclaimer } from '../../../components/schengen/Disclaimer';
import { useEntitlement } from '../../../hooks/plans/useEntitlement';
import { useStays } from '../../../hooks/schengen/useStays';
import { translate } from '../../../i18n';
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
  const { isPremium } = useEntitlement();
  const staysState = useStays();
  if (isPremium && staysState.isComplete) return children;

  return (
    <Screen header={<ScreenHeader title={title} />} footer={<Disclaimer />}>
      <StaysGate state={staysState}>
        <LockedState
          title={translate('schengen.locked.title')}
          message={translate('schengen.locked.hint')}
        />
      </StaysGate>
    </Screen>
  );
}
