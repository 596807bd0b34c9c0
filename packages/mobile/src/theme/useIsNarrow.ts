// Detects a small phone, or a larger one with enlarged text.

import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
