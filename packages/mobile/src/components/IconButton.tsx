// A round 44 pt button that shows only an icon.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  createThemedStyles,
  getFloatingSurface,
  MIN_TARGET_SIZE,
  radii,
  useColors,
  type ColorName,
} from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'floating' | 'plain';
  color?: ColorName;
  isIconFilled?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color = 'text',
  isIconFilled,
  isLoading = false,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} isFilled={isIconFilled} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.fill },
  floating: getFloatingSurface(colors),
  plain: {},
}));
