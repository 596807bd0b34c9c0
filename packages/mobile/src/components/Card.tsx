// Rounded containers: the dark hero card, the outlined card and the filled tile.

import type { ReactElement } from 'react';

import {
  createThemedStyles,
  HeroColorsProvider,
  radii,
  spacing,
} from '../theme';
import { Surface, type SurfaceProps } from './Surface';

/** Its children get the hero tokens from `useColors`, so any component works inside. */
export function HeroCard({
  style,
  children,
  ...surfaceProps
}: SurfaceProps): ReactElement {
  const styles = useStyles();
  return (
    <Surface {...surfaceProps} style={[styles.hero, style]}>
      <HeroColorsProvider>{children}</HeroColorsProvider>
    </Surface>
  );
}

export function Card({ style, ...surfaceProps }: SurfaceProps): ReactElement {
  const styles = useStyles();
  return <Surface {...surfaceProps} style={[styles.card, style]} />;
}

/** A filled box on the page, or the inner box of a hero card. */
export function Tile({ style, ...surfaceProps }: SurfaceProps): ReactElement {
  const styles = useStyles();
  return <Surface {...surfaceProps} style={[styles.tile, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  hero: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.heroRim,
    backgroundColor: colors.hero,
  },
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  tile: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
}));
