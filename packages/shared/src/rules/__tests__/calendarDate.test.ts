import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import {
  addCalendarDays,
  countDaysBetween,
  getDateInZone,
  getDayStartMs,
  getWeekdayIndex,
  listMonthDates,
} from '../calendarDate';

describe.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'calendar dates on a device in %s',
  timeZone => {
    beforeAll(() => {
      vi.stubEnv('TZ', timeZone);
    });
    afterAll(() => {
      vi.unstubAllEnvs();
    });

    it('adds days across a leap day', () => {
      expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
    });

    it('counts whole days across clock changes', () => {
      expect(countDaysBetween('2027-10-30', '2027-11-08')).toBe(9);
      expect(countDaysBetween('2027-03-13', '2027-04-05')).toBe(23);
    });

    it('starts the week on Monday', () => {
      expect(getWeekdayIndex('2027-08-02')).toBe(0);
      expect(getWeekdayIndex('2027-08-08')).toBe(6);
    });

    it('lists every date of the months with a clock change', () => {
      const months = listMonthDates('2027-03-20', '2027-04-02');
      expect(months.map(dates => [dates[0], dates.length])).toEqual([
        ['2027-03-01', 31],
        ['2027-04-01', 30],
      ]);
    });

    it('reads the date of an instant in another zone', () => {
      const instant = '2027-08-06T21:30:00Z';
      expect(getDateInZone(instant, 'Europe/Budapest')).toBe('2027-08-06');
      expect(getDateInZone(instant, 'Europe/Athens')).toBe('2027-08-07');
    });
  }
);

it.each([
  ['2027-07-17', 'Europe/Istanbul', '2027-07-17T00:00+03:00'],
  ['2027-03-28', 'Europe/Berlin', '2027-03-28T00:00+01:00'],
  ['2027-03-29', 'Europe/Berlin', '2027-03-29T00:00+02:00'],
  ['2027-11-01', 'Europe/Berlin', '2027-11-01T00:00+01:00'],
  // The Azores skip midnight in spring and repeat it in autumn.
  ['2027-03-28', 'Atlantic/Azores', '2027-03-28T01:00+00:00'],
  ['2027-10-31', 'Atlantic/Azores', '2027-10-31T00:00+00:00'],
])('starts %s in %s at %s', (date, timeZone, expectedInstant) => {
  expect(getDayStartMs(date, timeZone)).toBe(Date.parse(expectedInstant));
});

it('caches one formatter for every letter case of a time zone', () => {
  getDateInZone(0, 'Europe/Berlin');
  const constructorSpy = vi.spyOn(Intl, 'DateTimeFormat');
  getDateInZone(0, 'europe/BERLIN');
  expect(constructorSpy).not.toHaveBeenCalled();
});
