import { HOUR_MS, MINUTE_MS } from '@wayover/shared';

import {
  applyClockOffset,
  formatElapsed,
  getElapsedMs,
  getExpectedWaitMs,
  isTimerForgotten,
} from '../queueTimer';

const JOINED_AT_MS = Date.parse('2027-07-16T12:50:00Z');
const TIMER = {
  joinedAtMs: JOINED_AT_MS,
  crossedAtMs: null,
  carsAhead: null,
  isClockSynced: true,
};

test.each([
  [0, '00:00'],
  [31 * MINUTE_MS + 8999, '31:08'],
  [HOUR_MS, '1:00:00'],
  [26 * HOUR_MS + 5 * MINUTE_MS, '26:05:00'],
])('%i ms is formatted as %s', (elapsedMs, expected) => {
  expect(formatElapsed(elapsedMs)).toBe(expected);
});

test('a stopped timer no longer advances', () => {
  const timer = { ...TIMER, crossedAtMs: JOINED_AT_MS + MINUTE_MS };

  expect(getElapsedMs(timer, new Date(JOINED_AT_MS + HOUR_MS))).toBe(MINUTE_MS);
});

test('a count of the cars ahead takes precedence over the estimate', () => {
  const carsAhead = { countedAtMs: JOINED_AT_MS + 31 * MINUTE_MS, minutes: 17 };

  expect(getExpectedWaitMs({ ...TIMER, carsAhead }, 5)).toBe(48 * MINUTE_MS);
});

test.each([
  [120, 10, false],
  [121, 10, true],
  [360, 120, false],
  [361, 120, true],
  [240, null, false],
  [241, null, true],
  [721, 600, true],
])(
  'after %i min with %s min expected, forgotten is %s',
  (elapsedMinutes, expectedMinutes, expected) => {
    const expectedWaitMs = expectedMinutes && expectedMinutes * MINUTE_MS;

    expect(isTimerForgotten(elapsedMinutes * MINUTE_MS, expectedWaitMs)).toBe(
      expected
    );
  }
);

test('a timer started before the first response moves by the clock offset', () => {
  const timer = applyClockOffset({ ...TIMER, isClockSynced: false }, -HOUR_MS);

  expect(timer.joinedAtMs).toBe(JOINED_AT_MS - HOUR_MS);
});

test('a timer started in server time ignores the clock offset', () => {
  expect(applyClockOffset(TIMER, -HOUR_MS)).toBe(TIMER);
});
