// The inputs of an estimate over its 3-hour window. A dot's area is its weight.

import { ESTIMATE_WINDOW_MS, HOUR_MS } from '@wayover/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import {
  getMaxWeight,
  type BreakdownInput,
} from '../../helpers/breakdown/breakdownInputs';
import { computeWaitTicks } from '../../helpers/breakdown/waitTicks';
import {
  formatAge,
  formatClockTime,
  formatCompactWait,
  formatWaitRange,
} from '../../helpers/format';
import { translate } from '../../i18n';
import { brandColors, useColors } from '../../theme';
import { ChartLabel } from '../trends/ChartMarks';
import { InputDot } from './InputMark';

const HEIGHT = 176;
const MAX_DOT_RADIUS = 11;
const MIN_DOT_RADIUS = 3;
const MARGINS = { top: 12, right: 12, bottom: 30, left: 54 };
const TICK_HOURS_AGO = [3, 2, 1, 0];
const TIME_LABEL_Y = HEIGHT - 8;
export const ESTIMATE_LINE_STYLE = {
  stroke: brandColors.amber,
  strokeWidth: 1.5,
  strokeDasharray: '5 4',
};

export interface DotPlotProps {
  inputs: BreakdownInput[];
  estimateMinutes: number;
  /** The right end of the time axis. */
  endTimeMs: number;
  /** Labels the time axis with clock times, since `endTimeMs` is not now. */
  isStale: boolean;
}

export function DotPlot(props: DotPlotProps): ReactElement {
  const [width, setWidth] = useState(0);
  const waits = props.inputs.map(input => input.minutes);
  return (
    <View
      accessible
      role="img"
      aria-label={translate('breakdown.plot.label', {
        count: waits.length,
        range: formatWaitRange(Math.min(...waits), Math.max(...waits)),
      })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.plot}
    >
      {width > 0 && <PlotDrawing {...props} width={width} />}
    </View>
  );
}

function PlotDrawing({
  inputs,
  estimateMinutes,
  endTimeMs,
  isStale,
  width,
}: DotPlotProps & { width: number }): ReactElement {
  const colors = useColors();
  const ticks = computeWaitTicks(inputs.map(input => input.minutes));
  const maxWeight = getMaxWeight(inputs);
  const right = width - MARGINS.right;
  const bottom = HEIGHT - MARGINS.bottom;
  const lineSpan = { x1: MARGINS.left - MAX_DOT_RADIUS, x2: width };

  function getX(timeMs: number): number {
    const ageFraction = (endTimeMs - timeMs) / ESTIMATE_WINDOW_MS;
    return (
      right - Math.min(1, Math.max(0, ageFraction)) * (right - MARGINS.left)
    );
  }

  function getY(minutes: number): number {
    const fraction = (minutes - ticks[0]!) / (ticks.at(-1)! - ticks[0]!);
    return bottom - fraction * (bottom - MARGINS.top);
  }

  function formatTimeTick(timeMs: number): string {
    if (isStale) return formatClockTime(timeMs);
    return timeMs === endTimeMs
      ? translate('breakdown.plot.now')
      : formatAge(timeMs, endTimeMs);
  }

  return (
    <Svg width={width} height={HEIGHT}>
      {ticks.map(minutes => (
        <G key={minutes}>
          <Line
            {...lineSpan}
            y1={getY(minutes)}
            y2={getY(minutes)}
            stroke={colors.divider}
          />
          <ChartLabel
            x={0}
            y={getY(minutes)}
            text={formatCompactWait(minutes)}
            anchor="start"
          />
        </G>
      ))}
      {TICK_HOURS_AGO.map(hoursAgo => {
        const timeMs = endTimeMs - hoursAgo * HOUR_MS;
        return (
          <ChartLabel
            key={hoursAgo}
            x={hoursAgo === 0 ? width : getX(timeMs)}
            y={TIME_LABEL_Y}
            text={formatTimeTick(timeMs)}
            anchor={hoursAgo === 0 ? 'end' : 'middle'}
          />
        );
      })}
      <Line
        {...lineSpan}
        {...ESTIMATE_LINE_STYLE}
        y1={getY(estimateMinutes)}
        y2={getY(estimateMinutes)}
      />
      {inputs.map(input => (
        <InputDot
          key={input.id}
          kind={input.kind}
          x={getX(input.timeMs)}
          y={getY(input.minutes)}
          radius={Math.max(
            MIN_DOT_RADIUS,
            MAX_DOT_RADIUS * Math.sqrt(input.weight / maxWeight)
          )}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
