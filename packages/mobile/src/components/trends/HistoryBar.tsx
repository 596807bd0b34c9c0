// Draws one bucket of the History chart: its mean, usual range, compared value
// and label. The selected bucket also gets a pointer up to the read-out.

import { hasEnoughEvidence, type TrendBucket } from '@wayover/shared';
import { useEffect, type ReactElement } from 'react';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { radii, useColors, useScheme } from '../../theme';
import { trendColors } from '../../theme/trendColors';
import { ChartLabel, GapRing } from './ChartMarks';

const MAX_BAND_WIDTH = 36;
const MEAN_WIDTH_RATIO = 0.6;
/** Keeps a wait of 0 min, or a range of one value, visible. */
const MIN_MARK_HEIGHT = 3;
const LABEL_OFFSET = 17;
const PILL_HEIGHT = 18;
const PILL_CHARACTER_WIDTH = 7;

interface HistoryBarProps {
  index: number;
  bucket: TrendBucket;
  comparedBucket: TrendBucket | undefined;
  label: string | null;
  isSelected: boolean;
  centerX: number;
  baselineY: number;
  slotWidth: number;
  chartWidth: number;
  pixelsPerMinute: number;
  onPositioned: (index: number, centerX: number) => void;
}

function WaitMarks({
  bucket,
  isSelected,
  centerX,
  baselineY,
  slotWidth,
  pixelsPerMinute,
}: HistoryBarProps): ReactElement {
  const colors = useColors();
  const { band } = trendColors[useScheme()];
  const { meanMinutes, lowMinutes, highMinutes } = bucket;
  if (meanMinutes === null) {
    const radius = Math.min(3, slotWidth / 2.6);
    return <GapRing x={centerX} y={baselineY - 7} radius={radius} />;
  }

  const bandWidth = Math.min(slotWidth, MAX_BAND_WIDTH);
  const color = isSelected ? colors.text : colors.accent;
  const getRect = (from: number, to: number, width: number): object => {
    const height = Math.max(MIN_MARK_HEIGHT, (to - from) * pixelsPerMinute);
    const y = baselineY - from * pixelsPerMinute - height;
    const rx = Math.min(6, width / 2, height / 2);
    return { x: centerX - width / 2, y, width, height, rx };
  };
  const meanRect = getRect(0, meanMinutes, bandWidth * MEAN_WIDTH_RATIO);

  if (!hasEnoughEvidence(bucket))
    return <Rect {...meanRect} fill={colors.page} stroke={color} />;
  return (
    <G>
      <Rect {...getRect(lowMinutes!, highMinutes!, bandWidth)} fill={band} />
      <Rect {...meanRect} fill={color} />
    </G>
  );
}

function SelectionMarks({
  bucket,
  label,
  centerX,
  baselineY,
  chartWidth,
  pixelsPerMinute,
}: HistoryBarProps): ReactElement {
  const colors = useColors();
  const text = label ?? '';
  const markHeight =
    bucket.meanMinutes === null ? 12 : bucket.meanMinutes * pixelsPerMinute;
  const pillWidth = text.length * PILL_CHARACTER_WIDTH + 12;
  const pillCenterX = Math.min(centerX, chartWidth - pillWidth / 2);
  const labelY = baselineY + LABEL_OFFSET;
  return (
    <G>
      <Line
        x1={centerX}
        x2={centerX}
        y2={baselineY - markHeight}
        stroke={colors.text}
        strokeWidth={1.25}
      />
      {centerX < chartWidth - radii.sheet && (
        <Path
          d={`M${centerX - 9} -1l9 9l9 -9`}
          fill={colors.hero}
          stroke={colors.heroRim}
        />
      )}
      <Rect
        x={pillCenterX - pillWidth / 2}
        y={labelY - PILL_HEIGHT / 2}
        width={pillWidth}
        height={PILL_HEIGHT}
        rx={PILL_HEIGHT / 2}
        fill={colors.text}
      />
      <ChartLabel x={pillCenterX} y={labelY} text={text} color="page" />
    </G>
  );
}

function ComparisonMark({
  comparedBucket,
  centerX,
  baselineY,
  slotWidth,
  pixelsPerMinute,
}: HistoryBarProps): ReactElement | null {
  const colors = useColors();
  const { comparison } = trendColors[useScheme()];
  if (comparedBucket?.meanMinutes == null) return null;

  const isSolid = hasEnoughEvidence(comparedBucket);
  return (
    <Circle
      cx={centerX}
      cy={baselineY - comparedBucket.meanMinutes * pixelsPerMinute}
      r={Math.min(6, slotWidth / 2 + 1) - (isSolid ? 0 : 1)}
      fill={isSolid ? comparison : colors.page}
      stroke={isSolid ? colors.page : comparison}
      strokeWidth={Math.min(1.25, slotWidth / 6)}
    />
  );
}

export function HistoryBar(props: HistoryBarProps): ReactElement {
  const { index, bucket, label, isSelected, onPositioned } = props;
  const { centerX, baselineY, slotWidth } = props;
  const colors = useColors();
  const halfWidth = Math.min(slotWidth, MAX_BAND_WIDTH) / 2;

  useEffect(() => onPositioned(index, centerX), [index, centerX, onPositioned]);

  return (
    <G>
      <WaitMarks {...props} />
      {bucket.isPartial && (
        <Path
          d={`M${centerX - halfWidth} ${baselineY + 4}h${2 * halfWidth}`}
          stroke={colors.secondary}
          strokeWidth={2.5}
        />
      )}
      {isSelected && <SelectionMarks {...props} />}
      {!isSelected && label !== null && (
        <ChartLabel x={centerX} y={baselineY + LABEL_OFFSET} text={label} />
      )}
      <ComparisonMark {...props} />
    </G>
  );
}
