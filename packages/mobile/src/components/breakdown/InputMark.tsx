// The symbol of an input: a disc for a report and a ring for a queue reading.

import type { WaitInputKind } from '@wayover/shared';
import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '../../theme';

const RING_WIDTH = 2;
const LEGEND_RADIUS = 6;

interface InputDotProps {
  kind: WaitInputKind;
  x: number;
  y: number;
  radius: number;
}

/** Must be inside an `Svg`. */
export function InputDot({ kind, x, y, radius }: InputDotProps): ReactElement {
  const colors = useColors();
  return kind === 'report' ? (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={colors.accent}
      stroke={colors.page}
      strokeWidth={0.5}
    />
  ) : (
    <Circle
      cx={x}
      cy={y}
      r={radius - RING_WIDTH / 2}
      fill="none"
      stroke={colors.text}
      strokeWidth={RING_WIDTH}
    />
  );
}

export function InputMark({ kind }: Pick<InputDotProps, 'kind'>): ReactElement {
  return (
    <Svg aria-hidden width={2 * LEGEND_RADIUS} height={2 * LEGEND_RADIUS}>
      <InputDot
        kind={kind}
        x={LEGEND_RADIUS}
        y={LEGEND_RADIUS}
        radius={LEGEND_RADIUS}
      />
    </Svg>
  );
}
