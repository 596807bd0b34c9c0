// StyleSheets that depend on the colour tokens.

import { StyleSheet, type ViewStyle } from 'react-native';

import type { Colors } from './colors';
import { useColors } from './ColorSchemeProvider';
import { shadows } from './layout';

/** Returns a `useStyles` hook. `buildStyles` runs once for each set of tokens. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const cache = new Map<Colors, Styles>();

  function getStyles(colors: Colors): Styles {
    const styles = cache.get(colors) ?? StyleSheet.create(buildStyles(colors));
    cache.set(colors, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useColors());
  };
}

/** The surface of a control or card that floats over other content. */
export function getFloatingSurface(colors: Colors): ViewStyle {
  return {
    backgroundColor: colors.card,
    borderColor: colors.floatingRim,
    borderWidth: 1,
    boxShadow: shadows.floating,
  };
}
