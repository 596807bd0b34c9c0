// One option of a radio group, drawn as an outlined card.

import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  isSelected: boolean;
  onPress: () => void;
  /** Renders a row of selection mark, title, `subtitle` and `trailing`. */
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Custom content, instead of or below the title row. */
  children?: ReactNode;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function ChoiceCard({
  isSelected,
  onPress,
  title,
  subtitle,
  trailing,
  children,
  'aria-label': spokenLabel,
  style,
}: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={spokenLabel}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selectedCard, style]}
    >
      {title !== undefined && (
        <Row gap="md" style={styles.titleRow}>
          <SelectionMark isSelected={isSelected} />
          <TitleBlock title={title} subtitle={subtitle} style={styles.titles} />
          {trailing}
        </Row>
      )}
      {children}
    </Touchable>
  );
}

interface SelectionMarkProps {
  isSelected: boolean;
  size?: number;
}

/** A ticked disc when selected, otherwise an empty ring. */
export function SelectionMark({
  isSelected,
  size = 24,
}: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.mark,
        isSelected && styles.selectedMark,
        { width: size, height: size },
      ]}
    >
      {isSelected && <Icon icon={Check} size={size * 0.66} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selectedCard: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
    // Thickens the border to 2 pt without moving the content.
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  titleRow: { minHeight: 52, padding: spacing.xs },
  titles: { flex: 1 },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
