// Whether the screen, at the user's text size, needs the compact layouts.

import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
