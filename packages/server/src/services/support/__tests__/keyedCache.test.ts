import { HOUR_MS } from '@wayover/shared';
import { expect, test, vi } from 'vitest';

import { AdjustableClock } from '../../../../../../dev/stand-ins/server/clock';
import { KeyedCache } from '../keyedCache';

/** The cached value is the number of loads so far. */
function createCache() {
  let loadCount = 0;
  const clock = new AdjustableClock();
  clock.holdAt('2027-04-01T10:00:00Z');
  const changes = { isConnected: true, subscribe: vi.fn() };
  const cache = new KeyedCache({ changes, clock }, 'topic', 10);
  return {
    clock,
    changes,
    publishChange: changes.subscribe.mock.calls[0][1],
    readValue: () =>
      cache.getValue('token', async () => ({
        value: ++loadCount,
        changeKeys: ['user'],
      })),
  };
}

test.each([
  ['user', 2],
  [null, 2],
  ['another user', 1],
])('a change of %s gives a load count of %i', async (key, expected) => {
  const { publishChange, readValue } = createCache();
  await readValue();
  publishChange(key);
  expect(await readValue()).toBe(expected);
});

test('a value loaded during a change is not cached', async () => {
  const { publishChange, readValue } = createCache();
  const pendingRead = readValue();
  publishChange('user');
  await pendingRead;
  expect(await readValue()).toBe(2);
});

test('setting the clock back restores no invalidated value', async () => {
  const { clock, publishChange, readValue } = createCache();
  await readValue();
  clock.advanceBy(HOUR_MS);
  publishChange('user');
  clock.advanceBy(-HOUR_MS);
  expect(await readValue()).toBe(2);
});

test('nothing is cached while the change feed is disconnected', async () => {
  const { changes, readValue } = createCache();
  await readValue();
  changes.isConnected = false;
  expect(await readValue()).toBe(2);
});
