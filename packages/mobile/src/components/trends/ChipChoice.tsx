// A single choice among many options, as a row of chips that scrolls sideways.

import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../theme';
import { Chip } from '../Chip';
import { useDeferredChoice } from '../useDeferredChoice';

/** Leaves part of the previous chip in view. */
const SELECTED_CHIP_INSET = 96;

interface ChipChoiceProps {
  label: string;
  options: { value: string | null; label: string }[];
  value: string | null;
  onChange: (value: string | null) => void;
}

export function ChipChoice({
  label,
  options,
  value,
  onChange,
}: ChipChoiceProps): ReactElement {
  const prefersReducedMotion = useReducedMotion();
  const [selectedValue, selectValue] = useDeferredChoice(value, onChange);
  const scrollRef = useRef<ScrollView>(null);
  const offsetByValue = useRef(new Map<string | null, number>());

  // `value` can also change from outside, to a chip that is scrolled away.
  useEffect(() => {
    const offset = offsetByValue.current.get(value) ?? 0;
    scrollRef.current?.scrollTo({
      x: Math.max(0, offset - SELECTED_CHIP_INSET),
      animated: !prefersReducedMotion,
    });
  }, [value, prefersReducedMotion]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map(option => (
        <View
          key={option.label}
          onLayout={({ nativeEvent }) =>
            offsetByValue.current.set(option.value, nativeEvent.layout.x)
          }
        >
          <Chip
            label={option.label}
            isSelected={option.value === selectedValue}
            onPress={() => selectValue(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
