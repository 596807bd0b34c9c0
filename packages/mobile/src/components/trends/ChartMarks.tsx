// The SVG marks that every Trends chart shares.

import type { ReactElement } from 'react';
import { Circle, Text } from 'react-native-svg';

import {
  fontFamilies,
  typeScale,
  useColors,
  type ColorName,
} from '../../theme';

interface ChartLabelProps {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  /** Any colour but the default also makes the label bold. */
  color?: ColorName;
}

export function ChartLabel({
  x,
  y,
  text,
  anchor = 'middle',
  color = 'secondary',
}: ChartLabelProps): ReactElement {
  const colors = useColors();
  const { fontSize } = typeScale.caption;
  return (
    <Text
      x={x}
      y={y + fontSize / 3}
      textAnchor={anchor}
      fontSize={fontSize}
      fontFamily={fontFamilies[color === 'secondary' ? 'medium' : 'bold']}
      fill={colors[color]}
    >
      {text}
    </Text>
  );
}

interface GapRingProps {
  x: number;
  y: number;
  radius?: number;
}

/** Marks a bucket without data. */
export function GapRing({ x, y, radius = 3 }: GapRingProps): ReactElement {
  const colors = useColors();
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill="none"
      stroke={colors.secondary}
      strokeWidth={Math.min(1.25, radius / 2)}
    />
  );
}
