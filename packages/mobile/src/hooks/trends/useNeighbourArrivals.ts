// The forecast at each neighbouring crossing for one hour. Whole forecasts are
// fetched, so changing the hour needs no request.

import { useQueries } from '@tanstack/react-query';
import type { Neighbour, Series } from '@wayover/shared';

import type { ArrivalRow } from '../../components/trends/ArrivalList';
import { useServices } from '../../context/ServicesContext';
import { toSeriesInput } from './seriesInput';

export function useNeighbourArrivals(
  series: Series,
  neighbours: Neighbour[],
  startsAt: string
): ArrivalRow[] {
  const { cache } = useServices();
  const results = useQueries({
    queries: neighbours.map(({ crossing }) =>
      cache.getQueryOptions(
        'getForecast',
        toSeriesInput({ ...series, crossingId: crossing.id })
      )
    ),
  });

  return results.map(({ data, status }, index) => ({
    ...neighbours[index]!,
    status,
    forecast: data?.body.hours.find(hour => hour.startsAt === startsAt),
  }));
}
