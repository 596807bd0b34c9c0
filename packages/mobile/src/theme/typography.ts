// The type scale. Each weight of Inter is its own font family, so styles never
// set `fontWeight`.

import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeightName = keyof typeof fontFamilies;

/** Inter's ascent plus descent, in ems. */
const NATURAL_LINE_HEIGHT_RATIO = 1.21;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

function createTypeStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeightName,
  trackingPercent: number
): TypeStyle {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    letterSpacing: (fontSize * trackingPercent) / 100,
  };
}

/**
 * Gives a single line its height through margins. A `lineHeight` below the
 * font's own can clip glyphs, and shifts the baseline of a nested unit.
 */
export function trimLineBox({ lineHeight, ...style }: TypeStyle): TextStyle {
  const naturalHeight = style.fontSize * NATURAL_LINE_HEIGHT_RATIO;
  return {
    ...style,
    marginVertical: Math.round((lineHeight - naturalHeight) / 2),
  };
}

export const typeScale = {
  display: createTypeStyle(80, 80, 'bold', -4.5),
  hero: createTypeStyle(48, 52, 'bold', -4.5),
  largeTitle: createTypeStyle(32, 38, 'bold', -3),
  figure: createTypeStyle(24, 30, 'bold', -3),
  title: createTypeStyle(20, 26, 'bold', -2),
  heading: createTypeStyle(16, 22, 'bold', -1.4),
  row: createTypeStyle(16, 22, 'semibold', -1.4),
  body: createTypeStyle(16, 22, 'regular', -1.4),
  control: createTypeStyle(14, 20, 'medium', -0.8),
  meta: createTypeStyle(13, 18, 'medium', -0.6),
  caption: createTypeStyle(11, 14, 'medium', 0),
};

export type TypeVariant = keyof typeof typeScale;

/** Limits on the system text size. Large variants need less scaling to be legible. */
export const maxFontScales: Record<TypeVariant, number> = {
  display: 1,
  hero: 1.2,
  largeTitle: 1.4,
  figure: 1.6,
  title: 1.7,
  heading: 2,
  row: 2,
  body: 2,
  control: 2,
  meta: 2,
  caption: 1.4,
};
