// What the Trends screen hands to each of its tabs.

import type { Crossing, Neighbour, Series } from '@wayover/shared';

export interface TrendTabProps {
  crossing: Crossing;
  series: Series;
  /** Nearest first. */
  neighbours: Neighbour[];
}
