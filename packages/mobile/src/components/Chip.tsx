// Small rounded labels: a Chip is a quick choice, a Badge states a status.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useColors,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { TONES, type Tone } from './tone';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Omit it for a plain action. */
  isSelected?: boolean;
  icon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <AppText variant="control" weight="semibold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { fill, content } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon icon={icon} size={14} color={content} />}
      <AppText variant="meta" weight="semibold" color={content}>
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  selectedChip: { backgroundColor: colors.accent },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
}));
