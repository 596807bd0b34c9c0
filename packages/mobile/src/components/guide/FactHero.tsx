// The hero card of a guide tab: a label, one large answer and a line of detail.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { AppText, Divider, Figure, HeroCard, Icon, Row, Tile } from '..';

const MAX_HERO_VALUE_LENGTH = 10;
const MIN_WIDTH_WITH_ICON = 360;

interface FactHeroProps {
  icon?: LucideIcon;
  label: string;
  value: string;
  unit?: string;
  detail?: string | null;
  /** Shown under a divider. */
  footer?: ReactNode;
}

export function FactHero({
  icon,
  label,
  value,
  unit,
  detail,
  footer,
}: FactHeroProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const variant = value.length > MAX_HERO_VALUE_LENGTH ? 'largeTitle' : 'hero';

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
        {icon && width / fontScale >= MIN_WIDTH_WITH_ICON && (
          <Tile style={styles.iconDisc}>
            <Icon icon={icon} size={26} color="accent" />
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
