// Trend buckets, the forecast and the best window.

export * from './arrival';
export * from './bestWindow';
export * from './buckets';
export * from './forecast/hourlyForecast';
export * from './forecast/model';
export type { WaitObservation } from './forecast/samples';
export * from './hourOfWeek';
