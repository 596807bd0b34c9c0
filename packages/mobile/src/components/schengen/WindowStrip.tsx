// The last 180 days as a strip, with a block for each run of counted days.

import {
  addCalendarDays,
  SCHENGEN_WINDOW_DAYS,
  type CalendarDate,
  type WindowSegment,
} from '@wayover/shared';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { translate } from '../../i18n';
import { AppText, Row } from '..';
import { formatDate } from '../../helpers/format';
import { createThemedStyles, useHasLargeText } from '../../theme';

/** A narrower block has no room for its number. */
const MIN_LABELLED_DAYS = 7;

interface WindowStripProps {
  segments: WindowSegment[];
  today: CalendarDate;
}

function getWindowShare(dayCount: number): DimensionValue {
  return `${(100 * dayCount) / SCHENGEN_WINDOW_DAYS}%`;
}

export function WindowStrip({
  segments,
  today,
}: WindowStripProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const firstDate = addCalendarDays(today, 1 - SCHENGEN_WINDOW_DAYS);

  return (
    <View aria-hidden style={styles.strip}>
      <View style={styles.track}>
        {segments.map(({ offset, dayCount }) => (
          <View
            key={offset}
            style={[
              styles.segment,
              { left: getWindowShare(offset), width: getWindowShare(dayCount) },
            ]}
          >
            {dayCount >= MIN_LABELLED_DAYS && (
              <AppText
                variant="caption"
                weight="bold"
                color="onAccent"
                align="center"
                allowFontScaling={false}
                style={styles.segmentLabel}
              >
                {dayCount}
              </AppText>
            )}
          </View>
        ))}
      </View>
      <Row justify="space-between" wraps>
        <AppText variant="caption" color="secondary">
          {formatDate(firstDate)}
        </AppText>
        {!hasLargeText && (
          <AppText variant="caption" color="secondary">
            {translate('schengen.balance.window')}
          </AppText>
        )}
        <AppText variant="caption" weight="semibold">
          {translate('schengen.balance.today', { date: formatDate(today) })}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { gap: 6 },
  track: { height: 26, borderRadius: 6, backgroundColor: colors.fill },
  segment: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    backgroundColor: colors.accent,
  },
  segmentLabel: { minWidth: 28 },
}));
