// Text in the app's type scale and colour tokens.

import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  Text,
  useWindowDimensions,
  type TextProps,
} from 'react-native';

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

const MAX_BAR_FONT_SCALE = 1.3;

/** The largest system text scale that the text below follows. */
export const FontScaleLimitContext = createContext(Infinity);

/** Limits the text scale in a fixed bar, so that scrolling content keeps its room. */
export function BarTextProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
      {children}
    </FontScaleLimitContext>
  );
}

/** The height of one line of `variant` at the system text size. */
export function useLineHeight(variant: TypeVariant): number {
  const { fontScale } = useWindowDimensions();
  const fontScaleLimit = useContext(FontScaleLimitContext);
  return (
    typeScale[variant].lineHeight *
    Math.min(fontScale, maxFontScales[variant], fontScaleLimit)
  );
}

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
  const fontScaleLimit = useContext(FontScaleLimitContext);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontScales[variant], fontScaleLimit)}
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
