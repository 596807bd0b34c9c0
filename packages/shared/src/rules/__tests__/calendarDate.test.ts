import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import {
  addCalendarDays,
  countDaysBetween,
  getDateInZone,
  getLocalDate,
  getWeekdayIndex,
  toLocalMidnight,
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

    it('keeps a date picked just after or before midnight', () => {
      expect(getLocalDate(new Date(2027, 7, 27, 0, 15))).toBe('2027-08-27');
      expect(getLocalDate(new Date(2027, 7, 27, 23, 45))).toBe('2027-08-27');
    });

    it('gives a picker the same date in local time', () => {
      expect(toLocalMidnight('2027-08-27')).toEqual(new Date(2027, 7, 27));
    });

    it('reads the date of an instant in another zone', () => {
      const instant = '2027-08-06T21:30:00Z';
      expect(getDateInZone(instant, 'Europe/Budapest')).toBe('2027-08-06');
      expect(getDateInZone(instant, 'Europe/Athens')).toBe('2027-08-07');
    });
  }
);

it('caches one formatter for every letter case of a time zone', () => {
  getDateInZone(0, 'Europe/Berlin');
  const constructorSpy = vi.spyOn(Intl, 'DateTimeFormat');
  getDateInZone(0, 'europe/BERLIN');
  expect(constructorSpy).not.toHaveBeenCalled();
});
