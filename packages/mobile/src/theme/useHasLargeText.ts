// Detects text so large that items which share a line must be stacked.

import { useWindowDimensions } from 'react-native';

const MAX_STACKED_WIDTH = 260;

export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= MAX_STACKED_WIDTH;
}
