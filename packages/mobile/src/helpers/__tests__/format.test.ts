import { MINUTE_MS } from '@wayover/shared';

import {
  formatAge,
  formatClockTime,
  formatCompactWait,
  formatDateRange,
  formatDay,
  formatDirection,
  formatTimestamp,
  formatWait,
  formatWaitRange,
  getCountryName,
} from '../format';

const NOW = new Date(2027, 6, 16, 14, 20);

it.each([
  [0, '0 min'],
  [48, '48 min'],
  [59.6, '1 h'],
  [130, '2 h 10 min'],
  [1440, '24 h'],
])('formats a wait of %d minutes as "%s"', (minutes, expected) => {
  expect(formatWait(minutes)).toBe(expected);
});

it.each([
  [48, '48 min'],
  [65, '1 h 05'],
  [120, '2 h'],
])('formats a compact wait of %d minutes as "%s"', (minutes, expected) => {
  expect(formatCompactWait(minutes)).toBe(expected);
});

it.each([
  [40, 54, '40–54 min'],
  [50, 80, '50 min – 1 h 20'],
  [40, 40, '40 min'],
])('formats the range from %d to %d minutes as "%s"', (low, high, expected) => {
  expect(formatWaitRange(low, high)).toBe(expected);
});

it.each([
  [-2, 'just now'],
  [0.9, 'just now'],
  [6, '6 min ago'],
  [160, '2 h 40 min ago'],
  [310, '5 h ago'],
  [1440, '1 day ago'],
  [3000, '2 days ago'],
])('formats an age of %d minutes as "%s"', (ageMinutes, expected) => {
  expect(formatAge(NOW.getTime() - ageMinutes * MINUTE_MS, NOW)).toBe(expected);
});

it('formats a direction with the origin first', () => {
  expect(formatDirection({ countryA: 'HU', countryB: 'RS' }, 'BtoA')).toBe(
    'Serbia → Hungary'
  );
});

it('shows the code of a country that the catalogue does not name', () => {
  expect(getCountryName('ZZ')).toBe('ZZ');
});

it.each([
  ['2027-08-28', 'Sat 28 Aug'],
  ['2027-08-29', 'Sun 29 Aug'],
  ['2028-02-29', 'Tue 29 Feb'],
])('formats the day %s as "%s"', (date, expected) => {
  expect(formatDay(date)).toBe(expected);
});

it.each([
  ['2027-03-01', '2027-03-01', '1 Mar'],
  ['2027-03-01', '2027-03-10', '1 – 10 Mar'],
  ['2027-04-24', '2027-05-21', '24 Apr – 21 May'],
  ['2026-12-20', '2027-01-04', '20 Dec 2026 – 4 Jan 2027'],
])('formats the dates from %s to %s as "%s"', (start, end, expected) => {
  expect(formatDateRange(start, end)).toBe(expected);
});

it('formats the hour after midnight in a given zone as 00', () => {
  expect(formatClockTime('2027-08-06T22:30:00Z', 'Europe/Budapest')).toBe(
    '00:30'
  );
});

it('omits the date from a timestamp of today', () => {
  expect(formatTimestamp(new Date(2027, 6, 16, 9, 5), NOW)).toBe('09:05');
});

it('includes the date in a timestamp of an earlier day', () => {
  expect(formatTimestamp(new Date(2027, 6, 15, 23, 50), NOW)).toBe(
    '15 Jul, 23:50'
  );
});

describe('on a phone', () => {
  const { DateTimeFormat } = Intl;
  afterEach(() => jest.restoreAllMocks());

  it('follows a change of zone that Date has missed', () => {
    jest
      .spyOn(DateTimeFormat.prototype, 'resolvedOptions')
      .mockReturnValue({ timeZone: 'Europe/Istanbul' });

    expect(formatTimestamp('2027-07-15T21:30Z', '2027-07-16T06:00Z')).toBe(
      '00:30'
    );
  });

  it('formats a time in Europe/Kyiv with a tz database that lacks the name', () => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options.timeZone === 'Europe/Kyiv') throw new RangeError();
      return new DateTimeFormat(locale, options);
    });

    expect(formatClockTime('2027-07-16T12:20Z', 'Europe/Kyiv')).toBe('15:20');
  });
});
