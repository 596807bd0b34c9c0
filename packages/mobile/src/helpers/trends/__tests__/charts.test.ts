// The scales and titles of the Trends charts.

import {
  createHeatmapLimits,
  createWaitTicks,
  findNearestFilledIndex,
} from '../chartScales';
import { findHourOnDate, listRemainingHours } from '../forecastPeriod';
import { formatBucketTitle, formatEvidence } from '../trendText';

test.each([
  [0, [0, 10, 20, 30]],
  [88, [0, 30, 60, 90]],
  [1440, [0, 360, 720, 1080, 1440]],
])('the wait axis covers %i minutes in round steps', (maxMinutes, expected) => {
  expect(createWaitTicks(maxMinutes)).toEqual(expected);
});

test('the heatmap scale widens for waits of many hours', () => {
  expect(createHeatmapLimits([{ meanMinutes: 900, count: 9 }])).toEqual([
    240, 480, 720, 960,
  ]);
});

test('a thin outlier does not set the heatmap scale', () => {
  const cells = [
    { meanMinutes: 40, count: 9 },
    { meanMinutes: 900, count: 1 },
  ];
  expect(createHeatmapLimits(cells)).toEqual([15, 30, 45, 60]);
});

test('short waits never get the heatmap’s top colour', () => {
  expect(createHeatmapLimits([{ meanMinutes: 20, count: 9 }])).toEqual([
    15, 30, 45, 60,
  ]);
});

test('an empty bucket yields to the nearest one with inputs', () => {
  const buckets = [3, 0, 0, 1].map(count => ({ count }));
  expect(findNearestFilledIndex(buckets, 2)).toBe(3);
});

test('a part week is titled with the days that it covers', () => {
  const trend = {
    groupBy: 'week',
    startDate: '2027-07-10',
    endDate: '2027-07-16',
  };
  expect(formatBucketTitle(trend, { key: '2027-07-05', isPartial: true })).toBe(
    'Average for 10 – 11 Jul · Part week'
  );
});

test('a large count has a thousands separator', () => {
  expect(formatEvidence(4021, 'readings')).toBe('4,021 queue counts');
});

test('a cached forecast starts at the hour in progress', () => {
  const hours = [
    { startsAt: '2027-07-16T11:00:00Z' },
    { startsAt: '2027-07-16T12:00:00Z' },
  ];
  expect(listRemainingHours(hours, new Date('2027-07-16T12:00:00Z'))).toEqual([
    hours[1],
  ]);
});

test('an arrival in the hour that a clock change skips moves to the next', () => {
  const hours = [1, 3].map(hour => ({ date: '2027-03-28', hour }));
  expect(findHourOnDate(hours, '2027-03-28', 2).hour).toBe(3);
});
