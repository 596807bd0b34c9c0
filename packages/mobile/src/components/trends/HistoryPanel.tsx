// A trend's chart between the read-out of its selected bucket and its legend.

import { hasEnoughEvidence, type Trend } from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinSpoken } from '../../helpers/format';
import {
  formatBucketTitle,
  formatEvidence,
  formatMean,
  formatPartialLabel,
  formatSpread,
} from '../../helpers/trends/trendText';
import { translate } from '../../i18n';
import { spacing, typeScale, useColors, useScheme } from '../../theme';
import { trendColors } from '../../theme/trendColors';
import { AppText } from '../AppText';
import { HeroCard } from '../Card';
import { WaitFigure } from '../Figure';
import { Row } from '../Row';
import { ChartLegend, LegendSwatch } from './ChartLegend';
import type { ChartSelection } from './ChartSurface';
import { HeroDetail } from './HeroDetail';
import { HistoryChart } from './HistoryChart';
import { StepButton } from './StepButton';

export interface TrendComparison {
  name: string;
  /** Has the same buckets as the main trend. Undefined until it loads. */
  trend: Trend | undefined;
  hasFailed: boolean;
}

interface HistoryPanelProps extends ChartSelection {
  trend: Trend;
  comparison: TrendComparison | undefined;
}

function formatComparedWait(
  { trend, hasFailed }: TrendComparison,
  index: number
): string {
  const bucket = trend?.buckets[index];
  if (!bucket)
    return translate(hasFailed ? 'trends.compare.failed' : 'common.loading');
  return bucket.count === 0 || hasEnoughEvidence(bucket)
    ? formatMean(bucket)
    : translate('trends.compare.thinWait', { wait: formatMean(bucket) });
}

function HistoryLegend({
  trend,
  comparison,
}: Pick<HistoryPanelProps, 'trend' | 'comparison'>): ReactElement {
  const colors = useColors();
  const chartColors = trendColors[useScheme()];
  const filledBuckets = trend.buckets.filter(bucket => bucket.count > 0);
  const solidCount = filledBuckets.filter(hasEnoughEvidence).length;
  return (
    <ChartLegend
      items={[
        {
          label: translate('trends.legend.average'),
          shape: 'bar',
          color: colors.accent,
          isHidden: solidCount === 0,
        },
        {
          label: translate('trends.legend.usualRange'),
          shape: 'block',
          color: chartColors.band,
          isHidden: solidCount === 0,
        },
        {
          label: translate('trends.legend.thin'),
          shape: 'outline',
          color: colors.accent,
          isHidden: solidCount === filledBuckets.length,
        },
        {
          label: translate('trends.noData'),
          shape: 'ring',
          color: colors.secondary,
          isHidden: filledBuckets.length === trend.buckets.length,
        },
        {
          label: formatPartialLabel(trend),
          shape: 'line',
          color: colors.secondary,
          isHidden: !trend.buckets.some(bucket => bucket.isPartial),
        },
        {
          label: comparison?.name ?? '',
          shape: 'dot',
          color: chartColors.comparison,
          isHidden: !comparison,
        },
      ]}
    />
  );
}

export function HistoryPanel({
  trend,
  comparison,
  ...selection
}: HistoryPanelProps): ReactElement {
  const valueCount = trend.buckets.length;
  const bucket = trend.buckets[selection.selectedIndex]!;
  const title = formatBucketTitle(trend, bucket);
  const spread = formatSpread(bucket);
  const evidence =
    bucket.count > 0
      ? formatEvidence(bucket.count, trend.source)
      : translate('trends.history.emptyBucketHint');
  const comparedWait =
    comparison && formatComparedWait(comparison, selection.selectedIndex);

  return (
    <View>
      <HeroCard style={styles.hero}>
        <AppText variant="meta" color="secondary">
          {title}
        </AppText>
        <Row style={styles.figureRow}>
          {bucket.meanMinutes === null ? (
            <AppText variant="largeTitle" style={styles.expanded}>
              {translate('trends.noData')}
            </AppText>
          ) : (
            <WaitFigure
              minutes={bucket.meanMinutes}
              variant="hero"
              isCompact
              style={styles.expanded}
            />
          )}
          <StepButton step={-1} valueCount={valueCount} {...selection} />
          <StepButton step={1} valueCount={valueCount} {...selection} />
        </Row>
        <HeroDetail emphasis={spread} text={evidence} />
        {comparison && (
          <Row style={styles.comparison}>
            <LegendSwatch shape="dot" color={trendColors.dark.comparison} />
            <AppText variant="meta" color="secondary" style={styles.expanded}>
              {comparison.name}
            </AppText>
            <AppText variant="meta" weight="bold">
              {comparedWait}
            </AppText>
          </Row>
        )}
      </HeroCard>
      <HistoryChart
        trend={trend}
        comparedTrend={comparison?.trend}
        valueText={joinSpoken(
          title,
          formatMean(bucket),
          spread,
          evidence,
          comparison?.name,
          comparedWait
        )}
        {...selection}
      />
      <HistoryLegend trend={trend} comparison={comparison} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 0, paddingVertical: spacing.md },
  figureRow: { minHeight: typeScale.hero.lineHeight + spacing.sm },
  expanded: { flex: 1 },
  comparison: { paddingTop: spacing.xs },
});
