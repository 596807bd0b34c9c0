// The picker's conversion of a local time to an instant, around DST changes.

import { expect, test } from 'vitest';

import { parseLocalDateTime } from '../zonedTime';

test.each([
  ['2027-08-27T00:15', 'Europe/Berlin', '2027-08-26T22:15Z'],
  ['2027-03-28T01:30', 'Europe/Berlin', '2027-03-28T00:30Z'],
  ['2027-03-28T03:30', 'Europe/Berlin', '2027-03-28T01:30Z'],
  ['2027-10-31T01:30', 'Europe/Berlin', '2027-10-30T23:30Z'],
  ['2027-03-01T12:00', 'UTC', '2027-03-01T12:00Z'],
])('%s in %s is %s', (localDateTime, timeZone, expected) => {
  expect(parseLocalDateTime(localDateTime, timeZone)).toEqual(
    new Date(expected)
  );
});
