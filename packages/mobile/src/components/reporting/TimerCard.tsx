// The hero card of the queue timer: the time waited and the time likely left.

import { MINUTE_MS, SECOND_MS } from '@wayover/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n';
import { AppText, HeroCard, Row } from '..';
import {
  formatClockTime,
  formatTimestamp,
  formatWait,
} from '../../helpers/format';
import { formatWaitMs } from '../../helpers/reporting/describeInput';
import {
  formatElapsed,
  getElapsedMs,
  type QueueTimer,
} from '../../helpers/reporting/queueTimer';
import { useNow } from '../../hooks/useNow';
import { brandColors, radii, spacing } from '../../theme';
import { QueueIllustration } from './QueueIllustration';

interface TimerCardProps {
  timer: QueueTimer;
  expectedWaitMs: number | null;
}

export function TimerCard({
  timer,
  expectedWaitMs,
}: TimerCardProps): ReactNode {
  const elapsedMs = getElapsedMs(timer, useNow(SECOND_MS));
  const elapsedText = formatElapsed(elapsedMs);
  const isStopped = timer.crossedAtMs !== null;
  const totalWaitMs = isStopped ? elapsedMs : expectedWaitMs;
  const isEndKnown = totalWaitMs !== null && totalWaitMs >= elapsedMs;

  function getStatusText(): string {
    if (isStopped) return translate('reporting.timer.notReported');
    if (expectedWaitMs === null) return translate('reporting.timer.noEstimate');
    if (elapsedMs >= expectedWaitMs)
      return translate('reporting.timer.overdue');
    const wait = formatWait(
      Math.ceil((expectedWaitMs - elapsedMs) / MINUTE_MS)
    );
    return translate('reporting.timer.remaining', { wait });
  }

  function getProgress(): number | null {
    if (totalWaitMs === null) return null;
    return elapsedMs >= totalWaitMs ? 1 : elapsedMs / totalWaitMs;
  }

  return (
    <HeroCard>
      <View style={styles.summary}>
        <Row>
          {!isStopped && <View style={styles.dot} />}
          <AppText variant="row" weight="medium" color="secondary">
            {translate(
              isStopped
                ? 'reporting.report.youWaited'
                : 'reporting.timer.waitingFor'
            )}
          </AppText>
        </Row>
        <AppText
          role="timer"
          aria-label={formatWaitMs(elapsedMs)}
          variant="display"
          isTabular
          style={elapsedText.length > 'mm:ss'.length && styles.figureWithHours}
        >
          {elapsedText}
        </AppText>
        <AppText
          variant="title"
          weight="semibold"
          color="accent"
          align="center"
        >
          {getStatusText()}
        </AppText>
      </View>
      <QueueIllustration progress={getProgress()} />
      <Row justify="space-between" wraps>
        <View accessible>
          <AppText variant="title">{formatClockTime(timer.joinedAtMs)}</AppText>
          <AppText variant="meta" color="secondary">
            {translate('reporting.timer.joined')}
          </AppText>
        </View>
        {isEndKnown && (
          <View accessible>
            <AppText variant="title" align="right">
              {formatTimestamp(
                timer.joinedAtMs + totalWaitMs,
                timer.joinedAtMs
              )}
            </AppText>
            <AppText variant="meta" color="secondary" align="right">
              {translate(
                isStopped
                  ? 'reporting.report.crossed'
                  : 'reporting.timer.likelyThrough'
              )}
            </AppText>
          </View>
        )}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingTop: spacing.sm },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: brandColors.lightBlue,
  },
  // "12:31:08" fits a 320 pt screen at this size.
  figureWithHours: { fontSize: 56, letterSpacing: -2.5 },
});
