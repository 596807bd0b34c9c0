// Buckets, and when a best bucket, window or crossing is named.

import { describe, expect, test } from 'vitest';

import { findQuickestArrival } from '../arrival';
import { findBestWindow } from '../bestWindow';
import { getTrendPeriod, listTrendBuckets, rankBuckets } from '../buckets';

function buildHour(minutes, hour = 12, overrides = {}) {
  const startsAt = new Date(Date.UTC(2027, 6, 17, hour)).toISOString();
  return {
    startsAt,
    date: '2027-07-17',
    hour,
    minutes,
    lowMinutes: minutes,
    highMinutes: minutes + 10,
    count: 30,
    ...overrides,
  };
}

describe('listTrendBuckets', () => {
  test('weeks start on Monday across New Year, and part weeks are marked', () => {
    expect(
      listTrendBuckets('week', {
        startDate: '2026-12-24',
        endDate: '2027-01-05',
      })
    ).toEqual([
      { key: '2026-12-21', isPartial: true },
      { key: '2026-12-28' },
      { key: '2027-01-04', isPartial: true },
    ]);
  });

  test('a month that starts with the range is whole', () => {
    expect(listTrendBuckets('month', getTrendPeriod('2027-03-02', 30))).toEqual(
      [{ key: '2027-02-01' }, { key: '2027-03-01', isPartial: true }]
    );
  });

  test('365 days keep the same month of two years apart', () => {
    const keys = listTrendBuckets(
      'month',
      getTrendPeriod('2027-07-16', 365)
    ).map(bucket => bucket.key);
    expect([keys.length, keys[0], keys.at(-1)]).toEqual([
      13,
      '2026-07-01',
      '2027-07-01',
    ]);
  });
});

describe('rankBuckets', () => {
  const rankMeans = (...pairs) =>
    rankBuckets(
      pairs.map(([meanMinutes, count], key) => ({ key, meanMinutes, count }))
    );

  test('a bucket with four waits is neither best nor peak', () => {
    expect(rankMeans([1, 4], [20, 50], [60, 5], [300, 4])).toMatchObject({
      best: { key: 1 },
      peak: { key: 2 },
    });
  });

  test('a peak below the overall mean is not named', () => {
    expect(rankMeans([20, 5], [60, 5], [300, 4])).toEqual({ verdict: 'thin' });
  });

  test('one solid bucket is too thin to rank', () => {
    expect(rankMeans([20, 50], [null, 0], [60, 2])).toEqual({
      verdict: 'thin',
    });
  });

  test('two equal buckets among gaps are thin, not flat', () => {
    expect(
      rankMeans([10, 50], [10, 50], [null, 0], [null, 0], [90, 1])
    ).toEqual({ verdict: 'thin' });
  });

  test('buckets within 5 minutes are flat', () => {
    expect(rankMeans([10, 50], [14, 50])).toEqual({ verdict: 'flat' });
  });
});

describe('findBestWindow', () => {
  const buildHours = (minutesList, overrides = {}) =>
    minutesList.map((minutes, hour) => buildHour(minutes, hour, overrides));
  const DIP = [70, 70, 10, 10, 10, 70, 40, 40];

  test('names the shortest three hours and their saving on the average', () => {
    const hours = buildHours(DIP);
    expect(findBestWindow(hours)).toEqual({
      verdict: 'found',
      hours: hours.slice(2, 5),
      minutes: 10,
      savedMinutes: 30,
      count: 90,
    });
  });

  test('skips a window that holds a thin hour', () => {
    const hours = buildHours([5, 5, 5, 90, 90, 90, 20, 20, 20]);
    hours[1].count = 4;
    expect(findBestWindow(hours).hours).toEqual(hours.slice(6));
  });

  test('calls a saving under 10% flat', () => {
    expect(findBestWindow(buildHours([590, 590, 590, 610, 610, 610]))).toEqual({
      verdict: 'flat',
      minutes: 600,
    });
  });

  test('names no winner where the saving is within the noise', () => {
    expect(
      findBestWindow(buildHours(DIP, { count: 5, highMinutes: 400 }))
    ).toEqual({ verdict: 'thin' });
  });

  test('names no winner among the last five hours of a day', () => {
    expect(findBestWindow(buildHours(DIP.slice(0, 5)))).toEqual({
      verdict: 'tooFewHours',
    });
  });
});

describe('findQuickestArrival', () => {
  const buildArrival = (id, forecast, hours = null) => ({
    crossing: { id, status: 'open', timeZone: 'UTC', hours },
    forecast,
  });
  const MAIN = buildArrival('main', buildHour(60, 3));
  const SIDE = buildArrival('side', buildHour(30, 3));

  test.each([
    ['has no forecast', buildArrival('other', undefined)],
    ['has thin evidence', buildArrival('other', buildHour(5, 3, { count: 4 }))],
    [
      'is closed at that hour',
      buildArrival('other', buildHour(5, 3), {
        opensAt: '07:00',
        closesAt: '19:00',
      }),
    ],
  ])('passes over a crossing that %s', (_name, other) => {
    expect(findQuickestArrival([MAIN, other, SIDE]).id).toBe('side');
  });

  test('names none where the best two are close', () => {
    expect(
      findQuickestArrival([SIDE, buildArrival('other', buildHour(27, 3))])
    ).toBeNull();
  });
});
