// Expanding-window cross-validation on a series' own past. It selects the
// persistence setting and measures the errors that give the forecast its band.

import { DAY_MS, HOUR_MS } from '../../duration';
import { minBy, sumBy } from '../statistics';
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
export const FORECAST_BAND_SHARE = 0.8;

const FOLD_COUNT = 8;
const HORIZONS_MS = [1, 3, 6, 24].map(hours => hours * HOUR_MS);
const MIN_STANDARD_ERRORS = 2;
const BAND_TRIAL_COUNT = 200;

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
  const trials: Trial[] = [];

  for (const horizonMs of HORIZONS_MS) {
    let knownCount = 0;
    for (const actual of samples.slice(startIndex)) {
      const { observedAtMs: timeMs, hourOfWeek } = actual;
      while (samples[knownCount]!.observedAtMs <= timeMs - horizonMs)
        knownCount++;
      if (knownCount === 0) continue;
      const level = levels[knownCount - 1]!;
      trials.push({ timeMs, hourOfWeek, horizonMs, profile, level, actual });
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

/** Errors within a day are correlated, so a day is the unit of evidence. */
function sumErrorsByDay(trials: Trial[], persistence: Persistence): number[] {
  const errorByDay = new Map<number, number>();
  for (const trial of trials) {
    const day = Math.floor(trial.timeMs / DAY_MS);
    const minutes = toMinutes(predictTrial(trial, persistence));
    const error = Math.abs(minutes - trial.actual.minutes);
    errorByDay.set(day, (errorByDay.get(day) ?? 0) + error);
  }
  return [...errorByDay.values()];
}

/** An alternative replaces the default only if its gain is significant. */
function selectPersistence(trials: Trial[]): Persistence {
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
    ({ gain, standardError }) => gain > MIN_STANDARD_ERRORS * standardError
  );

  const best = minBy(significant, ({ gain }) => -gain);
  return best?.persistence ?? DEFAULT_PERSISTENCE;
}

function measureBand(
  trials: Trial[],
  persistence: Persistence,
  horizonMs: number
): Band {
  const errors = new Float64Array(
    trials
      .filter(trial => trial.horizonMs === horizonMs)
      .slice(-BAND_TRIAL_COUNT)
      .map(trial => trial.actual.logWait - predictTrial(trial, persistence))
  ).sort();
  // Conformal ranks: with few errors, the band widens to the extreme ones.
  const highRank = Math.min(
    errors.length,
    Math.ceil(((errors.length + 1) * (1 + FORECAST_BAND_SHARE)) / 2)
  );
  return {
    horizonMs,
    low: Math.min(0, errors[errors.length - highRank]!),
    high: Math.max(0, errors[highRank - 1]!),
  };
}

/** `samples` must span more than the longest horizon. */
export function calibrateModel(samples: Sample[]): Calibration {
  const trials = createTrials(samples);
  const persistence = selectPersistence(trials);
  return {
    persistence,
    bands: HORIZONS_MS.map(horizonMs =>
      measureBand(trials, persistence, horizonMs)
    ),
  };
}
