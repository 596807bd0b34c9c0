import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { crossings } from '../../../../data/crossings.json';
import { crossingListSchema } from '../../../contracts';
import {
  computeDistanceKm,
  findQuickerCrossing,
  getCompassPoint,
  getOpeningState,
} from '..';

const getCrossing = id => crossings.find(crossing => crossing.id === id);

describe('the shipped catalogue', () => {
  test('has 369 distinct crossings that satisfy the contract', () => {
    const ids = crossingListSchema
      .parse({ crossings })
      .crossings.map(({ id }) => id);
    expect(new Set(ids).size).toBe(369);
  });

  test('lists the countries of each border in one order', () => {
    const borders = new Set(
      crossings.map(({ countryA, countryB }) => countryA + countryB)
    );
    expect(
      crossings.filter(({ countryA, countryB }) =>
        borders.has(countryB + countryA)
      )
    ).toEqual([]);
  });
});

describe('geography', () => {
  const london = { lat: 51.5074, lng: -0.1278 };
  const paris = { lat: 48.8566, lng: 2.3522 };

  test('Paris is 344 km south-east of London', () => {
    expect(Math.round(computeDistanceKm(london, paris))).toBe(344);
    expect(getCompassPoint(london, paris)).toBe('southEast');
  });

  test('a bearing just west of north is north', () => {
    expect(getCompassPoint(paris, { lat: 50, lng: 2.3 })).toBe('north');
  });

  test('distances satisfy the triangle inequality', () => {
    const position = fc.constantFrom(...crossings);
    fc.assert(
      fc.property(position, position, position, (start, waypoint, end) => {
        const indirectKm =
          computeDistanceKm(start, waypoint) + computeDistanceKm(waypoint, end);
        expect(computeDistanceKm(start, end)).toBeLessThanOrEqual(
          indirectKm + 1e-9
        );
      }),
      { seed: 716 }
    );
  });
});

describe('listed hours', () => {
  const getStateAt = (hours, instant, timeZone = 'Europe/Budapest') =>
    getOpeningState({ status: 'open', hours, timeZone }, new Date(instant));
  const daytime = { opensAt: '07:00', closesAt: '19:00' };

  test.each([
    ['2027-07-16T04:59Z', 'outsideHours'],
    ['2027-07-16T05:00Z', 'open'],
    ['2027-07-16T17:00Z', 'outsideHours'],
    ['2027-01-16T17:00Z', 'open'],
  ])(
    'of 07:00 to 19:00 in Budapest give, at %s, %s',
    (instant, expectedState) => {
      expect(getStateAt(daytime, instant)).toBe(expectedState);
    }
  );

  test('may span midnight', () => {
    const hours = { opensAt: '06:00', closesAt: '02:00' };
    expect(getStateAt(hours, '2027-07-16T22:30Z')).toBe('open');
    expect(getStateAt(hours, '2027-07-16T00:30Z')).toBe('outsideHours');
  });

  test('apply in Europe/Kyiv', () => {
    expect(getStateAt(daytime, '2027-07-16T04:00Z', 'Europe/Kyiv')).toBe(
      'open'
    );
  });
});

describe('a quicker crossing than Röszke', () => {
  /** `waits` maps crossing ids to minutes, or to fields of their estimates. */
  function findQuicker(
    waits,
    {
      instant = '2027-07-16T12:00:00Z',
      vehicle = 'car',
      catalogue = crossings,
    } = {}
  ) {
    const series = { direction: 'BtoA', vehicle };
    const estimates = Object.entries({ 'hu-rs-roszke': 120, ...waits }).map(
      ([crossingId, wait]) => ({
        ...series,
        crossingId,
        newestInputAt: instant,
        ...(typeof wait === 'number' ? { minutes: wait } : wait),
      })
    );
    return findQuickerCrossing({
      ...series,
      crossing: getCrossing('hu-rs-roszke'),
      crossings: catalogue,
      estimates,
      now: new Date(instant),
    });
  }

  test('has its saving, distance and compass point', () => {
    expect(findQuicker({ 'hu-rs-tompa': 12 })).toMatchObject({
      crossing: { id: 'hu-rs-tompa' },
      savedMinutes: 108,
      distanceKm: expect.closeTo(32, 0),
      compassPoint: 'west',
    });
  });

  test('is the best after the detour, not the shortest wait', () => {
    const quicker = findQuicker({ 'hu-rs-tompa': 10, 'hu-rs-tiszasziget': 20 });
    expect(quicker.crossing.id).toBe('hu-rs-tiszasziget');
  });

  test.each([
    ['saves less than the detour', { 'hu-rs-tompa': 90 }],
    ['is on another border', { 'ro-rs-valcani': 0 }],
    [
      'has data only for the other direction',
      { 'hu-rs-tompa': { minutes: 0, direction: 'AtoB' } },
    ],
    [
      'has an expired estimate',
      { 'hu-rs-tompa': { minutes: 0, newestInputAt: '2027-07-16T08:59:00Z' } },
    ],
  ])('is never one that %s', (_description, waits) => {
    expect(findQuicker(waits)).toBeNull();
  });

  test('is never closed', () => {
    const catalogue = [{ ...getCrossing('hu-rs-tompa'), status: 'closed' }];
    expect(findQuicker({ 'hu-rs-tompa': 0 }, { catalogue })).toBeNull();
  });

  test('never closes before the driver would be through', () => {
    const instant = '2027-07-16T16:40:00Z';
    expect(findQuicker({ 'hu-rs-tiszasziget': 15 }, { instant })).toBeNull();
  });

  test('must list the vehicle', () => {
    expect(
      findQuicker({ 'hu-rs-tiszasziget': 0 }, { vehicle: 'truck' })
    ).toBeNull();
  });
});
