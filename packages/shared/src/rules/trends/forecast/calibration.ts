// Expanding-window cross-validation on a series' own past. It selects the
// persistence setting and measures the errors that give the forecast its band.

import { DAY_MS, HOUR_MS } from '../../duration';
import { minBy, sumBy } from '../../statistics';
import {
  predictLogWait,
  trackLevels,
  type ForecastTarget,
  type Level,
  type Persistence,
} from './level';
import { fitWeeklyProfile, type WeeklyProfile } from './profile';
import { toMinutes, type Sample } from './samples';

/** The share of waits that the band claims to hold. */
const FORECAST_BAND_SHARE = 0.8;

const FOLD_COUNT = 8;
/** A larger fold is sampled evenly, which bounds the cost on a busy series. */
const MAX_TARGETS_PER_FOLD = 250;
const HORIZONS_MS = [1, 3, 6, 24].map(hours => hours * HOUR_MS);
/** A one-sided 5% test, Bonferroni-corrected for six alternatives. */
const MIN_STANDARD_ERRORS = 2.4;

/** Suits noisy driver reports. Steadier series select an alternative. */
const DEFAULT_PERSISTENCE: Persistence = {
  decayMs: 6 * HOUR_MS,
  priorCount: 0.25,
  followsProfile: true,
};
const ALTERNATIVE_PERSISTENCES: Persistence[] = [6, 24, 168].flatMap(hours =>
  [true, false].map(followsProfile => ({
    decayMs: hours * HOUR_MS,
    priorCount: 0,
    followsProfile,
  }))
);

/** One past sample, with what was known one horizon before it. */
interface Trial extends ForecastTarget {
  horizonMs: number;
  /** Errors within a day are correlated, so a day is the unit of evidence. */
  dayIndex: number;
  profile: WeeklyProfile;
  level: Level;
  actual: Sample;
}

/** Offsets from the predicted log wait. */
export interface Band {
  horizonMs: number;
  low: number;
  high: number;
}

export interface Calibration {
  persistence: Persistence;
  /** In ascending order of horizon. */
  bands: Band[];
}

/** Tests the samples from `startIndex` on, with a profile of the earlier ones. */
function createFoldTrials(samples: Sample[], startIndex: number): Trial[] {
  const profile = fitWeeklyProfile(samples.slice(0, startIndex));
  const levels = trackLevels(samples, profile);
  const firstDay = Math.floor(samples[0]!.observedAtMs / DAY_MS);
  const stride = Math.ceil(
    (samples.length - startIndex) / MAX_TARGETS_PER_FOLD
  );
  const targets = samples
    .slice(startIndex)
    .filter((_, index) => index % stride === 0);
  const trials: Trial[] = [];

  for (const horizonMs of HORIZONS_MS) {
    let knownCount = 0;
    for (const actual of targets) {
      const { observedAtMs: timeMs, hourOfWeek } = actual;
      while (samples[knownCount]!.observedAtMs <= timeMs - horizonMs)
        knownCount++;
      if (knownCount === 0) continue;
      trials.push({
        timeMs,
        hourOfWeek,
        horizonMs,
        dayIndex: Math.floor(timeMs / DAY_MS) - firstDay,
        profile,
        level: levels[knownCount - 1]!,
        actual,
      });
    }
  }
  return trials;
}

function createTrials(samples: Sample[]): Trial[] {
  const foldSize = Math.ceil(samples.length / FOLD_COUNT);
  let trials: Trial[] = [];
  for (let start = foldSize; start < samples.length; start += foldSize) {
    trials = trials.concat(
      createFoldTrials(samples.slice(0, start + foldSize), start)
    );
  }
  return trials;
}

function predictTrial(trial: Trial, persistence: Persistence): number {
  return predictLogWait(trial.profile, trial.level, persistence, trial);
}

function sumErrorsByDay(trials: Trial[], persistence: Persistence): number[] {
  const errors = new Array<number>(trials.at(-1)!.dayIndex + 1).fill(0);
  for (const trial of trials) {
    const minutes = toMinutes(predictTrial(trial, persistence));
    errors[trial.dayIndex]! += Math.abs(minutes - trial.actual.minutes);
  }
  return errors;
}

/** Official figures mostly repeat the previous one. Drivers' reports do not. */
function isSteadySeries(samples: Sample[]): boolean {
  const repeats = samples.filter(
    (sample, index) => sample.minutes === samples[index + 1]?.minutes
  );
  return repeats.length > samples.length / 2;
}

/** An alternative must gain `minStandardErrors` over the default to replace it. */
function selectPersistence(
  trials: Trial[],
  minStandardErrors: number
): Persistence {
  const defaultErrors = sumErrorsByDay(trials, DEFAULT_PERSISTENCE);
  const significant = ALTERNATIVE_PERSISTENCES.map(persistence => {
    const dailyGains = sumErrorsByDay(trials, persistence).map(
      (error, index) => defaultErrors[index]! - error
    );
    return {
      persistence,
      gain: sumBy(dailyGains, gain => gain),
      standardError: Math.hypot(...dailyGains),
    };
  }).filter(
    ({ gain, standardError }) => gain > minStandardErrors * standardError
  );

  const best = minBy(significant, ({ gain }) => -gain);
  return best?.persistence ?? DEFAULT_PERSISTENCE;
}

function measureBand(
  trials: Trial[],
  persistence: Persistence,
  horizonMs: number
): Band {
  const horizonTrials = trials.filter(trial => trial.horizonMs === horizonMs);
  const errors = new Float64Array(
    horizonTrials.map(
      trial => trial.actual.logWait - predictTrial(trial, persistence)
    )
  ).sort();
  // The conformal correction, (n + 1) / n, widens a band measured on few days.
  const dayCount = new Set(horizonTrials.map(trial => trial.dayIndex)).size;
  const quantile = Math.min(
    1,
    (((1 + FORECAST_BAND_SHARE) / 2) * (dayCount + 1)) / dayCount
  );
  const highRank = Math.ceil(errors.length * quantile);
  return {
    horizonMs,
    low: Math.min(0, errors[errors.length - highRank]!),
    high: Math.max(0, errors[highRank - 1]!),
  };
}

/** `samples` must span more than the longest horizon. */
export function calibrateModel(samples: Sample[]): Calibration {
  const trials = createTrials(samples);
  const persistence = selectPersistence(
    trials,
    isSteadySeries(samples) ? 0 : MIN_STANDARD_ERRORS
  );
  return {
    persistence,
    bands: HORIZONS_MS.map(horizonMs =>
      measureBand(trials, persistence, horizonMs)
    ),
  };
}
