// A series' trends, usual week, forecast and usual wait.

import { endpoints, type Series } from '@wayover/shared';

import type { ServerContext } from '../context';
import { computeForecast } from '../services/trends/forecast';
import {
  computeTrend,
  computeUsualWait,
  computeUsualWeek,
} from '../services/trends/history';
import { SummaryCache } from '../services/trends/summaryCache';
import { defineRoute, type Route } from './support/route';

interface SeriesInput {
  params: { id: string };
  query: Omit<Series, 'crossingId'>;
}

function getSeries({ params, query }: SeriesInput): Series {
  const { direction, vehicle } = query;
  return { crossingId: params.id, direction, vehicle };
}

export function createTrendRoutes(context: ServerContext): Route[] {
  const cache = new SummaryCache(context);

  return [
    defineRoute(endpoints.getTrend, input => {
      const { range, groupBy, source } = input.query;
      return cache.getOrCompute(
        getSeries(input),
        `trend/${range}/${groupBy}/${source}`,
        history => computeTrend(history, input.query)
      );
    }),
    defineRoute(endpoints.getUsualWeek, input =>
      cache.getOrCompute(getSeries(input), 'usualWeek', computeUsualWeek)
    ),
    defineRoute(endpoints.getForecast, input =>
      cache.getOrCompute(getSeries(input), 'forecast', computeForecast)
    ),
    defineRoute(endpoints.getUsualWait, input =>
      cache.getOrCompute(getSeries(input), 'usualWait', computeUsualWait)
    ),
  ];
}
