// Rounding that does not depend on floating-point error.

const TIE_TOLERANCE = 1e-7;

/** Rounds to an integer. A computed 20.4999999999 is the tie 20.5, so gives 21. */
export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + TIE_TOLERANCE);
}
