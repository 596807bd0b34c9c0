// Spacing, radii, shadows and other sizes, in points.

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { tile: 14, card: 16, sheet: 22, round: 999 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  thumb: '0 1px 3px rgba(0, 0, 0, 0.16)',
  floating: '0 3px 12px rgba(0, 0, 0, 0.16)',
} as const;

export const MIN_TARGET_SIZE = 44;
/** On a tablet, content is centred in a column of this width. */
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 200;

export const contentColumn = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
