// The window's width relative to the system text size, for layouts that depend
// on how much text fits one line.

import { useWindowDimensions } from 'react-native';

export const MIN_REGULAR_WIDTH = 375;

export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
