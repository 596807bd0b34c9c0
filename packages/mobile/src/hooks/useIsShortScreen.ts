// Whether the window is too short for a screen's full layout, as on an iPhone SE
// or with large text.

import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 700;

export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
}
