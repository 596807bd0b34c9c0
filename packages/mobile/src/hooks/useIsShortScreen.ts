// Whether the window is too short for a screen's full layout, as on an iPhone SE.

import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 700;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
}
