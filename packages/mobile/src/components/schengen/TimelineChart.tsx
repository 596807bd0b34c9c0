// The timeline's days left as a step chart, on a scale from 0 to 90.

import { SCHENGEN_LIMIT_DAYS, type TimelineDay } from '@wayover/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { AppText, Row } from '..';
import { formatDate } from '../../helpers/format';
import { createThemedStyles, useColors } from '../../theme';

const PLOT_HEIGHT = 72;
const DAYS_PER_LABEL = 60;

interface TimelineChartProps {
  timeline: TimelineDay[];
}

/** One unit of the view box is one date across and one day left up. */
function buildAreaPoints(timeline: TimelineDay[]): string {
  const steps = timeline.map(({ left }, index) => {
    const y = SCHENGEN_LIMIT_DAYS - left;
    return `${index},${y} ${index + 1},${y}`;
  });
  return [
    `0,${SCHENGEN_LIMIT_DAYS}`,
    ...steps,
    `${timeline.length},${SCHENGEN_LIMIT_DAYS}`,
  ].join(' ');
}

function AxisLabel({ text }: { text: string | number }): ReactElement {
  return (
    <AppText variant="caption" color="secondary" align="right">
      {text}
    </AppText>
  );
}

/** Hidden from screen readers, because the list below has the same figures. */
export function TimelineChart({ timeline }: TimelineChartProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const labelledDays = timeline.filter(
    (_day, index) => index % DAYS_PER_LABEL === 0
  );

  return (
    <Row aria-hidden align="flex-start">
      <View style={styles.valueAxis}>
        <AxisLabel text={SCHENGEN_LIMIT_DAYS} />
        <AxisLabel text={0} />
      </View>
      <View style={styles.chart}>
        <View style={styles.plot}>
          <Svg
            width="100%"
            height={PLOT_HEIGHT}
            viewBox={`0 0 ${timeline.length} ${SCHENGEN_LIMIT_DAYS}`}
            preserveAspectRatio="none"
          >
            <Polygon points={buildAreaPoints(timeline)} fill={colors.accent} />
          </Svg>
        </View>
        <Row justify="space-between">
          {labelledDays.map(({ date }) => (
            <AxisLabel key={date} text={formatDate(date)} />
          ))}
        </Row>
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  valueAxis: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  chart: { flex: 1, gap: 6 },
  plot: { overflow: 'hidden', borderRadius: 6, backgroundColor: colors.fill },
}));
