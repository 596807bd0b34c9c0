// The props of each tab of Trends.

import type { Crossing, Neighbour, Series } from '@wayover/shared';

export interface TrendTabProps {
  crossing: Crossing;
  series: Series;
  /** Nearest first. */
  neighbours: Neighbour[];
}
