// Decides whether waits are rising, easing or steady, from a least-squares line.

import type { Tendency } from '../../contracts';
import { MINUTE_MS } from '../duration';
import { meanBy, sumBy } from '../statistics';
import { getNewestTimeMs, type TimedWait } from './weighting';

const MIN_INPUT_COUNT = 3;
const MIN_TIME_SPAN_MS = 30 * MINUTE_MS;
const MIN_CHANGE_MINUTES = 10;
const MIN_CHANGE_FRACTION = 0.25;
/** Student's t at 95%, one-sided, for 1 to 5 degrees of freedom. */
const CRITICAL_T_VALUES = [6.31, 2.92, 2.35, 2.13, 2.02];
const LARGE_SAMPLE_CRITICAL_T = 2;

interface LineFit {
  meanMinutes: number;
  /** Minutes of wait per millisecond. */
  slope: number;
  slopeStandardError: number;
}

function fitLine(waits: readonly TimedWait[]): LineFit {
  const meanTimeMs = meanBy(waits, wait => wait.timeMs);
  const meanMinutes = meanBy(waits, wait => wait.minutes);
  const points = waits.map(wait => ({
    x: wait.timeMs - meanTimeMs,
    y: wait.minutes - meanMinutes,
  }));
  const timeSumOfSquares = sumBy(points, ({ x }) => x * x);
  const slope = sumBy(points, ({ x, y }) => x * y) / timeSumOfSquares;
  const residualVariance =
    sumBy(points, ({ x, y }) => (y - slope * x) ** 2) / (waits.length - 2);
  return {
    meanMinutes,
    slope,
    slopeStandardError: Math.sqrt(residualVariance / timeSumOfSquares),
  };
}

/**
 * Rising or easing needs a fitted change that is both large and statistically
 * significant. Steady needs a small change, with a standard error as small.
 */
export function computeTendency(waits: readonly TimedWait[]): Tendency | null {
  if (waits.length < MIN_INPUT_COUNT) return null;
  const oldestTimeMs = waits.reduce(
    (oldest, wait) => Math.min(oldest, wait.timeMs),
    Infinity
  );
  const timeSpanMs = getNewestTimeMs(waits) - oldestTimeMs;
  if (timeSpanMs < MIN_TIME_SPAN_MS) return null;

  const { meanMinutes, slope, slopeStandardError } = fitLine(waits);
  const changeMinutes = Math.abs(slope) * timeSpanMs;
  const errorMinutes = slopeStandardError * timeSpanMs;
  const thresholdMinutes = Math.max(
    MIN_CHANGE_MINUTES,
    MIN_CHANGE_FRACTION * meanMinutes
  );
  if (changeMinutes < thresholdMinutes)
    return errorMinutes < thresholdMinutes ? 'steady' : null;

  const criticalT =
    CRITICAL_T_VALUES[waits.length - MIN_INPUT_COUNT] ??
    LARGE_SAMPLE_CRITICAL_T;
  if (changeMinutes < criticalT * errorMinutes) return null;
  return slope > 0 ? 'rising' : 'easing';
}
