import { afterEach, expect, it, vi } from 'vitest';

import { truncateToMinute } from '../duration';

afterEach(() => vi.unstubAllEnvs());

it('keeps an instant in the hour that repeats when DST ends', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');

  expect(truncateToMinute(new Date('2027-10-31T01:30:45Z'))).toEqual(
    new Date('2027-10-31T01:30:00Z')
  );
});
