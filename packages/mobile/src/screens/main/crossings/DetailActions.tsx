// The buttons of Crossing Detail: the row under the estimate, and the footer.

import type { Series } from '@wayover/shared';
import CarFront from 'lucide-react-native/icons/car-front';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../components';
import { usePremiumGate } from '../../../hooks/plans/usePremiumGate';
import type { DirectionPrompt } from '../../../hooks/reporting/useDirectionPrompt';
import { useQueueTimer } from '../../../hooks/reporting/useQueueTimer';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { useIsNarrow } from '../../../theme';
import { FollowButton } from '../surfaces/FollowButton';

interface ActionsProps extends Pick<DirectionPrompt, 'runWithDirection'> {
  series: Series;
}

export function SecondaryActions({
  series,
  runWithDirection,
}: ActionsProps): ReactElement {
  const navigation = useStackNavigation();
  const { isPremium, runWithPlan } = usePremiumGate();
  return (
    <Row wraps>
      <Button
        variant="quiet"
        icon={ChartNoAxesColumn}
        label={translate('crossings.detail.trends')}
        isLocked={!isPremium}
        onPress={() =>
          runWithPlan(() => navigation.navigate('Trends', series), {
            trendsSeries: series,
          })
        }
        style={styles.action}
      />
      <FollowButton series={series} style={styles.action} />
      <Button
        variant="quiet"
        icon={CarFront}
        label={translate('crossings.detail.countQueue')}
        onPress={() =>
          runWithDirection(params =>
            navigation.navigate('QueueReading', params)
          )
        }
        style={styles.action}
      />
    </Row>
  );
}

export function ReportActions({
  series,
  runWithDirection,
}: ActionsProps): ReactElement {
  const navigation = useStackNavigation();
  const isNarrow = useIsNarrow();
  const { timer, startTimer } = useQueueTimer();
  const isTimerRunningHere = timer?.series.crossingId === series.crossingId;
  return (
    <Row wraps>
      <Button
        variant="secondary"
        label={translate('crossings.detail.reportWait')}
        onPress={() =>
          runWithDirection(params => navigation.navigate('ReportWait', params))
        }
        style={styles.action}
      />
      <Button
        icon={isNarrow ? undefined : Timer}
        label={translate(
          isTimerRunningHere
            ? 'crossings.detail.openTimer'
            : 'crossings.detail.startTimer'
        )}
        onPress={() =>
          isTimerRunningHere
            ? navigation.navigate('QueueTimer')
            : runWithDirection(startTimer)
        }
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
