// The bar chart of a trend. chart-kit lays out the scales, grid and wait axis,
// and HistoryBar draws each bucket.

import { hasEnoughEvidence, type Trend } from '@wayover/shared';
import { useCallback, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import {
  MIN_SCALE_MINUTES,
  selectWaitUnit,
} from '../../helpers/trends/chartScales';
import {
  formatAxisHour,
  formatBucketLabel,
} from '../../helpers/trends/trendText';
import { translate } from '../../i18n';
import { typeScale, useColors } from '../../theme';
import { AppText } from '../AppText';
import { ChartSurface, type ChartSelection } from './ChartSurface';
import { HistoryBar } from './HistoryBar';

export const HISTORY_CHART_HEIGHT = 250;

/** Leaves room above the tallest bar for the unit label. */
const HEADROOM_RATIO = 1.06;
const MAX_LABEL_COUNTS = { hour: 6, weekday: 7, week: 5, month: 7 };
/** chart-kit pads both sides of its plot. This aligns it with the page. */
const HORIZONTAL_BLEED = 8;

interface HistoryChartProps extends ChartSelection {
  trend: Trend;
  comparedTrend: Trend | undefined;
  valueText: string;
}

/** Labels every few buckets, and leaves room around the selected one. */
function getAxisLabel(
  trend: Trend,
  index: number,
  selectedIndex: number
): string | null {
  const interval = Math.ceil(
    trend.buckets.length / MAX_LABEL_COUNTS[trend.groupBy]
  );
  const distance = Math.abs(index - selectedIndex);
  const minDistance = trend.groupBy === 'hour' ? 3 : interval;
  if (distance > 0 && (index % interval !== 0 || distance < minDistance))
    return null;
  return trend.groupBy === 'hour'
    ? formatAxisHour(index)
    : formatBucketLabel(trend, trend.buckets[index]!);
}

function findNearestIndex(positions: number[], x: number): number {
  const distances = positions.map(position => Math.abs(position - x));
  return distances.indexOf(Math.min(...distances));
}

export function HistoryChart({
  trend,
  comparedTrend,
  valueText,
  selectedIndex,
  onSelect,
}: HistoryChartProps): ReactElement {
  const colors = useColors();
  const barCenters = useRef<number[]>([]);
  const recordCenter = useCallback((index: number, centerX: number) => {
    barCenters.current[index] = centerX;
  }, []);

  const topMinutes = trend.buckets.map((bucket, index) =>
    Math.max(
      bucket.meanMinutes ?? 0,
      hasEnoughEvidence(bucket) ? bucket.highMinutes! : 0,
      comparedTrend?.buckets[index]?.meanMinutes ?? 0
    )
  );
  const maxMinutes = Math.max(MIN_SCALE_MINUTES, ...topMinutes);
  const unit = selectWaitUnit(maxMinutes);
  const maxValue = maxMinutes / unit.minutes;

  const renderChart = (width: number): ReactElement => (
    <>
      <BarChart
        data={topMinutes.map((minutes, index) => ({
          index,
          top: minutes / unit.minutes,
        }))}
        xKey="index"
        yKey="top"
        width={width}
        height={HISTORY_CHART_HEIGHT}
        yDomain={[0, maxValue * HEADROOM_RATIO]}
        yTickCount={4}
        barWidthRatio={0.96}
        showXAxisLabels={false}
        theme={{
          background: 'transparent',
          plotBackground: 'transparent',
          grid: colors.divider,
          mutedText: colors.secondary,
          typography: {
            fontFamily: typeScale.caption.fontFamily,
            axisLabelSize: typeScale.caption.fontSize,
          },
        }}
        renderBar={({ bar }) => (
          <HistoryBar
            index={bar.dataIndex}
            bucket={trend.buckets[bar.dataIndex]!}
            comparedBucket={comparedTrend?.buckets[bar.dataIndex]}
            label={getAxisLabel(trend, bar.dataIndex, selectedIndex)}
            isSelected={bar.dataIndex === selectedIndex}
            centerX={bar.x + bar.width / 2}
            baselineY={bar.baselineY}
            slotWidth={bar.width}
            chartWidth={width}
            pixelsPerMinute={bar.height / (topMinutes[bar.dataIndex] || 1)}
            onPositioned={recordCenter}
          />
        )}
      />
      <AppText
        variant="caption"
        color="secondary"
        allowFontScaling={false}
        style={styles.unit}
      >
        {translate(`trends.units.${unit.name}`)}
      </AppText>
    </>
  );

  return (
    <View style={styles.chart}>
      <ChartSurface
        label={translate(`trends.history.chartLabels.${trend.groupBy}`)}
        valueText={valueText}
        valueCount={trend.buckets.length}
        height={HISTORY_CHART_HEIGHT}
        selectedIndex={selectedIndex}
        onSelect={onSelect}
        getIndexAt={({ x }) =>
          findNearestIndex(barCenters.current.slice(0, trend.buckets.length), x)
        }
        renderChart={renderChart}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginLeft: -HORIZONTAL_BLEED, marginTop: -1 },
  unit: { position: 'absolute', top: 0, left: HORIZONTAL_BLEED },
});
