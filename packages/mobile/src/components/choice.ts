// The props that every single-choice control takes.

import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';

export type ChoiceValue = string | number;

export interface ChoiceOption<Value extends ChoiceValue> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

export interface ChoiceProps<Value extends ChoiceValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Options share one line, so their text scales less than body text. */
export const MAX_OPTION_FONT_SCALE = 1.3;
