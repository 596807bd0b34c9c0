import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { MINUTE_MS } from '../../duration';
import {
  computeEstimate,
  computeWeightShares,
  getAgreement,
  getCurrentTendency,
  getWaitLevel,
  isEstimateLive,
} from '..';
import { sumValues } from '../../statistics';

const NOW = new Date('2027-07-16T12:20:00Z');
const SERIES = {
  crossingId: 'hu-rs-roszke',
  direction: 'BtoA',
  vehicle: 'car',
};
const PROPERTY_OPTIONS = { seed: 716, numRuns: 500 };
/** Each sample is [age, wait], both in minutes. */
const RISING_SAMPLES = [
  [6, 52],
  [21, 54],
  [34, 49],
  [50, 43],
  [75, 40],
  [130, 34],
  [160, 28],
];

const addMinutes = minutes => new Date(NOW.getTime() + minutes * MINUTE_MS);
const buildInputs = samples =>
  samples.map(([age, minutes]) => ({
    kind: 'report',
    timeMs: addMinutes(-age).getTime(),
    minutes,
  }));
const estimateSamples = (samples, now = NOW) =>
  computeEstimate(SERIES, buildInputs(samples), now);
const generateSamples = (minAge, maxAge) =>
  fc.array(fc.tuple(fc.integer({ min: minAge, max: maxAge }), fc.nat(1440)), {
    minLength: 1,
    maxLength: 30,
  });
const assertProperty = (arbitrary, predicate) =>
  fc.assert(fc.property(arbitrary, predicate), PROPERTY_OPTIONS);

function computeReferenceMinutes(samples) {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const [age, minutes] of samples) {
    if (age < 0 || age > 180) continue;
    weightedSum += minutes * Math.exp(-age / 60);
    totalWeight += Math.exp(-age / 60);
  }
  if (totalWeight === 0) return undefined;
  return Math.round(Number((weightedSum / totalWeight).toFixed(7)));
}

describe('the estimate', () => {
  test('equals the mean of the last 3 hours, weighted by e^(−age/60)', () => {
    assertProperty(generateSamples(-20, 240), samples => {
      expect(estimateSamples(samples)?.minutes).toBe(
        computeReferenceMinutes(samples)
      );
    });
  });

  test('does not change with the clock while no input expires', () => {
    assertProperty(generateSamples(0, 120), samples => {
      expect(estimateSamples(samples, addMinutes(60))).toEqual({
        ...estimateSamples(samples),
        computedAt: addMinutes(60).toISOString(),
      });
    });
  });

  test('rounds an exact tie up, at any ages', () => {
    assertProperty(fc.array(fc.nat(180), { minLength: 1 }), ages => {
      const samples = ages.flatMap(age => [
        [age, 20],
        [age, 21],
      ]);
      expect(estimateSamples(samples).minutes).toBe(21);
    });
  });

  test('is live until its newest input is over 3 hours old', () => {
    const estimate = estimateSamples([
      [0, 5],
      [170, 5],
    ]);
    expect(isEstimateLive(estimate, addMinutes(180))).toBe(true);
    expect(isEstimateLive(estimate, addMinutes(181))).toBe(false);
  });
});

describe('weight shares', () => {
  test('add up to 100%', () => {
    assertProperty(generateSamples(0, 180), samples => {
      const shares = computeWeightShares(buildInputs(samples));
      expect(sumValues(shares.map(share => share.percent))).toBe(100);
    });
  });

  test('reproduce the estimate', () => {
    assertProperty(generateSamples(0, 180), samples => {
      const shares = computeWeightShares(buildInputs(samples));
      const mean = sumValues(shares.map(share => share.weight * share.minutes));
      expect(Math.abs(mean - estimateSamples(samples).minutes)).toBeLessThan(
        0.501
      );
    });
  });
});

describe('the range', () => {
  test('leaves out inputs that carry little weight', () => {
    expect(estimateSamples(RISING_SAMPLES).range).toEqual({
      low: 40,
      high: 54,
    });
  });

  test('holds at least 80% of the weight', () => {
    assertProperty(generateSamples(0, 180), samples => {
      fc.pre(samples.length > 1);
      const { low, high } = estimateSamples(samples).range;
      const weights = computeWeightShares(buildInputs(samples))
        .filter(({ minutes }) => minutes >= low && minutes <= high)
        .map(share => share.weight);
      expect(sumValues(weights)).toBeGreaterThan(0.799);
    });
  });
});

describe('the tendency', () => {
  /** `waits` are oldest first, `intervalMinutes` apart, and end now. */
  const computeTendency = (waits, intervalMinutes = 30) =>
    estimateSamples(
      waits.map((minutes, index) => [
        (waits.length - 1 - index) * intervalMinutes,
        minutes,
      ])
    ).tendency;

  test.each([
    [[20, 32, 41, 55], 'rising'],
    [[90, 70, 45, 30], 'easing'],
    [[30, 34, 29, 31], 'steady'],
    [[0, 0, 0], 'steady'],
    [[10, 90], null],
    [[20, 240, 30, 240], null],
    [[240, 20, 20, 240], null],
  ])('of %j is %s', (waits, expectedTendency) => {
    expect(computeTendency(waits)).toBe(expectedTendency);
  });

  test('needs inputs that span 30 minutes', () => {
    expect(computeTendency([20, 40, 60], 14)).toBeNull();
  });

  test('lapses an hour after the newest input', () => {
    const estimate = estimateSamples(RISING_SAMPLES);
    expect(getCurrentTendency(estimate, addMinutes(54))).toBe('rising');
    expect(getCurrentTendency(estimate, addMinutes(55))).toBeNull();
  });
});

test.each([
  [[40], 'single'],
  [[40, 54], 'consistent'],
  [[0, 10], 'consistent'],
  [[10, 90], 'conflicting'],
])('the agreement of %j is %s', (waits, expectedAgreement) => {
  const estimate = estimateSamples(waits.map(minutes => [0, minutes]));
  expect(getAgreement(estimate)).toBe(expectedAgreement);
});

test.each([
  [null, 'none'],
  [0, 'short'],
  [14, 'short'],
  [15, 'medium'],
  [60, 'medium'],
  [61, 'long'],
])('the level of %s minutes is %s', (minutes, expectedLevel) => {
  expect(getWaitLevel(minutes)).toBe(expectedLevel);
});
