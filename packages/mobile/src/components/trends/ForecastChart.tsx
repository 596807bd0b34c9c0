// The forecast as a line in its band, with the best window and the selected hour.

import { hasEnoughEvidence, type ForecastHour } from '@wayover/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  G,
  Line,
  Polygon,
  Polyline,
  Rect,
} from 'react-native-svg';

import {
  formatHour,
  formatWait,
  formatWaitRange,
  joinSpoken,
} from '../../helpers/format';
import {
  createWaitTicks,
  selectWaitUnit,
} from '../../helpers/trends/chartScales';
import { formatWeekday } from '../../helpers/trends/trendText';
import { translate } from '../../i18n';
import { useColors, useScheme } from '../../theme';
import { trendColors } from '../../theme/trendColors';
import { ChartLegend } from './ChartLegend';
import { ChartLabel } from './ChartMarks';
import { ChartSurface, type ChartSelection } from './ChartSurface';

export const FORECAST_CHART_HEIGHT = 170;

const PADDING = { top: 24, right: 6, bottom: 26, left: 30 };
const BASELINE_Y = FORECAST_CHART_HEIGHT - PADDING.bottom;
const LABEL_Y = BASELINE_Y + 13;
const LABEL_INTERVAL_HOURS = 6;
/** The number of hours that a label needs to clear its neighbour. */
const LABEL_CLEARANCE_HOURS = 4;

interface ForecastChartProps extends ChartSelection {
  hours: ForecastHour[];
  bestHours: ForecastHour[];
  startsNow: boolean;
}

function getHourWidth(width: number, hourCount: number): number {
  return (width - PADDING.left - PADDING.right) / hourCount;
}

function ForecastDrawing({
  hours,
  bestHours,
  startsNow,
  selectedIndex,
  width,
}: ForecastChartProps & { width: number }): ReactElement {
  const colors = useColors();
  const { band } = trendColors[useScheme()];
  const ticks = createWaitTicks(
    Math.max(...hours.map(hour => hour.highMinutes))
  );
  const maxMinutes = ticks.at(-1)!;
  const unit = selectWaitUnit(maxMinutes);
  const hourWidth = getHourWidth(width, hours.length);

  const getX = (index: number): number =>
    PADDING.left + (index + 0.5) * hourWidth;
  const getY = (minutes: number): number =>
    BASELINE_Y - (minutes / maxMinutes) * (BASELINE_Y - PADDING.top);
  const listPoints = (
    field: 'minutes' | 'lowMinutes' | 'highMinutes'
  ): string[] =>
    hours.map((hour, index) => `${getX(index)},${getY(hour[field])}`);
  const hasLabel = ({ hour }: ForecastHour, index: number): boolean =>
    hour % LABEL_INTERVAL_HOURS === 0 &&
    index < hours.length - 1 &&
    (!startsNow || index >= LABEL_CLEARANCE_HOURS);
  const bestStartX = bestHours[0] && getX(hours.indexOf(bestHours[0]) - 0.5);
  const bestWidth = bestHours.length * hourWidth;

  return (
    <Svg width={width} height={FORECAST_CHART_HEIGHT}>
      {bestStartX !== undefined && (
        <G>
          <Rect
            x={bestStartX}
            width={bestWidth}
            height={BASELINE_Y}
            rx={8}
            fill={colors.goodTint}
          />
          <ChartLabel
            x={bestStartX + bestWidth / 2}
            y={PADDING.top / 2}
            text={translate('trends.bestTime.best')}
            color="good"
          />
        </G>
      )}
      <ChartLabel
        x={PADDING.left - 8}
        y={7}
        text={translate(`trends.units.${unit.name}`)}
        anchor="end"
      />
      {ticks.map(minutes => (
        <G key={minutes}>
          <Line
            x1={PADDING.left}
            x2={width}
            y1={getY(minutes)}
            y2={getY(minutes)}
            stroke={colors.divider}
          />
          <ChartLabel
            x={PADDING.left - 8}
            y={getY(minutes)}
            text={String(minutes / unit.minutes)}
            anchor="end"
          />
        </G>
      ))}
      <Polygon
        points={[
          ...listPoints('highMinutes'),
          ...listPoints('lowMinutes').reverse(),
        ].join(' ')}
        fill={band}
        stroke={band}
        strokeLinejoin="round"
        opacity={0.85}
      />
      <Polyline
        points={listPoints('minutes').join(' ')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {hours.map((hour, index) => (
        <G key={hour.startsAt}>
          {!hasEnoughEvidence(hour) && (
            <Circle
              cx={getX(index)}
              cy={getY(hour.minutes)}
              r={3}
              fill={colors.page}
              stroke={colors.accent}
            />
          )}
          {hasLabel(hour, index) && (
            <ChartLabel
              x={getX(index)}
              y={LABEL_Y}
              text={
                hour.hour === 0 && index > 0
                  ? formatWeekday(hour.date)
                  : formatHour(hour.hour)
              }
            />
          )}
        </G>
      ))}
      {startsNow && (
        <ChartLabel
          x={getX(0)}
          y={LABEL_Y}
          text={translate('trends.bestTime.now')}
          color="text"
        />
      )}
      <Circle
        cx={getX(selectedIndex)}
        cy={getY(hours[selectedIndex]!.minutes)}
        r={6}
        fill={colors.text}
        stroke={colors.page}
        strokeWidth={2}
      />
    </Svg>
  );
}

export function ForecastChart(props: ForecastChartProps): ReactElement {
  const { hours, selectedIndex, onSelect } = props;
  const colors = useColors();
  const { band } = trendColors[useScheme()];
  const selected = hours[selectedIndex]!;

  return (
    <View>
      <ChartSurface
        label={translate('trends.bestTime.forecastTitle')}
        valueText={joinSpoken(
          formatWeekday(selected.date, 'long'),
          formatHour(selected.hour),
          translate('trends.about', { wait: formatWait(selected.minutes) }),
          translate('trends.arrival.likelyRange', {
            range: formatWaitRange(selected.lowMinutes, selected.highMinutes),
          })
        )}
        valueCount={hours.length}
        height={FORECAST_CHART_HEIGHT}
        selectedIndex={selectedIndex}
        onSelect={onSelect}
        getIndexAt={({ x }, width) =>
          Math.floor((x - PADDING.left) / getHourWidth(width, hours.length))
        }
        renderChart={width => <ForecastDrawing {...props} width={width} />}
      />
      <ChartLegend
        items={[
          {
            label: translate('trends.legend.forecast'),
            shape: 'line',
            color: colors.accent,
          },
          {
            label: translate('trends.legend.band'),
            shape: 'block',
            color: band,
          },
          {
            label: translate('trends.legend.thin'),
            shape: 'ring',
            color: colors.accent,
            isHidden: hours.every(hasEnoughEvidence),
          },
        ]}
      />
    </View>
  );
}
