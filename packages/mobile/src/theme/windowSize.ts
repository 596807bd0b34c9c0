// The window sizes at which layouts change.

import { useWindowDimensions } from 'react-native';

const MIN_FULL_WIDTH = 375;
const MIN_REGULAR_WIDTH = 360;
const MAX_STACKED_WIDTH = 260;
const MIN_FULL_HEIGHT = 700;

/** The window's width divided by the system text scale. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** For lines that fit only from 375 pt, so not on a 360 pt Android phone. */
export function useIsCompact(): boolean {
  return useScaledWidth() < MIN_FULL_WIDTH;
}

/** A small phone, or a larger one with enlarged text. */
export function useIsNarrow(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}

/** Text so large that items which share a line must be stacked. */
export function useHasLargeText(): boolean {
  return useScaledWidth() <= MAX_STACKED_WIDTH;
}

/** Too short for a screen's full layout, as on an iPhone SE. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_FULL_HEIGHT;
}
