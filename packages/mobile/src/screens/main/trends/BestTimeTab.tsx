// Best time: the forecast with its best window, and the usual week.

import {
  getHourOfWeek,
  MIN_FORECAST_OBSERVATIONS,
  MIN_FORECAST_SPAN_DAYS,
  MINUTE_MS,
  USUAL_WEEK_RANGE_DAYS,
} from '@wayover/shared';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useState, type ReactElement } from 'react';

import { EmptyState, OfflineBanner, SectionHeading } from '../../../components';
import { ChartPlaceholder } from '../../../components/trends/ChartPlaceholder';
import { FORECAST_CHART_HEIGHT } from '../../../components/trends/ForecastChart';
import {
  HEATMAP_HEIGHT,
  WeekHeatmap,
} from '../../../components/trends/WeekHeatmap';
import { listRemainingHours } from '../../../helpers/trends/forecastPeriod';
import { toSeriesInput } from '../../../hooks/trends/seriesInput';
import { useCrossingTime } from '../../../hooks/trends/useCrossingTime';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { translate } from '../../../i18n';
import { ForecastSection } from './ForecastSection';
import type { TrendTabProps } from './tabProps';

const FORECAST_REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

export function BestTimeTab(props: TrendTabProps): ReactElement {
  const { now, date, hour } = useCrossingTime(props.crossing);
  const [selectedCell, setSelectedCell] = useState<number | null>(null);
  const input = toSeriesInput(props.series);
  const usualWeek = useApiQuery('getUsualWeek', input);
  const forecast = useApiQuery('getForecast', input, {
    refetchInterval: FORECAST_REFETCH_INTERVAL_MS,
  });

  // An empty week, or a second error, would only repeat the forecast's message.
  const hasWeekSection = usualWeek.data
    ? usualWeek.data.hours.some(cell => cell.count > 0)
    : forecast.data !== undefined || forecast.error === null;

  function renderForecast(): ReactElement {
    const hours = listRemainingHours(forecast.data?.hours ?? [], now);
    if (hours.length > 0)
      return (
        <ForecastSection {...props} hours={hours} isStale={forecast.isStale} />
      );

    return forecast.data?.hours.length === 0 ? (
      <EmptyState
        icon={ChartSpline}
        title={translate('trends.bestTime.noForecastTitle')}
        message={translate('trends.bestTime.noForecastMessage', {
          minimum: MIN_FORECAST_OBSERVATIONS,
          days: MIN_FORECAST_SPAN_DAYS,
          inputCount: forecast.data.inputCount,
        })}
      />
    ) : (
      <ChartPlaceholder
        blockHeights={[44, 124, FORECAST_CHART_HEIGHT, 56]}
        error={forecast.error}
        onRetry={() => Promise.all([forecast.refetch(), usualWeek.refetch()])}
      />
    );
  }

  return (
    <>
      {forecast.isStale && <OfflineBanner asOf={forecast.asOf} now={now} />}
      {renderForecast()}
      {hasWeekSection && (
        <>
          <SectionHeading
            title={translate('trends.usualWeek.title')}
            note={translate('trends.usualWeek.note', {
              days: USUAL_WEEK_RANGE_DAYS,
            })}
          />
          {usualWeek.data ? (
            <WeekHeatmap
              cells={usualWeek.data.hours}
              selectedIndex={selectedCell ?? getHourOfWeek(date, hour)}
              onSelect={setSelectedCell}
            />
          ) : (
            <ChartPlaceholder
              blockHeights={[HEATMAP_HEIGHT, 74]}
              error={usualWeek.error}
              onRetry={usualWeek.refetch}
            />
          )}
        </>
      )}
    </>
  );
}
