// A number with a smaller unit on the same baseline: "42 days", "1 h 25 min".

import type { ReactElement } from 'react';
import { Text } from 'react-native';

import {
  formatCompactWait,
  formatWait,
  formatWaitRange,
  preventWrapping,
} from '../helpers/format';
import { fontFamilies, useColors } from '../theme';
import { AppText, type AppTextProps } from './AppText';

const RANGE_SEPARATOR = ' – ';

const UNIT_FONT_SIZES = {
  display: 26,
  hero: 20,
  largeTitle: 16,
  figure: 14,
  title: 13,
  heading: 13,
};

export type FigureVariant = keyof typeof UNIT_FONT_SIZES;

interface FigureTextProps extends Omit<AppTextProps, 'children'> {
  variant?: FigureVariant;
}

interface FigureProps extends FigureTextProps {
  value: string | number;
  unit?: string;
}

export function Figure({
  value,
  unit,
  variant = 'title',
  ...textProps
}: FigureProps): ReactElement {
  return (
    <AppText variant={variant} isTabular {...textProps}>
      {value}
      {unit !== undefined && <Unit variant={variant} text={` ${unit}`} />}
    </AppText>
  );
}

interface WaitFigureProps extends FigureTextProps {
  minutes: number;
  /** Shows the range from `minutes` to `highMinutes`. */
  highMinutes?: number;
  /** Shows "1 h 25" instead of "1 h 25 min". */
  isCompact?: boolean;
}

export function WaitFigure({
  minutes,
  highMinutes,
  isCompact = false,
  variant = 'title',
  ...textProps
}: WaitFigureProps): ReactElement {
  const formatMinutes = isCompact ? formatCompactWait : formatWait;
  const text =
    highMinutes === undefined
      ? formatMinutes(minutes)
      : formatWaitRange(minutes, highMinutes);
  // A range may wrap only at its dash.
  const unbrokenText = text
    .split(RANGE_SEPARATOR)
    .map(preventWrapping)
    .join(RANGE_SEPARATOR);
  // The capture group puts numbers at odd indices and units at even ones.
  const segments = unbrokenText.split(/([\d–]+)/);
  return (
    <AppText variant={variant} {...textProps}>
      {segments.map((segment, index) =>
        index % 2 === 1 || segment === '' ? (
          segment
        ) : (
          <Unit key={index} variant={variant} text={segment} />
        )
      )}
    </AppText>
  );
}

function Unit({
  variant,
  text,
}: {
  variant: FigureVariant;
  text: string;
}): ReactElement {
  const colors = useColors();
  const isMuted = variant === 'display' || variant === 'hero';
  return (
    <Text
      style={[
        {
          fontFamily: fontFamilies.semibold,
          fontSize: UNIT_FONT_SIZES[variant],
          letterSpacing: -0.2,
        },
        isMuted && { color: colors.secondary },
      ]}
    >
      {text}
    </Text>
  );
}
