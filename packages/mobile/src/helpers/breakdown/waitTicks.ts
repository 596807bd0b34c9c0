// Chooses the ticks of the dot plot's wait axis.

import { MAX_WAIT_MINUTES } from '@wayover/shared';

const STEPS_IN_MINUTES = [5, 10, 20, 30, 60, 120, 180, 240, 360];
const MAX_INTERVAL_COUNT = 3;

/** Returns three or four ascending round values that enclose all of `waits`. */
export function computeWaitTicks(waits: readonly number[]): number[] {
  const shortest = Math.min(...waits);
  const longest = Math.max(...waits);
  const step =
    STEPS_IN_MINUTES.find(
      candidate =>
        Math.ceil(longest / candidate) - Math.floor(shortest / candidate) <=
        MAX_INTERVAL_COUNT
    ) ?? MAX_WAIT_MINUTES / MAX_INTERVAL_COUNT;

  const lastIndex = Math.max(
    2,
    Math.ceil(longest / step),
    Math.floor(shortest / step) + 1
  );
  const firstIndex = Math.min(Math.floor(shortest / step), lastIndex - 2);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => (firstIndex + offset) * step
  );
}
