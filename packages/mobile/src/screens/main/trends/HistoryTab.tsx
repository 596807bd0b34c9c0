// History: average waits by hour, weekday, week or month, with a comparison.

import {
  getWeekdayIndex,
  type Trend,
  type TrendBucket,
  type TrendGrouping,
} from '@wayover/shared';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, OfflineBanner, SectionHeading } from '../../../components';
import { DirectionSheet } from '../../../components/reporting/DirectionSheet';
import { ChartPlaceholder } from '../../../components/trends/ChartPlaceholder';
import { ChipChoice } from '../../../components/trends/ChipChoice';
import { HISTORY_CHART_HEIGHT } from '../../../components/trends/HistoryChart';
import { HistoryOptions } from '../../../components/trends/HistoryOptions';
import { HistoryPanel } from '../../../components/trends/HistoryPanel';
import { HistorySummary } from '../../../components/trends/HistorySummary';
import { findNearestFilledIndex } from '../../../helpers/trends/chartScales';
import { useDirectionPrompt } from '../../../hooks/reporting/useDirectionPrompt';
import {
  useCrossingTime,
  type CrossingTime,
} from '../../../hooks/trends/useCrossingTime';
import { useTrend } from '../../../hooks/trends/useTrend';
import { useTrendOptions } from '../../../hooks/trends/useTrendOptions';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { spacing } from '../../../theme';
import type { TrendTabProps } from './tabProps';

type SelectedKeys = Partial<Record<TrendGrouping, TrendBucket['key']>>;

/** Falls back to the bucket that holds the present, or the nearest with inputs. */
function findSelectedIndex(
  { groupBy, buckets }: Trend,
  selectedKeys: SelectedKeys,
  { date, hour }: CrossingTime
): number {
  const index = buckets.findIndex(({ key }) => key === selectedKeys[groupBy]);
  if (index >= 0) return index;
  const lastIndex = buckets.length - 1;
  const currentIndices = {
    hour,
    weekday: getWeekdayIndex(date),
    week: lastIndex,
    month: lastIndex,
  };
  return findNearestFilledIndex(buckets, currentIndices[groupBy]);
}

export function HistoryTab({
  crossing,
  series,
  neighbours,
}: TrendTabProps): ReactElement {
  const navigation = useStackNavigation();
  const directionPrompt = useDirectionPrompt(series);
  const time = useCrossingTime(crossing);
  const [options, setOptions] = useTrendOptions();
  const [selectedKeys, setSelectedKeys] = useState<SelectedKeys>({});
  const [comparedId, setComparedId] = useState<string | null>(null);
  const candidates = neighbours.map(neighbour => neighbour.crossing);
  const compared = candidates.find(({ id }) => id === comparedId);
  const {
    data: trend,
    comparison,
    ...query
  } = useTrend(series, options, compared);

  return (
    <>
      {query.isStale && <OfflineBanner asOf={query.asOf} now={time.now} />}
      <View
        aria-busy={query.isPrevious}
        style={[styles.chartArea, query.isPrevious && styles.superseded]}
      >
        {!trend && (
          <ChartPlaceholder
            blockHeights={[120, HISTORY_CHART_HEIGHT, 64]}
            error={query.error}
            onRetry={query.refetch}
          />
        )}
        {trend?.overall.count === 0 && (
          <EmptyState
            icon={ChartColumn}
            title={translate('trends.history.emptyTitle', {
              days: trend.range,
            })}
            message={translate('trends.history.emptyMessage')}
            action={{
              label: translate('trends.history.reportWait'),
              onPress: () =>
                directionPrompt.runWithDirection(params =>
                  navigation.navigate('ReportWait', params)
                ),
            }}
          />
        )}
        {trend && trend.overall.count > 0 && (
          <>
            <HistoryPanel
              trend={trend}
              comparison={comparison}
              selectedIndex={findSelectedIndex(trend, selectedKeys, time)}
              onSelect={index =>
                setSelectedKeys({ [trend.groupBy]: trend.buckets[index]!.key })
              }
            />
            <HistorySummary trend={trend} />
          </>
        )}
      </View>
      <HistoryOptions options={options} onChange={setOptions} />
      {candidates.length > 0 && (
        <>
          <SectionHeading title={translate('trends.compare.title')} />
          <ChipChoice
            label={translate('trends.compare.title')}
            options={[
              { value: null, label: translate('trends.compare.none') },
              ...candidates.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={compared?.id ?? null}
            onChange={setComparedId}
          />
        </>
      )}
      <DirectionSheet crossing={crossing} prompt={directionPrompt} />
    </>
  );
}

const styles = StyleSheet.create({
  // The height of a loaded chart, so that the options stay under the thumb.
  chartArea: { minHeight: 460, justifyContent: 'center', gap: spacing.md },
  superseded: { opacity: 0.5 },
});
