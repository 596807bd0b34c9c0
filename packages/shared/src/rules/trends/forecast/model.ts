// The forecast: a series' usual week, shifted by its last week, starting from
// its latest waits. docs/trends.md explains it and gives its measured error.

import { DAY_MS } from '../../duration';
import { calibrateModel, type Band, type Calibration } from './calibration';
import {
  predictLogWait,
  trackLevels,
  type ForecastTarget,
  type Level,
} from './level';
import { fitWeeklyProfile, type WeeklyProfile } from './profile';
import { toMinutes, toSample, type WaitObservation } from './samples';

/** A model is fitted on the newest observations within these two limits. */
export const FORECAST_HISTORY_DAYS = 90;
export const MAX_FORECAST_OBSERVATIONS = 10_000;

export const MIN_FORECAST_OBSERVATIONS = 20;
export const MIN_FORECAST_SPAN_DAYS = 3;

export interface ForecastModel extends Calibration {
  profile: WeeklyProfile;
  level: Level;
}

export interface WaitPrediction {
  minutes: number;
  lowMinutes: number;
  highMinutes: number;
}

/** `observations` are in time order. Returns null if there are too few. */
export function fitForecastModel(
  observations: WaitObservation[]
): ForecastModel | null {
  if (observations.length < MIN_FORECAST_OBSERVATIONS) return null;
  const spanMs =
    observations.at(-1)!.observedAtMs - observations[0]!.observedAtMs;
  if (spanMs < MIN_FORECAST_SPAN_DAYS * DAY_MS) return null;

  const samples = observations.map(toSample);
  const profile = fitWeeklyProfile(samples);
  const level = trackLevels(samples, profile).at(-1)!;
  return { profile, level, ...calibrateModel(samples) };
}

function interpolateBand(bands: Band[], horizonMs: number): Band {
  const shorter = bands.filter(band => band.horizonMs <= horizonMs).at(-1);
  const longer = bands.find(band => band.horizonMs > horizonMs);
  if (!shorter || !longer) return (shorter ?? longer)!;

  const fraction =
    (horizonMs - shorter.horizonMs) / (longer.horizonMs - shorter.horizonMs);
  return {
    horizonMs,
    low: shorter.low + fraction * (longer.low - shorter.low),
    high: shorter.high + fraction * (longer.high - shorter.high),
  };
}

/** `target` must not precede the model's newest observation. */
export function predictWait(
  { profile, level, persistence, bands }: ForecastModel,
  target: ForecastTarget
): WaitPrediction {
  const logWait = predictLogWait(profile, level, persistence, target);
  const band = interpolateBand(bands, target.timeMs - level.observedAtMs);
  return {
    minutes: Math.round(toMinutes(logWait)),
    lowMinutes: Math.round(toMinutes(logWait + band.low)),
    highMinutes: Math.round(toMinutes(logWait + band.high)),
  };
}
