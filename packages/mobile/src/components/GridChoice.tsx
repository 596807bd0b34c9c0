// A single choice among many short options, in four columns, or two with large text.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  radii,
  useHasLargeText,
} from '../theme';
import { AppText } from './AppText';
import { MAX_OPTION_FONT_SCALE, type ChoiceProps } from './choice';
import { Touchable } from './Touchable';

const CELL_PADDING = 2;

export function GridChoice({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<string>): ReactElement {
  const styles = useStyles();
  const width = useHasLargeText() ? '50%' : '25%';
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.column, { width }]}
          >
            <View style={[styles.cell, isSelected && styles.selectedCell]}>
              <AppText
                variant="meta"
                weight="semibold"
                align="center"
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={MAX_OPTION_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  column: { padding: CELL_PADDING },
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
  selectedCell: { backgroundColor: colors.accent },
}));
