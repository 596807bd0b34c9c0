// How far a series is from its usual week, and how that carries forward.

import { DAY_MS, HOUR_MS } from '../../duration';
import type { WeeklyProfile } from './profile';
import type { Sample } from './samples';

const SLOW_DECAY_MS = 7 * DAY_MS;
const SLOW_PRIOR_COUNT = 20;
const FAST_DECAY_MS = HOUR_MS;

/** The state of a series just after one sample. Values are log waits. */
export interface Level {
  observedAtMs: number;
  /** The mean distance from the profile over about a week. */
  slowResidual: number;
  /** The mean distance from the profile over about an hour. */
  fastResidual: number;
  fastLogWait: number;
  fastWeight: number;
}

/** How far a forecast relies on the latest waits. */
export interface Persistence {
  decayMs: number;
  /** Pseudo-observations of the usual wait, which damp a lone report. */
  priorCount: number;
  /** Whether the latest wait moves with the profile, or stays flat. */
  followsProfile: boolean;
}

export interface ForecastTarget {
  timeMs: number;
  hourOfWeek: number;
}

/** Returns one level per sample, each from that sample and earlier ones. */
export function trackLevels(
  samples: Sample[],
  profile: WeeklyProfile
): Level[] {
  let previousMs = -Infinity;
  let slowWeight = 0;
  let slowResidualSum = 0;
  let fastWeight = 0;
  let fastResidualSum = 0;
  let fastLogWaitSum = 0;

  return samples.map(({ observedAtMs, hourOfWeek, logWait }) => {
    const residual = logWait - profile[hourOfWeek]!;
    const slowDecay = Math.exp((previousMs - observedAtMs) / SLOW_DECAY_MS);
    const fastDecay = Math.exp((previousMs - observedAtMs) / FAST_DECAY_MS);
    previousMs = observedAtMs;
    slowWeight = slowWeight * slowDecay + 1;
    slowResidualSum = slowResidualSum * slowDecay + residual;
    fastWeight = fastWeight * fastDecay + 1;
    fastResidualSum = fastResidualSum * fastDecay + residual;
    fastLogWaitSum = fastLogWaitSum * fastDecay + logWait;

    return {
      observedAtMs,
      slowResidual: slowResidualSum / (slowWeight + SLOW_PRIOR_COUNT),
      fastResidual: fastResidualSum / fastWeight,
      fastLogWait: fastLogWaitSum / fastWeight,
      fastWeight,
    };
  });
}

/** Blends the latest wait into the usual one as `target` moves away from it. */
export function predictLogWait(
  profile: WeeklyProfile,
  level: Level,
  { decayMs, priorCount, followsProfile }: Persistence,
  { timeMs, hourOfWeek }: ForecastTarget
): number {
  const usual = profile[hourOfWeek]! + level.slowResidual;
  const latest = followsProfile
    ? profile[hourOfWeek]! + level.fastResidual
    : level.fastLogWait;
  const latestShare =
    (level.fastWeight / (level.fastWeight + priorCount)) *
    Math.exp((level.observedAtMs - timeMs) / decayMs);
  return usual + latestShare * (latest - usual);
}
