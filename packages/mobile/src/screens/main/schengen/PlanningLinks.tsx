// The buttons that open the planner and the timeline, or Plans without a plan.

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Columns } from '../../../components';
import { usePremiumGate } from '../../../hooks/plans/usePremiumGate';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';

interface PlanningLinksProps {
  isMainAction: boolean;
}

export function PlanningLinks({
  isMainAction,
}: PlanningLinksProps): ReactElement {
  const navigation = useStackNavigation();
  const { isPremium, runWithPlan } = usePremiumGate();

  return (
    <Columns>
      <Button
        label={translate('schengen.home.plan')}
        icon={isPremium ? CalendarDays : undefined}
        variant={isMainAction ? 'primary' : 'secondary'}
        isLocked={!isPremium}
        onPress={() => runWithPlan(() => navigation.navigate('Planner'))}
        style={styles.link}
      />
      <Button
        label={translate('schengen.home.timeline')}
        icon={isPremium ? ChartNoAxesGantt : undefined}
        variant="secondary"
        isLocked={!isPremium}
        onPress={() => runWithPlan(() => navigation.navigate('Timeline'))}
        style={styles.link}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({ link: { flex: 1 } });
