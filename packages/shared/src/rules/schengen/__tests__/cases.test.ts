import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { balanceOn, countStayDays, formatStayRange, planStay } from '..';
import cases from './fixtures/cases.json';
import { createStay } from './support';

function computeAnswers({ stays, on, today = on }) {
  const stayDates = stays.map(({ entry, exit }) => createStay(entry, exit));
  const plan = planStay(stayDates, on, today);
  return {
    ...balanceOn(stayDates, on, today),
    maxStay: plan.maxDays,
    latestExit: plan.latestExit,
    safeStay: plan.safeDays,
  };
}

describe.each([
  ['Europe/Berlin', -60],
  ['America/Los_Angeles', 480],
  ['Pacific/Auckland', -780],
])('on a device in %s', (timeZone, januaryOffsetMinutes) => {
  beforeAll(() => {
    vi.stubEnv('TZ', timeZone);
  });
  afterAll(() => {
    vi.unstubAllEnvs();
  });

  it('runs in that zone', () => {
    expect(new Date('2027-01-15').getTimezoneOffset()).toBe(
      januaryOffsetMinutes
    );
  });

  it.each(cases)('$id ($source): $ask on $on', testCase => {
    expect(computeAnswers(testCase)[testCase.ask]).toBe(testCase.expect);
  });

  it.each([
    ['2027-10-30', '2027-11-01'],
    ['2027-03-27', '2027-03-29'],
  ])('counts 3 days from %s to %s, over a clock change', (entry, exit) => {
    const stay = createStay(entry, exit);
    expect(countStayDays(stay, exit)).toBe(3);
    expect(balanceOn([stay], exit, exit).used).toBe(3);
  });

  it.each([
    ['2027-03-05', '2027-03-05', '5 Mar'],
    ['2027-03-01', '2027-03-10', '1 – 10 Mar'],
    ['2027-04-24', '2027-05-21', '24 Apr – 21 May'],
    ['2026-04-24', '2026-05-21', '24 Apr – 21 May 2026'],
    ['2026-12-20', '2027-01-03', '20 Dec 2026 – 3 Jan 2027'],
  ])('writes %s to %s as "%s"', (entry, exit, expected) => {
    expect(formatStayRange(entry, exit, '2027-07-01')).toBe(expected);
  });
});
