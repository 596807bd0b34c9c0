// Text in the app's type scale and colour tokens.

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  fontFamilies,
  maxFontScales,
  trimLineBox,
  typeScale,
  useColors,
  type ColorName,
  type FontWeightName,
  type TypeVariant,
} from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
  /** Overrides the variant's weight. */
  weight?: FontWeightName;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for columns and changing figures. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  display: trimLineBox(typeScale.display),
  hero: trimLineBox(typeScale.hero),
  tabular: { fontVariant: ['tabular-nums'] },
});
