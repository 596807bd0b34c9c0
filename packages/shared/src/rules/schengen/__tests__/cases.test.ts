import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { balanceOn, countStayDays, planStay } from '..';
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
});
