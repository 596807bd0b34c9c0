// The days left, inside a ring whose arc is the days used.

import { SCHENGEN_LIMIT_DAYS, type SchengenBalance } from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { translate } from '../../i18n';
import { AppText } from '..';
import { useColors } from '../../theme';

const STROKE_WIDTH = 11;
/** The smallest ring that holds the text at font scale 1. */
export const MIN_RING_SIZE = 112;

interface BalanceRingProps extends Pick<SchengenBalance, 'used' | 'left'> {
  size: number;
}

export function BalanceRing({
  used,
  left,
  size,
}: BalanceRingProps): ReactElement {
  const colors = useColors();
  const maxFontScale = size / MIN_RING_SIZE;
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * Math.min(1, used / SCHENGEN_LIMIT_DAYS);
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={translate('schengen.balance.left', { count: left })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circleProps} stroke={colors.divider} />
        {used > 0 && (
          <Circle
            {...circleProps}
            stroke={used > SCHENGEN_LIMIT_DAYS ? colors.error : colors.accent}
            strokeDasharray={[arcLength, circumference]}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <AppText variant="hero" isTabular maxFontSizeMultiplier={maxFontScale}>
        {left}
      </AppText>
      <AppText
        variant="control"
        weight="semibold"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.unit}
      >
        {translate('schengen.balance.leftUnit', { count: left })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  unit: { marginTop: -4 },
});
