import { describe, expect, it } from 'vitest';

import { findOverlappingStay, mergeDayTrips, needsConfirmation } from '..';
import { createStay } from './support';

const TODAY = '2027-07-20';

describe('beside a stay open since 10 July', () => {
  const openStay = createStay('2027-07-10');

  it.each([
    ['a second open stay', '2027-08-01', null],
    ['a past stay after its entry', '2027-07-12', '2027-07-14'],
    ['a stay that starts today', TODAY, '2027-07-25'],
    ['a stay that runs past its entry', '2027-07-01', '2027-07-11'],
  ])('%s overlaps', (_name, entry, exit) => {
    const candidate = createStay(entry, exit);
    expect(findOverlappingStay([openStay], candidate, TODAY)).toBe(openStay);
  });

  it.each([
    ['a booked trip', '2027-07-21', '2027-07-25'],
    ['a stay that ends on its entry day', '2027-07-01', '2027-07-10'],
    ['a day trip on its entry day', '2027-07-10', '2027-07-10'],
  ])('%s fits', (_name, entry, exit) => {
    const candidate = createStay(entry, exit);
    expect(findOverlappingStay([openStay], candidate, TODAY)).toBeUndefined();
  });

  it('an edit of that stay fits', () => {
    const edit = { ...openStay, exitDate: TODAY };
    expect(findOverlappingStay([openStay], edit, TODAY)).toBeUndefined();
  });
});

describe('merging two day trips', () => {
  const first = createStay(TODAY, TODAY, { note: 'Work', hasPermit: true });
  const second = createStay(TODAY, TODAY, { note: 'Dinner' });

  it('keeps both notes once, however often it runs', () => {
    const merged = mergeDayTrips(mergeDayTrips(first, second), second);
    expect(merged.note).toBe('Work\nDinner');
  });

  it('counts the day if either trip counts', () => {
    expect(mergeDayTrips(first, second).hasPermit).toBe(false);
  });
});

describe('a trip booked for 10 to 20 July', () => {
  it.each([
    ['2027-07-01', '2027-07-10', false],
    ['2027-07-01', '2027-07-11', true],
    ['2027-07-10', '2027-07-20', false],
    ['2027-07-10', '2027-07-21', true],
    ['2027-07-20', '2027-07-21', false],
  ])(
    'confirmed through %s needs confirmation on %s: %s',
    (confirmedThrough, today, expected) => {
      const trip = createStay('2027-07-10', '2027-07-20', { confirmedThrough });
      expect(needsConfirmation(trip, today)).toBe(expected);
    }
  );
});
