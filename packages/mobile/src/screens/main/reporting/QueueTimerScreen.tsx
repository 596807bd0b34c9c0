// The queue timer. "I'm through" stops it and opens the filled report.

import { DEFAULT_THROUGHPUT, getThroughput } from '@wayover/shared';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
import { useIsShortScreen } from '../../../theme';
import { CarsAheadSheet } from './CarsAheadSheet';
import { MissingContentScreen } from './MissingContentScreen';

function TimerContent({ timer }: { timer: QueueTimer }): ReactNode {
  const { t } = useTranslation();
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
      title: t('reporting.timer.forgottenQuestion', {
        wait: preventWrapping(formatWaitMs(elapsedMs)),
      }),
      message: t('reporting.timer.forgottenMessage', {
        time: formatTimestamp(timer.joinedAtMs, now),
      }),
      confirmLabel: t('reporting.timer.crossedJustNow'),
      cancelLabel: t('reporting.timer.crossedEarlier'),
    });
  }

  async function openReport(): Promise<void> {
    if (isRunning && (await confirmCrossedNow())) await stopTimer();
    navigation.replace('ReportWait', { ...series, isFromTimer: true });
  }

  async function leaveQueue(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reporting.timer.leaveQuestion'),
      message: t('reporting.timer.leaveMessage'),
      confirmLabel: t('reporting.timer.discard'),
      cancelLabel: t('reporting.timer.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await discardTimer();
  }

  const leaveButton = (
    <Button
      label={t('reporting.timer.leave')}
      variant="plain"
      onPress={leaveQueue}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(
            isRunning ? 'reporting.timer.title' : 'reporting.timer.stoppedTitle'
          )}
          subtitle={crossing && formatSeries(crossing, series)}
          backIcon="collapse"
        />
      }
      footer={
        <>
          <Button
            label={t(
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
            label={t(`reporting.timer.ahead.${series.vehicle}`)}
            value={carsAhead.carsQueueing}
          />
          <FigureTile
            label={t('reporting.lanesOpen')}
            value={carsAhead.lanesOpen}
          />
          <FigureTile
            label={t('reporting.timer.lastCount')}
            value={formatClockTime(carsAhead.countedAtMs)}
          />
        </Row>
      )}
      {isRunning ? (
        <>
          <Row>
            <Button
              label={t(`reporting.timer.countAhead.${series.vehicle}`)}
              icon={CarFront}
              variant="secondary"
              onPress={() => setIsCounting(true)}
              style={styles.countButton}
            />
            <IconButton
              icon={MessageSquarePlus}
              label={t('reporting.timer.comment')}
              onPress={() =>
                navigation.navigate('WriteReview', {
                  crossingId: series.crossingId,
                })
              }
            />
          </Row>
          <Note
            icon={Lock}
            text={t('reporting.timer.backgroundNote')}
            isCentered
          />
        </>
      ) : (
        <Button
          label={t('reporting.timer.resume')}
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
  const { t } = useTranslation();
  const { timer } = useQueueTimer();
  if (timer) return <TimerContent timer={timer} />;
  return (
    <MissingContentScreen
      title={t('reporting.timer.title')}
      message={t('reporting.timer.none')}
    />
  );
}

const styles = StyleSheet.create({ countButton: { flex: 1 } });
