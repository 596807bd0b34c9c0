// A row of cars before the barrier, with the driver's own moving up the queue.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import { translate } from '../../i18n';
import { brandColors, fontFamilies, useColors } from '../../theme';

const WIDTH = 326;
const HEIGHT = 96;
const CAR_SPACING = 58;
const CAR_INDICES = [0, 1, 2, 3, 4];
const WHEEL_CENTERS_X = [12, 38];
const BARRIER_ARM = { x1: 316, y1: 58, x2: 290, y2: 5 };

interface CarProps {
  index: number;
  color: string;
}

interface QueueIllustrationProps {
  /** The elapsed share of the expected wait, from 0 to 1. Null if unknown. */
  progress: number | null;
}

function Car({ index, color }: CarProps): ReactNode {
  const { page } = useColors();
  return (
    <G transform={`translate(${index * CAR_SPACING} 55)`}>
      <Path
        d="M3 21a3 3 0 0 1-3-3v-4q0-4 4-5l6-7q2-2 5-2h13q3 0 5 2l6 7 7 2q4 1 4 5v2a3 3 0 0 1-3 3z"
        fill={color}
      />
      <Path d="M9 9l4-5q1-1 2-1h5v6zM23 3h5q2 0 3 1l4 5H23z" fill={page} />
      {WHEEL_CENTERS_X.map(centerX => (
        <Circle
          key={centerX}
          cx={centerX}
          cy={21}
          r={5}
          fill={color}
          stroke={page}
          strokeWidth={2}
        />
      ))}
    </G>
  );
}

export function QueueIllustration({
  progress,
}: QueueIllustrationProps): ReactNode {
  const colors = useColors();
  const ownIndex = Math.round((progress ?? 0) * (CAR_INDICES.length - 1));

  function getCarColor(index: number): string {
    if (index === ownIndex) return colors.accent;
    return index < ownIndex ? colors.thumb : colors.fieldBorder;
  }

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {CAR_INDICES.map(index => (
          <Car key={index} index={index} color={getCarColor(index)} />
        ))}
        <G transform={`translate(${ownIndex * CAR_SPACING + 2} 19)`}>
          <Rect width={42} height={22} rx={11} fill={colors.accent} />
          <Path d="M15 21h12l-6 7z" fill={colors.accent} />
          <Text
            x={21}
            y={15.5}
            textAnchor="middle"
            fontFamily={fontFamilies.bold}
            fontSize={13}
            fill={colors.onAccent}
          >
            {translate('reporting.timer.you')}
          </Text>
        </G>
        <Line
          {...BARRIER_ARM}
          stroke={brandColors.white}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Line
          {...BARRIER_ARM}
          stroke={brandColors.amber}
          strokeWidth={6}
          strokeDasharray="10 10"
        />
        <Path d="M308 81V60a8 8 0 0 1 16 0v21z" fill={brandColors.white} />
        <Circle cx={316} cy={60} r={3} fill={brandColors.blue} />
        <Rect y={88} width={WIDTH} height={8} rx={4} fill={colors.divider} />
        {progress !== null && (
          <Rect
            y={88}
            width={Math.max(8, progress * WIDTH)}
            height={8}
            rx={4}
            fill={colors.accent}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});
