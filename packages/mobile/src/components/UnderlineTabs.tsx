// Tabs that switch a screen's content, with an accent line under the active one.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TARGET_SIZE, radii } from '../theme';
import { AppText } from './AppText';
import {
  MAX_OPTION_FONT_SCALE,
  type ChoiceProps,
  type ChoiceValue,
} from './choice';
import { Touchable } from './Touchable';
import { useDeferredChoice } from './useDeferredChoice';

export function UnderlineTabs<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  style,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const [selectedValue, selectValue] = useDeferredChoice(value, onChange);
  return (
    <View role="tablist" aria-label={label} style={[styles.tabs, style]}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.tab}
          >
            <AppText
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'accent' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={MAX_OPTION_FONT_SCALE}
            >
              {option.label}
            </AppText>
            {isSelected && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tab: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  underline: {
    position: 'absolute',
    right: 0,
    bottom: -1,
    left: 0,
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
