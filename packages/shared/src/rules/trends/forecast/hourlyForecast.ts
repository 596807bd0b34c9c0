// Turns a series' observations into a forecast for a list of local hours.

import type { ForecastHour } from '../../../contracts/trends';
import { HOUR_MS } from '../../duration';
import { getHourOfWeek, HOURS_PER_DAY } from '../hourOfWeek';
import { fitForecastModel, predictWait } from './model';
import type { WaitObservation } from './samples';

export type LocalHour = Pick<ForecastHour, 'startsAt' | 'date' | 'hour'>;

/**
 * Predicts each hour at its midpoint, and the hour in progress at `nowMs`.
 * Returns no hours if `observations` are too few to fit a model.
 */
export function forecastHours(
  observations: WaitObservation[],
  localHours: LocalHour[],
  nowMs: number
): ForecastHour[] {
  const model = fitForecastModel(observations);
  if (!model) return [];

  const countByHour = new Array<number>(HOURS_PER_DAY).fill(0);
  for (const { hourOfWeek } of observations)
    countByHour[hourOfWeek % HOURS_PER_DAY]! += 1;

  return localHours.map(localHour => {
    const startMs = Date.parse(localHour.startsAt);
    const prediction = predictWait(model, {
      timeMs: startMs <= nowMs ? nowMs : startMs + HOUR_MS / 2,
      hourOfWeek: getHourOfWeek(localHour.date, localHour.hour),
    });
    return { ...localHour, ...prediction, count: countByHour[localHour.hour]! };
  });
}
