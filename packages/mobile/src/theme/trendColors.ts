// The extra colours of the Trends charts.

import type { ColorScheme } from './colors';

interface TrendColors {
  /** From the shortest waits to the longest. */
  heatmap: string[];
  /** A compared crossing's marks. */
  comparison: string;
  band: string;
}

export const trendColors: Record<ColorScheme, TrendColors> = {
  light: {
    heatmap: ['#E1ECFC', '#A5C7F7', '#4E92EE', '#0757C9', '#0A2A5E'],
    comparison: '#A21CAF',
    band: '#D3E4FC',
  },
  dark: {
    heatmap: ['#0A2A5E', '#0757C9', '#4E92EE', '#A5C7F7', '#E1ECFC'],
    comparison: '#F0ABFC',
    band: '#28405F',
  },
};
