// Contracts for a series' history, usual week and forecast. Dates and hours
// are local to the crossing.

import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import {
  calendarDateSchema,
  crossingIdSchema,
  instantSchema,
  seriesSchema,
} from './primitives';

export const TREND_RANGES = [7, 30, 90, 365] as const;
export const TREND_GROUPINGS = ['hour', 'weekday', 'week', 'month'] as const;
export const TREND_SOURCES = ['all', 'reports', 'readings'] as const;
export const USUAL_WEEK_RANGE_DAYS = 90;

const crossingParamsSchema = z.object({ id: crossingIdSchema });
const seriesQuerySchema = seriesSchema.omit({ crossingId: true });

const trendOptionsSchema = z.object({
  range: z.coerce.number<number>().pipe(z.literal(TREND_RANGES)),
  groupBy: z.enum(TREND_GROUPINGS),
  source: z.enum(TREND_SOURCES).default('all'),
});

/** The minutes are null where `count` is 0. */
const waitStatisticsSchema = z.object({
  count: z.int(),
  /** Rounded half up to 2 decimals. */
  meanMinutes: z.number().nullable(),
  /** The first and third quartiles. */
  lowMinutes: z.int().nullable(),
  highMinutes: z.int().nullable(),
});

const trendBucketSchema = z.object({
  /** An hour (0–23), an ISO weekday (1–7), or a week's or month's first date. */
  key: z.union([z.int(), calendarDateSchema]),
  ...waitStatisticsSchema.shape,
  /** Set on a week or month that the range covers only in part. */
  isPartial: z.literal(true).optional(),
});

const trendSchema = trendOptionsSchema.extend({
  timeZone: z.string(),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  overall: waitStatisticsSchema.pick({ count: true, meanMinutes: true }),
  buckets: z.array(trendBucketSchema),
});

const usualWeekSchema = z.object({
  /** One per hour of the week, from Monday 00:00. */
  hours: z.array(waitStatisticsSchema),
});

const usualWaitSchema = z.object({
  minutes: z.int(),
  count: z.int(),
  /** `weekday` is this hour on this weekday; `day` is this hour on any day. */
  basis: z.enum(['weekday', 'day']),
});

const forecastHourSchema = z.object({
  startsAt: instantSchema,
  date: calendarDateSchema,
  hour: z.int(),
  minutes: z.int(),
  lowMinutes: z.int(),
  highMinutes: z.int(),
  /** The model's inputs at this hour of the day. */
  count: z.int(),
});

const forecastSchema = z.object({
  inputCount: z.int(),
  /** From the current hour to the end of the 7th day ahead, or empty. */
  hours: z.array(forecastHourSchema),
});

export type TrendOptions = z.infer<typeof trendOptionsSchema>;
export type TrendGrouping = TrendOptions['groupBy'];
export type TrendSource = TrendOptions['source'];
export type WaitStatistics = z.infer<typeof waitStatisticsSchema>;
export type TrendBucket = z.infer<typeof trendBucketSchema>;
export type Trend = z.infer<typeof trendSchema>;
export type UsualWeek = z.infer<typeof usualWeekSchema>;
export type UsualWait = z.infer<typeof usualWaitSchema>;
export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type Forecast = z.infer<typeof forecastSchema>;

export const trendEndpoints = {
  getTrend: defineEndpoint({
    method: 'get',
    path: '/v1/crossings/:id/trends',
    summary:
      'Read the mean, usual range and count of waits by hour, weekday, week or month.',
    access: 'premium',
    params: crossingParamsSchema,
    query: seriesQuerySchema.extend(trendOptionsSchema.shape),
    response: trendSchema,
  }),
  getUsualWeek: defineEndpoint({
    method: 'get',
    path: '/v1/crossings/:id/usual-week',
    summary: 'Read the waits of the last 90 days by weekday and hour.',
    access: 'premium',
    params: crossingParamsSchema,
    query: seriesQuerySchema,
    response: usualWeekSchema,
  }),
  getForecast: defineEndpoint({
    method: 'get',
    path: '/v1/crossings/:id/forecast',
    summary:
      'Read the hourly forecast and its 80% band for the coming week. `hours` is empty where history is too short.',
    access: 'premium',
    params: crossingParamsSchema,
    query: seriesQuerySchema,
    response: forecastSchema,
  }),
  getUsualWait: defineEndpoint({
    method: 'get',
    path: '/v1/crossings/:id/usual-wait',
    summary:
      'Read the mean wait at the current hour over the last 90 days, and the number of inputs in those days.',
    access: 'public',
    params: crossingParamsSchema,
    query: seriesQuerySchema,
    response: z.object({
      usualWait: usualWaitSchema.nullable(),
      /** The end of the hour that `usualWait` describes. */
      validUntil: instantSchema,
      /** The inputs of the last 90 days, at any hour. */
      inputCount: z.int(),
    }),
  }),
};
