// One date of the timeline: what happens on it, and the days left as a bar.

import {
  countDaysOverLimit,
  SCHENGEN_LIMIT_DAYS,
  type TimelineDay,
} from '@wayover/shared';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n';
import { AppText, Figure, Row } from '..';
import { formatDay, joinDetails, joinSpoken } from '../../helpers/format';
import { formatDayCount } from '../../helpers/schengen/stayText';
import {
  createThemedStyles,
  radii,
  spacing,
  useHasLargeText,
} from '../../theme';

interface TimelineRowProps {
  day: TimelineDay;
  isToday: boolean;
}

export const TimelineRow = memo(function TimelineRow({
  day,
  isToday,
}: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const daysOverLimit = countDaysOverLimit(day.used);
  const isOverstay = day.isInside && daysOverLimit > 0;
  const details = joinDetails(
    isToday && translate('schengen.timeline.today'),
    daysOverLimit > 0
      ? translate('schengen.timeline.overstay', {
          days: formatDayCount(daysOverLimit),
        })
      : joinDetails(
          day.isInside && translate('schengen.timeline.inside'),
          day.freesDay && translate('schengen.timeline.frees')
        )
  );
  const legalColor = day.freesDay ? 'accent' : 'secondary';

  return (
    <Row
      accessible
      role="group"
      aria-label={joinSpoken(
        formatDay(day.date),
        translate('schengen.balance.left', { count: day.left }),
        details
      )}
      gap="md"
      style={[styles.row, day.freesDay && styles.freeingRow]}
    >
      <View style={styles.titles}>
        <AppText variant="row">{formatDay(day.date)}</AppText>
        {details !== '' && (
          <AppText variant="meta" color={isOverstay ? 'error' : legalColor}>
            {details}
          </AppText>
        )}
      </View>
      {!hasLargeText && (
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              { width: `${(100 * day.left) / SCHENGEN_LIMIT_DAYS}%` },
            ]}
          />
        </View>
      )}
      <Figure
        value={day.left}
        unit={translate('schengen.timeline.leftUnit')}
        variant="heading"
        align="right"
        style={styles.figure}
      />
    </Row>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 48,
    marginBottom: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
  freeingRow: { backgroundColor: colors.accentTint },
  titles: { flex: 2 },
  track: {
    flex: 1,
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  bar: { flex: 1, borderRadius: radii.round, backgroundColor: colors.accent },
  figure: { minWidth: 50 },
}));
