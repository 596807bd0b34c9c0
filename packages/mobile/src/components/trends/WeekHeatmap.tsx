// The usual week as a grid of 7 days by 24 hours, with its legend and read-out.

import {
  DAYS_PER_WEEK,
  hasEnoughEvidence,
  HOURS_PER_DAY,
  type WaitStatistics,
} from '@wayover/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { getWeekdayName, joinDetails, joinSpoken } from '../../helpers/format';
import {
  clampIndex,
  createHeatmapLimits,
  selectWaitUnit,
} from '../../helpers/trends/chartScales';
import {
  formatAxisHour,
  formatEvidence,
  formatHourSpan,
  formatMean,
} from '../../helpers/trends/trendText';
import { translate } from '../../i18n';
import { useColors, useScheme } from '../../theme';
import { trendColors } from '../../theme/trendColors';
import { ChartLegend, type LegendItem } from './ChartLegend';
import { ChartLabel, GapRing } from './ChartMarks';
import { ChartSurface, type ChartSelection } from './ChartSurface';
import { StepReadout } from './StepReadout';

const PADDING = { top: 2, right: 2, bottom: 24, left: 30 };
const ROW_HEIGHT = 21;
const GRID_BOTTOM = PADDING.top + DAYS_PER_WEEK * ROW_HEIGHT;
const LABELLED_HOURS = [0, 4, 8, 12, 16, 20];

export const HEATMAP_HEIGHT = GRID_BOTTOM + PADDING.bottom;

interface WeekHeatmapProps extends ChartSelection {
  /** One per hour of the week. */
  cells: WaitStatistics[];
}

interface HeatmapGridProps extends WeekHeatmapProps {
  limits: number[];
  width: number;
}

function getColumnWidth(width: number): number {
  return (width - PADDING.left - PADDING.right) / HOURS_PER_DAY;
}

function getRowIndex(hourOfWeek: number): number {
  return Math.floor(hourOfWeek / HOURS_PER_DAY);
}

function getCellIndexAt(
  { x, y }: { x: number; y: number },
  width: number
): number {
  const row = Math.floor((y - PADDING.top) / ROW_HEIGHT);
  const column = Math.floor((x - PADDING.left) / getColumnWidth(width));
  return (
    clampIndex(row, DAYS_PER_WEEK) * HOURS_PER_DAY +
    clampIndex(column, HOURS_PER_DAY)
  );
}

function HeatmapGrid({
  cells,
  limits,
  selectedIndex,
  width,
}: HeatmapGridProps): ReactElement {
  const colors = useColors();
  const { heatmap } = trendColors[useScheme()];
  const columnWidth = getColumnWidth(width);

  const getCenter = (index: number): { x: number; y: number } => ({
    x: PADDING.left + ((index % HOURS_PER_DAY) + 0.5) * columnWidth,
    y: PADDING.top + (getRowIndex(index) + 0.5) * ROW_HEIGHT,
  });
  const getRect = (index: number, scale: number): object => {
    const { x, y } = getCenter(index);
    const size = { width: columnWidth * scale, height: ROW_HEIGHT * scale };
    return {
      ...size,
      x: x - size.width / 2,
      y: y - size.height / 2,
      rx: 4 * scale,
    };
  };
  const getFill = (minutes: number): string =>
    heatmap[limits.filter(limit => minutes >= limit).length]!;

  return (
    <Svg width={width} height={HEATMAP_HEIGHT}>
      {Array.from({ length: DAYS_PER_WEEK }, (_, row) => (
        <ChartLabel
          key={row}
          x={0}
          y={getCenter(row * HOURS_PER_DAY).y}
          text={getWeekdayName(row + 1)}
          anchor="start"
          color={row === getRowIndex(selectedIndex) ? 'text' : 'secondary'}
        />
      ))}
      {LABELLED_HOURS.map(hour => (
        <ChartLabel
          key={hour}
          x={getCenter(hour).x}
          y={GRID_BOTTOM + 10}
          text={formatAxisHour(hour)}
        />
      ))}
      {cells.map((cell, index) =>
        cell.meanMinutes === null ? (
          <GapRing key={index} {...getCenter(index)} radius={2.25} />
        ) : (
          <Rect
            key={index}
            {...getRect(index, hasEnoughEvidence(cell) ? 0.88 : 0.5)}
            fill={getFill(cell.meanMinutes)}
          />
        )
      )}
      <Rect
        {...getRect(selectedIndex, 1.1)}
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
      />
    </Svg>
  );
}

function HeatmapLegend({
  cells,
  limits,
}: Pick<HeatmapGridProps, 'cells' | 'limits'>): ReactElement {
  const colors = useColors();
  const { heatmap } = trendColors[useScheme()];
  const unit = selectWaitUnit(limits.at(-1)!);
  const values = limits.map(limit => limit / unit.minutes);
  const filledCells = cells.filter(cell => cell.count > 0);

  const formatLevel = (level: number): string => {
    const [start, end] = [values[level - 1], values[level]];
    if (start === undefined)
      return translate('trends.usualWeek.under', { limit: end! });
    if (end !== undefined) return translate('trends.span', { start, end });
    return translate('trends.usualWeek.over', {
      limit: start,
      unit: translate(`trends.units.${unit.name}`),
    });
  };

  return (
    <ChartLegend
      items={[
        ...heatmap.map((color, level): LegendItem => ({
          label: formatLevel(level),
          shape: 'block',
          color,
        })),
        {
          label: translate('trends.legend.thin'),
          shape: 'smallBlock',
          color: colors.fieldBorder,
          isHidden: filledCells.every(hasEnoughEvidence),
        },
        {
          label: translate('trends.noData'),
          shape: 'ring',
          color: colors.secondary,
          isHidden: filledCells.length === cells.length,
        },
      ]}
    />
  );
}

export function WeekHeatmap(props: WeekHeatmapProps): ReactElement {
  const { cells, selectedIndex, onSelect } = props;
  const limits = createHeatmapLimits(cells);
  const selection = { selectedIndex, onSelect, valueCount: cells.length };
  const cell = cells[selectedIndex]!;
  const isEmpty = cell.count === 0;
  const title = isEmpty
    ? translate('trends.noData')
    : translate('trends.usualWeek.mean', { wait: formatMean(cell) });
  const details = [
    translate('trends.usualWeek.cell', {
      weekday: getWeekdayName(getRowIndex(selectedIndex) + 1, 'long'),
      hours: formatHourSpan(selectedIndex % HOURS_PER_DAY),
    }),
    isEmpty
      ? translate('trends.history.emptyBucket')
      : joinDetails(
          !hasEnoughEvidence(cell) && translate('trends.tooFew'),
          formatEvidence(cell.count)
        ),
  ];

  return (
    <>
      <View>
        <ChartSurface
          label={translate('trends.usualWeek.title')}
          valueText={joinSpoken(title, ...details)}
          height={HEATMAP_HEIGHT}
          getIndexAt={getCellIndexAt}
          renderChart={width => (
            <HeatmapGrid {...props} limits={limits} width={width} />
          )}
          {...selection}
        />
        <HeatmapLegend cells={cells} limits={limits} />
      </View>
      <StepReadout title={title} details={details} {...selection} />
    </>
  );
}
