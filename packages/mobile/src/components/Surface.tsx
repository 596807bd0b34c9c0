// A container that is a button if it has `onPress`, and a plain view otherwise.

import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';

export interface SurfaceProps {
  onPress?: () => void;
  /**
   * Makes a screen reader announce the container as this one sentence. It must
   * contain the visible text in order, so that voice control can target it.
   */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Surface({ onPress, ...viewProps }: SurfaceProps): ReactElement {
  if (onPress) return <Touchable {...viewProps} onPress={() => onPress()} />;
  if (viewProps['aria-label'])
    return <View accessible role="group" {...viewProps} />;
  return <View {...viewProps} />;
}
