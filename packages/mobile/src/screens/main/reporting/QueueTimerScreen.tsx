// The queue timer. "I'm through" stops it and opens the filled report.

import { DEFAULT_THROUGHPUT, getThroughput } from '@wayover/shared';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  FigureTile,
  IconButton,
  Note,
  Row,
  Screen,
  ScreenHeader,
  useConfirm,
} from '../../../components';
import { TimerCard } from '../../../components/reporting/TimerCard';
import { useServices } from '../../../context/ServicesContext';
import {
  formatClockTime,
  formatSeries,
  formatTimestamp,
  preventWrapping,
} from '../../../helpers/format';
import { formatWaitMs } from '../../../helpers/reporting/describeInput';
import {
  getElapsedMs,
  getExpectedWaitMs,
  isTimerForgotten,
  type QueueTimer,
} from '../../../helpers/reporting/queueTimer';
import { useCrossing } from '../../../hooks/crossings/useCrossings';
import { useEstimates } from '../../../hooks/crossings/useEstimates';
import { useQueueTimer } from '../../../hooks/reporting/useQueueTimer';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { useIsShortScreen } from '../../../theme';
import { CarsAheadSheet } from './CarsAheadSheet';
import { MissingContentScreen } from './MissingContentScreen';

function TimerContent({ timer }: { timer: QueueTimer }): ReactNode {
  const { clock } = useServices();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const { discardTimer, recordCarsAhead, resumeTimer, stopTimer } =
    useQueueTimer();
  const { series, carsAhead } = timer;
  const crossing = useCrossing(series.crossingId);
  const expectedWaitMs = getExpectedWaitMs(
    timer,
    useEstimates().getWait(series).minutes
  );
  const throughput = crossing
    ? getThroughput(crossing, series.vehicle)
    : DEFAULT_THROUGHPUT;
  const isShortScreen = useIsShortScreen();
  const isRunning = timer.crossedAtMs === null;
  const [isCounting, setIsCounting] = useState(false);

  async function confirmCrossedNow(): Promise<boolean> {
    const now = clock.now();
    const elapsedMs = getElapsedMs(timer, now);
    if (!isTimerForgotten(elapsedMs, expectedWaitMs)) return true;
    return confirm({
      title: translate('reporting.timer.forgottenQuestion', {
        wait: preventWrapping(formatWaitMs(elapsedMs)),
      }),
      message: translate('reporting.timer.forgottenMessage', {
        time: formatTimestamp(timer.joinedAtMs, now),
      }),
      confirmLabel: translate('reporting.timer.crossedJustNow'),
      cancelLabel: translate('reporting.timer.crossedEarlier'),
    });
  }

  async function openReport(): Promise<void> {
    if (isRunning && (await confirmCrossedNow())) await stopTimer();
    navigation.replace('ReportWait', { ...series, isFromTimer: true });
  }

  async function leaveQueue(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('reporting.timer.leaveQuestion'),
      message: translate('reporting.timer.leaveMessage'),
      confirmLabel: translate('reporting.timer.discard'),
      cancelLabel: translate('reporting.timer.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await discardTimer();
  }

  const leaveButton = (
    <Button
      label={translate('reporting.timer.leave')}
      variant="plain"
      onPress={leaveQueue}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={translate(
            isRunning ? 'reporting.timer.title' : 'reporting.timer.stoppedTitle'
          )}
          subtitle={crossing && formatSeries(crossing, series)}
          backIcon="collapse"
        />
      }
      footer={
        <>
          <Button
            label={translate(
              isRunning ? 'reporting.timer.through' : 'reporting.timer.report'
            )}
            icon={Check}
            size="huge"
            onPress={openReport}
          />
          {!isShortScreen && leaveButton}
        </>
      }
    >
      <TimerCard timer={timer} expectedWaitMs={expectedWaitMs} />
      {isRunning && carsAhead && (
        <Row align="stretch">
          <FigureTile
            label={translate(`reporting.timer.ahead.${series.vehicle}`)}
            value={carsAhead.carsQueueing}
          />
          <FigureTile
            label={translate('reporting.lanesOpen')}
            value={carsAhead.lanesOpen}
          />
          <FigureTile
            label={translate('reporting.timer.lastCount')}
            value={formatClockTime(carsAhead.countedAtMs)}
          />
        </Row>
      )}
      {isRunning ? (
        <>
          <Row>
            <Button
              label={translate(`reporting.timer.countAhead.${series.vehicle}`)}
              icon={CarFront}
              variant="secondary"
              onPress={() => setIsCounting(true)}
              style={styles.countButton}
            />
            <IconButton
              icon={MessageSquarePlus}
              label={translate('reporting.timer.comment')}
              onPress={() =>
                navigation.navigate('WriteReview', {
                  crossingId: series.crossingId,
                })
              }
            />
          </Row>
          <Note
            icon={Lock}
            text={translate('reporting.timer.backgroundNote')}
            isCentered
          />
        </>
      ) : (
        <Button
          label={translate('reporting.timer.resume')}
          icon={Play}
          variant="secondary"
          onPress={resumeTimer}
        />
      )}
      {isShortScreen && leaveButton}
      {isCounting && (
        <CarsAheadSheet
          vehicle={series.vehicle}
          initialLanesOpen={carsAhead?.lanesOpen}
          onSave={count => recordCarsAhead(count, throughput)}
          onCountWholeQueue={() => navigation.navigate('QueueReading', series)}
          onClose={() => setIsCounting(false)}
        />
      )}
    </Screen>
  );
}

export function QueueTimerScreen(): ReactNode {
  const { timer } = useQueueTimer();
  if (timer) return <TimerContent timer={timer} />;
  return (
    <MissingContentScreen
      title={translate('reporting.timer.title')}
      message={translate('reporting.timer.none')}
    />
  );
}

const styles = StyleSheet.create({ countButton: { flex: 1 } });
