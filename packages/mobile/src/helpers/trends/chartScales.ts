// The value scales of the Trends charts.

import { hasEnoughEvidence, type WaitStatistics } from '@wayover/shared';

const MINUTES_PER_HOUR = 60;
/** Above this wait, a scale is labelled in hours. */
const MAX_MINUTE_SCALE = 150;
/** Every wait axis reaches this, so that short waits look short. */
export const MIN_SCALE_MINUTES = 30;
const MAX_AXIS_STEP_COUNT = 4;
const AXIS_STEPS_MINUTES = [10, 15, 30, 60, 120, 180, 360];
const HEATMAP_STEPS_MINUTES = [15, 30, 60, 120, 240];
const HEATMAP_LIMIT_COUNT = 4;
/** The heatmap's step grows until this share of cells is below the top colour. */
const HEATMAP_COVERED_SHARE = 0.75;

export interface WaitUnit {
  name: 'minutes' | 'hours';
  minutes: number;
}

export function selectWaitUnit(maxMinutes: number): WaitUnit {
  return maxMinutes > MAX_MINUTE_SCALE
    ? { name: 'hours', minutes: MINUTES_PER_HOUR }
    : { name: 'minutes', minutes: 1 };
}

/** Returns round waits in minutes, from 0 to at least `maxMinutes`. */
export function createWaitTicks(maxMinutes: number): number[] {
  const step =
    AXIS_STEPS_MINUTES.find(size => size * MAX_AXIS_STEP_COUNT >= maxMinutes) ??
    AXIS_STEPS_MINUTES.at(-1)!;
  const stepCount = Math.ceil(Math.max(MIN_SCALE_MINUTES, maxMinutes) / step);
  return Array.from({ length: stepCount + 1 }, (_, index) => index * step);
}

/** Returns the four waits, in minutes, that separate the five heatmap colours. */
export function createHeatmapLimits(cells: WaitStatistics[]): number[] {
  const solidCells = cells.filter(hasEnoughEvidence);
  const means = (solidCells.length > 0 ? solidCells : cells)
    .flatMap(cell => cell.meanMinutes ?? [])
    .sort((left, right) => left - right);
  const covered = means[Math.floor(means.length * HEATMAP_COVERED_SHARE)] ?? 0;
  const step =
    HEATMAP_STEPS_MINUTES.find(size => size * HEATMAP_LIMIT_COUNT >= covered) ??
    HEATMAP_STEPS_MINUTES.at(-1)!;
  return Array.from(
    { length: HEATMAP_LIMIT_COUNT },
    (_, index) => (index + 1) * step
  );
}

/** Returns the index of the bucket with inputs that is nearest to `index`. */
export function findNearestFilledIndex(
  buckets: WaitStatistics[],
  index: number
): number {
  const distances = buckets.map(({ count }, bucketIndex) =>
    count > 0 ? Math.abs(bucketIndex - index) : Infinity
  );
  return distances.indexOf(Math.min(...distances));
}

export function clampIndex(index: number, count: number): number {
  return Math.min(count - 1, Math.max(0, index));
}
