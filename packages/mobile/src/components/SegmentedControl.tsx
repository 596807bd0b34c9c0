// A single choice among a few options: a filled track with a raised thumb, or
// a floating capsule with an accent thumb for use over the map.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  createThemedStyles,
  getFloatingSurface,
  MIN_TARGET_SIZE,
  radii,
  shadows,
  spacing,
  useIsNarrow,
} from '../theme';
import { AppText } from './AppText';
import {
  MAX_OPTION_FONT_SCALE,
  type ChoiceProps,
  type ChoiceValue,
} from './choice';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useDeferredChoice } from './useDeferredChoice';

const CONTENT_COLORS = {
  track: { selected: 'text', unselected: 'secondary' },
  capsule: { selected: 'onAccent', unselected: 'text' },
} as const;

interface SegmentedControlProps<
  Value extends ChoiceValue,
> extends ChoiceProps<Value> {
  variant?: keyof typeof CONTENT_COLORS;
  /** Use `tab` where the choice switches the content below. */
  optionRole?: 'radio' | 'tab';
  /** Moves the thumb before the result renders, as tabs always do. */
  isDeferred?: boolean;
}

export function SegmentedControl<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  variant = 'track',
  optionRole = 'radio',
  isDeferred = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isTabList = optionRole === 'tab';
  const isCapsule = variant === 'capsule';
  const [selectedValue, selectValue] = useDeferredChoice(
    value,
    onChange,
    isDeferred || isTabList
  );

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles[variant], style]}
    >
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        const color =
          CONTENT_COLORS[variant][isSelected ? 'selected' : 'unselected'];
        return (
          <Touchable
            key={option.value}
            role={optionRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isCapsule && styles.capsuleSegment]}
          >
            {isSelected && (
              <View
                style={isCapsule ? styles.capsuleThumb : styles.trackThumb}
              />
            )}
            {option.icon && <Icon icon={option.icon} size={18} color={color} />}
            <AppText
              variant={isNarrow ? 'meta' : 'control'}
              weight={isSelected || isCapsule ? 'semibold' : 'medium'}
              color={color}
              align="center"
              maxFontSizeMultiplier={MAX_OPTION_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const thumbPosition = {
  position: 'absolute',
  top: 3,
  right: 3,
  bottom: 3,
  left: 3,
} as const;

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
  capsule: {
    ...getFloatingSurface(colors),
    flexDirection: 'row',
    borderRadius: radii.round,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
  },
  capsuleSegment: { paddingHorizontal: 6 },
  trackThumb: {
    ...thumbPosition,
    borderRadius: 11,
    backgroundColor: colors.thumb,
    boxShadow: shadows.thumb,
  },
  capsuleThumb: {
    ...thumbPosition,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  label: { flexShrink: 1 },
}));
