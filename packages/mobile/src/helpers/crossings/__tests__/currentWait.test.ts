import { MINUTE_MS } from '@wayover/shared';

import { getFreshness, resolveCurrentWait } from '../currentWait';
import { buildEstimate, NOW } from './fixtures';

describe('resolveCurrentWait', () => {
  it('treats zero minutes as a wait', () => {
    expect(
      resolveCurrentWait(buildEstimate({ minutes: 0 }), false, NOW).minutes
    ).toBe(0);
  });

  it('keeps the figure while the newest input is 3 hours old', () => {
    expect(
      resolveCurrentWait(buildEstimate({ ageMinutes: 180 }), false, NOW).minutes
    ).toBe(40);
  });

  it('drops the figure once the newest input is over 3 hours old', () => {
    expect(
      resolveCurrentWait(buildEstimate({ ageMinutes: 181 }), false, NOW).minutes
    ).toBeNull();
  });

  it('keeps a stale figure without its tendency', () => {
    const wait = resolveCurrentWait(
      buildEstimate({ tendency: 'rising' }),
      true,
      NOW
    );
    expect(wait).toMatchObject({ minutes: 40, isStale: true, tendency: null });
  });
});

describe('getFreshness', () => {
  it.each([
    { ageMinutes: 1, error: null, isOnline: true, expected: 'fresh' },
    { ageMinutes: 6, error: null, isOnline: true, expected: 'updating' },
    {
      ageMinutes: 1,
      error: new Error('503'),
      isOnline: true,
      expected: 'failed',
    },
    { ageMinutes: 1, error: null, isOnline: false, expected: 'offline' },
  ])('returns $expected', ({ ageMinutes, error, isOnline, expected }) => {
    const asOf = new Date(NOW.getTime() - ageMinutes * MINUTE_MS);
    expect(getFreshness({ asOf, error }, isOnline, NOW)).toBe(expected);
  });
});
