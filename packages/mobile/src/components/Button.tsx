// A labelled button, with its loading and locked states.

import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { translate } from '../i18n';
import { MIN_TARGET_SIZE, radii, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', content: 'onAccent', defaultSize: 'large' },
  secondary: { fill: 'accentTint', content: 'accent', defaultSize: 'large' },
  destructive: { fill: 'errorTint', content: 'error', defaultSize: 'large' },
  quiet: { fill: 'fill', content: 'text', defaultSize: 'small' },
  inverse: { fill: 'text', content: 'page', defaultSize: 'small' },
  link: { fill: null, content: 'accent', defaultSize: 'small' },
  plain: { fill: null, content: 'secondary', defaultSize: 'small' },
} as const;

const SIZES = {
  small: {
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radii.tile,
    textVariant: 'control',
    iconSize: 18,
  },
  large: {
    minHeight: 54,
    borderRadius: radii.card,
    textVariant: 'row',
    iconSize: 20,
  },
  huge: {
    minHeight: 88,
    borderRadius: radii.sheet,
    textVariant: 'figure',
    iconSize: 28,
  },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Shows a lock. `onPress` still fires, so that it can open Plans. */
  isLocked?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A button that another component renders, such as a banner's or a toast's. */
export type ButtonAction = Pick<
  ButtonProps,
  'label' | 'onPress' | 'icon' | 'isLoading' | 'isLocked'
>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size,
  icon,
  isLoading = false,
  isLocked = false,
  isDisabled = false,
  'aria-label': spokenLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, content, defaultSize } = VARIANTS[variant];
  const { minHeight, borderRadius, textVariant, iconSize } =
    SIZES[size ?? defaultSize];

  return (
    <Touchable
      aria-label={
        isLocked
          ? translate('common.locked', { label: spokenLabel })
          : spokenLabel
      }
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        { minHeight, borderRadius },
        fill && [styles.filled, { backgroundColor: colors[fill] }],
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && (
        <Icon icon={icon} size={iconSize} color={content} />
      )}
      <AppText
        variant={textVariant}
        weight={size === 'huge' ? 'bold' : 'semibold'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {isLocked && <Icon icon={Lock} size={14} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: MIN_TARGET_SIZE,
  },
  filled: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
});
