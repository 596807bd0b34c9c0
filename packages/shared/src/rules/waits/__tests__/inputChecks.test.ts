import { describe, expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../duration';
import { checkReading, checkReportWindow, isSeparateTrip } from '..';

const NOW = new Date('2027-07-16T12:20:00Z');

function checkWait(waitMs, ageMs = 0) {
  const crossedAt = new Date(NOW.getTime() - ageMs);
  const joinedAt = new Date(crossedAt.getTime() - waitMs);
  return checkReportWindow({ joinedAt, crossedAt }, NOW);
}

describe('a report window', () => {
  test.each([
    [0, 0],
    [30 * SECOND_MS - 1, 0],
    [30 * SECOND_MS, 1],
    [DAY_MS, 1440],
  ])('of %i ms is %i minutes', (waitMs, minutes) => {
    expect(checkWait(waitMs)).toEqual({ isValid: true, minutes });
  });

  test('that ends 10 s before it starts is refused', () => {
    expect(checkWait(-10 * SECOND_MS).problem).toBe('crossed_before_joined');
  });

  test('of 10 s over 24 hours is refused', () => {
    expect(checkWait(DAY_MS + 10 * SECOND_MS).problem).toBe('wait_too_long');
  });

  test('may end up to 5 minutes from now', () => {
    expect(checkWait(0, -5 * MINUTE_MS).isValid).toBe(true);
    expect(checkWait(0, -5 * MINUTE_MS - 1).problem).toBe('time_in_future');
  });

  test('may end up to 365 days ago', () => {
    expect(checkWait(0, 365 * DAY_MS).isValid).toBe(true);
    expect(checkWait(0, 365 * DAY_MS + 1).problem).toBe('time_too_old');
  });

  test('across a change of zone is measured between instants', () => {
    const times = {
      joinedAt: '2027-07-16T10:00:00+03:00',
      crossedAt: '2027-07-16T09:40:00+02:00',
    };
    expect(checkReportWindow(times, NOW).minutes).toBe(40);
  });
});

test.each([
  [60, 3, 2, 10],
  [0, 1, 2, 0],
  [1, 1, 2, 1],
  [2880, 1, 2, 1440],
  [7, 5, 0.4, 4],
])(
  '%i cars in %i lanes at a throughput of %f take %i minutes',
  (carsQueueing, lanesOpen, throughput, minutes) => {
    const reading = { observedAt: NOW, carsQueueing, lanesOpen };
    expect(checkReading(reading, throughput, NOW)).toEqual({
      isValid: true,
      minutes,
    });
  }
);

test('crossings at least 30 minutes apart, in either order, are separate trips', () => {
  expect(isSeparateTrip('2027-07-16T10:00Z', '2027-07-16T10:30Z')).toBe(true);
  expect(isSeparateTrip('2027-07-16T10:59Z', '2027-07-16T10:30Z')).toBe(false);
});
