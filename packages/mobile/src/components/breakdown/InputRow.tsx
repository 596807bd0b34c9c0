// One report or reading: its time, its wait and its share of the estimate.

import { truncateToMinute, type QueueReading } from '@wayover/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BreakdownInput } from '../../helpers/breakdown/breakdownInputs';
import {
  formatAge,
  formatClockTime,
  formatWait,
  joinDetails,
  joinSpoken,
} from '../../helpers/format';
import { translate } from '../../i18n';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useHasLargeText,
  useIsNarrow,
} from '../../theme';
import { AppText, Row, Touchable } from '..';

const BAR_WIDTH = 40;
const BAR_HEIGHT = 6;

interface InputRowProps {
  input: BreakdownInput;
  /** The weight that fills the share bar. */
  maxWeight: number;
  now: Date;
  isOwn: boolean;
  showsThroughput: boolean;
  onPress: () => void;
}

function formatQueue({
  vehicle,
  carsQueueing,
  lanesOpen,
}: QueueReading): string {
  return translate('breakdown.queue', {
    vehicles: translate(`breakdown.vehicles.${vehicle}`, {
      count: carsQueueing,
    }),
    lanes: translate('breakdown.lanes', { count: lanesOpen }),
  });
}

export function InputRow({
  input,
  maxWeight,
  now,
  isOwn,
  showsThroughput,
  onPress,
}: InputRowProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const { kind, minutes, percent, reading, source, timeMs, weight } = input;

  const time = formatClockTime(timeMs);
  const description = reading
    ? formatQueue(reading)
    : formatAge(truncateToMinute(new Date(timeMs)), now);
  const share =
    percent === 0
      ? translate('breakdown.shareUnderOnePercent')
      : translate('breakdown.share', { percent });
  const note = joinDetails(
    isOwn && translate('breakdown.ownInput'),
    source && translate('breakdown.source', { source }),
    reading &&
      showsThroughput &&
      translate('breakdown.rowThroughput', { throughput: reading.throughput })
  );
  const secondLine = joinDetails(hasLargeText && description, note);
  const barWidth = Math.max(BAR_HEIGHT, (BAR_WIDTH * weight) / maxWeight);

  return (
    <Touchable
      aria-label={joinSpoken(
        secondLine,
        time,
        !hasLargeText && description,
        formatWait(minutes),
        translate('breakdown.spokenShare', { share })
      )}
      accessibilityHint={
        isOwn
          ? translate('breakdown.withdrawHint')
          : translate('breakdown.flagHint')
      }
      onPress={onPress}
      style={styles.row}
    >
      {secondLine !== '' && (
        <AppText variant="meta" color="secondary">
          {secondLine}
        </AppText>
      )}
      <Row justify="space-between" wraps={hasLargeText}>
        <AppText variant="control" weight="bold" isTabular>
          {time}
        </AppText>
        {!hasLargeText && (
          <AppText
            variant="control"
            color="secondary"
            style={styles.description}
          >
            {description}
          </AppText>
        )}
        <AppText variant="control" weight="bold" isTabular>
          {formatWait(minutes)}
        </AppText>
        {!isNarrow && (
          <View style={styles.track}>
            <View style={[styles.bar, styles[kind], { width: barWidth }]} />
          </View>
        )}
        <AppText variant="control" align="right" isTabular style={styles.share}>
          {share}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    // The second line is first in the tree, as it is in the spoken label.
    flexDirection: 'column-reverse',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  description: { flex: 1 },
  track: {
    width: BAR_WIDTH,
    marginLeft: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  bar: { height: BAR_HEIGHT, borderRadius: radii.round },
  report: { backgroundColor: colors.accent },
  reading: { backgroundColor: colors.text },
  share: { minWidth: 38 },
}));
