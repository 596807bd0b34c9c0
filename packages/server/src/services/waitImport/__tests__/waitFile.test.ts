import { describe, expect, test } from 'vitest';

import { parseWaitFile } from '../waitFile';

const HEADER =
  'crossing,direction,vehicle,observedAt,minutes,carsQueueing,lanesOpen';
const OBSERVED_AT = '2026-07-16T12:20:00Z';
const EXPECTED_ROW = {
  crossingId: 'hu-rs-roszke',
  direction: 'BtoA',
  vehicle: 'car',
  observedAt: new Date(OBSERVED_AT),
  kind: 'report',
  minutes: 45,
};

const buildRow = (time = OBSERVED_AT, values = '45,,') =>
  `hu-rs-roszke,BtoA,car,${time},${values}`;
const parseRows = (rows, options = {}) =>
  parseWaitFile([HEADER, ...rows].join('\n'), options);
const parseTime = (time, options = {}) =>
  parseRows([buildRow(`"${time}"`)], options);
const parseValues = (values, options = {}) =>
  parseRows([buildRow(OBSERVED_AT, values)], options);
const CLEAN_FILE = `${HEADER}\n${buildRow()}\n`;

describe('the layout', () => {
  test.each([
    ['a byte-order mark', `\uFEFF${CLEAN_FILE}`],
    ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
    ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
    ['spaces after commas', CLEAN_FILE.replaceAll(',', ', ')],
    ['CR line ends', CLEAN_FILE.replaceAll('\n', '\r')],
    ['upper case', CLEAN_FILE.toUpperCase()],
    ['column names as words', CLEAN_FILE.replace('observedAt', 'Observed at')],
    [
      'title and blank rows',
      `sep=,\n"July, week 3"\n\n${CLEAN_FILE} \n,,,,,,\n`,
    ],
  ])('may have %s', (_description, text) => {
    expect(parseWaitFile(text)).toMatchObject({
      rows: [EXPECTED_ROW],
      refusals: [],
    });
  });

  test('keeps empty cells between tabs', () => {
    const text = `${HEADER}\n${buildRow(OBSERVED_AT, ',60,3')}`.replaceAll(
      ',',
      '\t'
    );
    expect(parseWaitFile(text).rows).toMatchObject([
      { carsQueueing: 60, lanesOpen: 3 },
    ]);
  });

  test('counts title and blank rows in line numbers', () => {
    const { refusals } = parseWaitFile(
      `Title\r\n\r\n${CLEAN_FILE}\nTotal,,,,45,,`
    );
    expect(refusals).toMatchObject([{ line: 6 }]);
  });

  test.each([
    ['No header row found', ''],
    ['lacks these columns: vehicle', CLEAN_FILE.replace('vehicle', 'type')],
    ['minutes twice', CLEAN_FILE.replace('lanesOpen', 'Minutes')],
    ['after line 2 is not valid CSV', `${CLEAN_FILE}"${buildRow()}`],
  ])('can stop the import with "%s"', (expectedMessage, text) => {
    expect(() => parseWaitFile(text)).toThrow(expectedMessage);
  });
});

describe('a time', () => {
  test.each([
    ['2026-07-16 12:20 UTC', {}],
    ['2026-07-16T17:50:00.000+0530', {}],
    ['2026-07-16 08:20:00-04', { timeZone: 'Europe/Sofia' }],
    ['2026/7/16 12:20', { timeZone: 'UTC' }],
    ['16.07.2026. 14:20', { timeZone: 'Europe/Zagreb' }],
    ['16/07/2026 12:20Z', {}],
    ['7/16/2026 2:20:00 PM GMT+2', {}],
    ['7/16/26 12:20 PM', { timeZone: 'UTC', dateOrder: 'mdy' }],
    ['16-Jul-26 12:20Z', {}],
    ['July 16, 2026, 12:20 UTC', {}],
    ['Thu, 16 Jul 2026 12:20:00 GMT', {}],
  ])('may be written %s, given %o', (time, options) => {
    expect(parseTime(time, options).rows).toMatchObject([EXPECTED_ROW]);
  });

  test('takes its day and month order from other rows', () => {
    const { rows } = parseRows([
      buildRow('01/07/2026 12:00Z'),
      buildRow('16/07/2026 12:00Z'),
    ]);
    expect(rows[0].observedAt).toEqual(new Date('2026-07-01T12:00Z'));
  });

  test.each([
    ['01/07/2026 12:00Z', '--date-order', {}],
    ['2026-07-16 12:20', '--time-zone', {}],
    ['2026-07-16 12:20 IST', 'ambiguous time zone', {}],
    ['2026-10-25 02:30', 'clocks went back', { timeZone: 'Europe/Zagreb' }],
    ['2026-03-29 02:30', 'clocks went forward', { timeZone: 'Europe/Zagreb' }],
    ['2026-02-30 12:00Z', 'is not a date', {}],
    ['2026-07-16 25:00Z', 'is not a date and time', {}],
    ['46219.514', 'serial number', {}],
    ['2026-07-16', 'is not a date and time', {}],
  ])('of %s is refused, naming "%s"', (time, expectedCause, options) => {
    expect(parseTime(time, options).refusals[0].reason).toContain(
      expectedCause
    );
  });
});

describe('the values', () => {
  test.each(['45.0,,', '"44,5",,', '45 min,,', '4.5e1,,', '45,60,3'])(
    '%s give a report of 45 minutes',
    values => {
      expect(parseValues(values).rows).toMatchObject([EXPECTED_ROW]);
    }
  );

  test.each([
    [',60,', 4],
    [',60,3', 3],
  ])('%s with a default of 4 lanes give %i lanes', (values, lanesOpen) => {
    expect(parseValues(values, { lanes: 4 }).rows).toMatchObject([
      { kind: 'reading', lanesOpen },
    ]);
  });

  test.each(['"1,500"', '1.500'])('%s cars are 1500', count => {
    expect(parseValues(`,${count},3`).rows).toMatchObject([
      { carsQueueing: 1500 },
    ]);
  });

  test.each([
    ['1441,,', 'outside 0 to 1440'],
    ['n/a,,', 'is not a number'],
    ['1.200,,', 'is ambiguous'],
    [',1.000,1', 'is ambiguous'],
    ['12,5,,', '8 cells'],
    [',,', 'neither minutes nor carsQueueing'],
    [',60,', '--lanes'],
    [',0,0', 'outside 1 to 30'],
    [',6.5,1', 'not a whole number'],
  ])('%s are refused, naming "%s"', (values, expectedCause) => {
    expect(parseValues(values).refusals[0].reason).toContain(expectedCause);
  });
});
