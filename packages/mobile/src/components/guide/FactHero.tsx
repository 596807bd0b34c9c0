// The hero card of a guide tab: a label, one large answer and a line of detail.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ScaledSize,
} from 'react-native';

import {
  maxFontScales,
  radii,
  spacing,
  typeScale,
  useIsCompact,
  useScaledWidth,
} from '../../theme';
import {
  AppText,
  Divider,
  Figure,
  HeroCard,
  Icon,
  Row,
  Tile,
  type FigureVariant,
} from '..';

// Widths in points, for estimating whether the largest type fits one line.
const VALUE_CHARACTER_WIDTH = 26;
const UNIT_CHARACTER_WIDTH = 11;
const MARGINS_WIDTH = 64;
const ICON_WIDTH = 58;
const CHARACTER_WIDTH_EM = 0.56;
const SMALLER_VARIANTS = ['largeTitle', 'figure', 'title'] as const;

interface FactHeroProps {
  icon?: LucideIcon;
  label: string;
  value: string;
  unit?: string;
  detail?: string | null;
  /** Shown under a divider. */
  footer?: ReactNode;
}

/** Returns the largest variant below `hero` that keeps `value` on one line. */
function findFittingVariant(
  value: string,
  { width, fontScale }: ScaledSize
): FigureVariant {
  const fitsOneLine = (variant: FigureVariant): boolean => {
    const fontSize =
      typeScale[variant].fontSize * Math.min(fontScale, maxFontScales[variant]);
    return (
      value.length * CHARACTER_WIDTH_EM * fontSize + MARGINS_WIDTH <= width
    );
  };
  return SMALLER_VARIANTS.find(fitsOneLine) ?? 'heading';
}

export function FactHero({
  icon,
  label,
  value,
  unit,
  detail,
  footer,
}: FactHeroProps): ReactElement {
  const window = useWindowDimensions();
  const width = useScaledWidth();
  const visibleIcon = useIsCompact() ? undefined : icon;
  const requiredWidth =
    value.length * VALUE_CHARACTER_WIDTH +
    (unit?.length ?? 0) * UNIT_CHARACTER_WIDTH +
    (visibleIcon ? ICON_WIDTH : 0) +
    MARGINS_WIDTH;
  const variant =
    requiredWidth <= width ? 'hero' : findFittingVariant(value, window);

  return (
    <HeroCard>
      <Row>
        <View accessible aria-live="polite" style={styles.text}>
          <AppText variant="control" color="secondary">
            {label}
          </AppText>
          <Figure
            value={value}
            unit={unit}
            variant={variant}
            isTabular={false}
          />
          {detail != null && (
            <AppText variant="control" weight="semibold">
              {detail}
            </AppText>
          )}
        </View>
        {visibleIcon && (
          <Tile style={styles.iconDisc}>
            <Icon icon={visibleIcon} size={26} color="accent" />
          </Tile>
        )}
      </Row>
      {Boolean(footer) && (
        <>
          <Divider />
          {footer}
        </>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  iconDisc: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.round,
  },
});
