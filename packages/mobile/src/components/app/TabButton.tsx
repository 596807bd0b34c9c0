// One tab of the tab bar: an icon in a capsule over its label.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '..';
import { createThemedStyles, radii, spacing } from '../../theme';

interface TabButtonProps {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  onPress(): void;
}

export function TabButton({
  icon,
  label,
  isSelected,
  onPress,
}: TabButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'secondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.capsule, isSelected && styles.selectedCapsule]}>
        <Icon icon={icon} size={24} color={color} />
      </View>
      <AppText
        variant="caption"
        color={color}
        weight={isSelected ? 'bold' : 'medium'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.xs },
  capsule: {
    width: 58,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  selectedCapsule: { backgroundColor: colors.accentTint },
}));
