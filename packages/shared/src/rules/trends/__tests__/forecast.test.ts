// The forecast model on generated series.

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { HOUR_MS } from '../../duration';
import { fitForecastModel, predictWait } from '../forecast/model';

/** Builds one observation per hour, from a Monday at 00:00. */
function buildObservations(minutesByHour) {
  return minutesByHour.map((minutes, index) => ({
    observedAtMs: index * HOUR_MS,
    hourOfWeek: index % 168,
    minutes,
  }));
}

function buildWeeks(weekCount, getMinutes) {
  return Array.from({ length: weekCount * 168 }, (_, index) =>
    getMinutes(index)
  );
}

function predictAfter(minutesByHour, horizonHours) {
  const index = minutesByHour.length - 1 + horizonHours;
  const model = fitForecastModel(buildObservations(minutesByHour));
  return predictWait(model, {
    timeMs: index * HOUR_MS,
    hourOfWeek: index % 168,
  });
}

function sampleNoise(count) {
  return fc.sample(fc.noBias(fc.integer({ min: 10, max: 110 })), {
    seed: 7,
    numRuns: count,
  });
}

test('19 observations give no model', () => {
  const observations = buildObservations(buildWeeks(1, () => 20)).filter(
    (_, index) => index % 9 === 0
  );
  expect(observations).toHaveLength(19);
  expect(fitForecastModel(observations)).toBeNull();
});

test('two days of observations give no model', () => {
  expect(fitForecastModel(buildObservations(Array(48).fill(20)))).toBeNull();
});

test('a constant series is forecast as that constant, with no band', () => {
  expect(
    predictAfter(
      buildWeeks(1, () => 20),
      30
    )
  ).toEqual({ minutes: 20, lowMinutes: 20, highMinutes: 20 });
});

test('a daily peak recurs', () => {
  const history = buildWeeks(3, index => (index % 24 >= 12 ? 90 : 10));
  expect(predictAfter(history, 31).minutes).toBeLessThan(20);
  expect(predictAfter(history, 43).minutes).toBeGreaterThan(75);
});

test('a Saturday peak recurs on Saturday only', () => {
  const history = buildWeeks(
    4,
    index => (Math.floor(index / 24) % 7 === 5 ? 120 : 20) + (index % 2)
  );
  expect(predictAfter(history, 2 * 24 + 12).minutes).toBeLessThan(30);
  expect(predictAfter(history, 5 * 24 + 12).minutes).toBeGreaterThan(90);
});

test('a spike in a noisy series fades within a day', () => {
  const history = [...sampleNoise(500), 400];
  expect(predictAfter(history, 1).minutes).toBeGreaterThan(120);
  expect(predictAfter(history, 24).minutes).toBeLessThan(80);
});

test('a step in a steady series still holds after 6 hours', () => {
  const levels = sampleNoise(20);
  const history = [
    ...buildWeeks(6, index => levels[Math.floor(index / 61)]),
    ...Array(6).fill(200),
  ];
  expect(predictAfter(history, 6).minutes).toBeGreaterThan(185);
});

test('a band from 90 days holds between 8 and 9 in 10 unseen waits', () => {
  const observations = buildObservations(sampleNoise(90 * 24 + 1000));
  const model = fitForecastModel(observations.slice(0, -1000));
  const hits = observations
    .slice(-1000)
    .filter(({ observedAtMs, hourOfWeek, minutes }) => {
      const band = predictWait(model, { timeMs: observedAtMs, hourOfWeek });
      return minutes >= band.lowMinutes && minutes <= band.highMinutes;
    });
  expect(hits.length).toBeGreaterThanOrEqual(800);
  expect(hits.length).toBeLessThan(900);
});

test('any history gives ordered bounds from 0 to 1,440 minutes', () => {
  const observationArbitrary = fc.record({
    observedAtMs: fc
      .oneof(fc.nat(3), fc.nat(2160))
      .map(hours => hours * HOUR_MS),
    hourOfWeek: fc.nat(167),
    minutes: fc.nat(1440),
  });
  fc.assert(
    fc.property(
      fc.array(observationArbitrary, { minLength: 20, maxLength: 80 }),
      fc.nat(192),
      (rows, horizonHours) => {
        const observations = rows.toSorted(
          (left, right) => left.observedAtMs - right.observedAtMs
        );
        const model = fitForecastModel(observations);
        fc.pre(model !== null);

        const timeMs =
          observations.at(-1).observedAtMs + horizonHours * HOUR_MS;
        const { lowMinutes, minutes, highMinutes } = predictWait(model, {
          timeMs,
          hourOfWeek: 0,
        });
        expect(lowMinutes).toBeGreaterThanOrEqual(0);
        expect(minutes).toBeGreaterThanOrEqual(lowMinutes);
        expect(highMinutes).toBeGreaterThanOrEqual(minutes);
        expect(highMinutes).toBeLessThanOrEqual(1440);
      }
    ),
    { seed: 11 }
  );
});
