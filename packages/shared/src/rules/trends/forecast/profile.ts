// A series' usual week: its mean, plus a smoothed hour-of-day effect, plus a
// smoothed hour-of-week effect.

import { HOURS_PER_DAY, HOURS_PER_WEEK } from '../hourOfWeek';
import { meanBy } from '../../statistics';
import type { Sample } from './samples';

/** The usual log wait, indexed by hour of the week. */
export type WeeklyProfile = number[];

interface Smoother {
  periodHours: number;
  kernel: number[];
  /** Pseudo-observations of zero, which shrink an effect with little data. */
  priorCount: number;
}

const DAILY_SMOOTHER: Smoother = {
  periodHours: HOURS_PER_DAY,
  kernel: createGaussianKernel(2),
  priorCount: 3,
};
const WEEKLY_SMOOTHER: Smoother = {
  periodHours: HOURS_PER_WEEK,
  kernel: createGaussianKernel(4),
  priorCount: 10,
};

function createGaussianKernel(sigmaHours: number): number[] {
  const radius = 3 * sigmaHours;
  return Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-(((index - radius) / sigmaHours) ** 2) / 2)
  );
}

/** Returns the kernel-weighted mean residual for each hour of the period. */
function smoothResiduals(
  samples: Sample[],
  getExpected: (hourOfWeek: number) => number,
  { periodHours, kernel, priorCount }: Smoother
): number[] {
  const sums = new Array<number>(periodHours).fill(0);
  const counts = new Array<number>(periodHours).fill(0);
  for (const { hourOfWeek, logWait } of samples) {
    sums[hourOfWeek % periodHours]! += logWait - getExpected(hourOfWeek);
    counts[hourOfWeek % periodHours]! += 1;
  }

  const radius = (kernel.length - 1) / 2;
  return sums.map((_, hour) => {
    let weightedSum = 0;
    let totalWeight = priorCount;
    for (let index = 0; index < kernel.length; index++) {
      const nearbyHour = (hour + index - radius + periodHours) % periodHours;
      weightedSum += kernel[index]! * sums[nearbyHour]!;
      totalWeight += kernel[index]! * counts[nearbyHour]!;
    }
    return weightedSum / totalWeight;
  });
}

export function fitWeeklyProfile(samples: Sample[]): WeeklyProfile {
  const mean = meanBy(samples, sample => sample.logWait);
  const dailyEffects = smoothResiduals(samples, () => mean, DAILY_SMOOTHER);
  const getDailyValue = (hourOfWeek: number): number =>
    mean + dailyEffects[hourOfWeek % HOURS_PER_DAY]!;

  return smoothResiduals(samples, getDailyValue, WEEKLY_SMOOTHER).map(
    (weeklyEffect, hourOfWeek) => getDailyValue(hourOfWeek) + weeklyEffect
  );
}
