// The storage adapter against rows with Android's size limit and encoding.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { MAX_STAY_NOTE_LENGTH, MAX_STAYS_PER_USER } from '@wayover/shared';

import { createMemoryPorts } from '../../../../../test/support/mobile/memoryPorts';
import { STUB_API_URL } from '../../../../../test/support/mobile/stubApi';
import { loadAppServices } from '../../services/appServices';
import { getCachedResponse } from '../../services/cachedResponses';
import { androidStorage, CHUNK_LENGTH } from '../androidStorage';

const mockRows = new Map();

jest.mock('@react-native-async-storage/async-storage', () => ({
  getAllKeys: async () => [...mockRows.keys()],
  async getItem(key) {
    if (mockRows.get(key)?.length > 2 * 1024 * 1024)
      throw new Error('Row too big to fit into CursorWindow');
    return mockRows.get(key)?.toString() || null;
  },
  multiSet: jest.fn(async rows =>
    rows.forEach(([key, value]) => mockRows.set(key, Buffer.from(value)))
  ),
  multiRemove: async keys => keys.forEach(key => mockRows.delete(key)),
}));

const LONG_VALUE = '語'.repeat(3 * CHUNK_LENGTH + 1);

beforeEach(() => mockRows.clear());

test.each([
  ['a short value', 'Horgoš'],
  ['a value of exactly one chunk', 'x'.repeat(CHUNK_LENGTH)],
  ['an emoji on a chunk boundary', `${'x'.repeat(CHUNK_LENGTH - 1)}🚗x`],
  ['a value over 2 MB', LONG_VALUE],
])('reads back %s', async (_description, value) => {
  await androidStorage.setItem('stays', value);
  expect((await androidStorage.getItem('stays')) === value).toBe(true);
});

test('returns null for a missing key', async () => {
  expect(await androidStorage.getItem('stays')).toBeNull();
});

test('lists a long value under one key', async () => {
  await androidStorage.setItem('stays', LONG_VALUE);
  expect(await androidStorage.getAllKeys()).toEqual(['stays']);
});

test('a shorter value leaves no old chunk', async () => {
  await androidStorage.setItem('stays', LONG_VALUE);
  await androidStorage.setItem('stays', '[]');
  expect([...mockRows.keys()]).toEqual(['stays']);
});

test('a removal that overlaps a write leaves no chunk', async () => {
  androidStorage.setItem('stays', LONG_VALUE);
  await androidStorage.removeItem('stays');
  expect(mockRows.size).toBe(0);
});

test('a write to full storage rejects and keeps the old value', async () => {
  await androidStorage.setItem('stays', LONG_VALUE);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(androidStorage.setItem('stays', '[]')).rejects.toThrow('FULL');
  expect(await androidStorage.getItem('stays')).toHaveLength(LONG_VALUE.length);
});

test('the largest list of stays that the server accepts survives a restart', async () => {
  jest.useFakeTimers();
  const ports = { ...createMemoryPorts(), storage: androidStorage };
  const { cache } = await loadAppServices(ports, STUB_API_URL);
  const stay = { note: '🚗'.repeat(MAX_STAY_NOTE_LENGTH) };
  const stays = Array(MAX_STAYS_PER_USER).fill(stay);
  await cache.setResponse('listStays', {}, () => ({ stays, cursor: 1 }));
  await jest.runAllTimersAsync();

  const restarted = await loadAppServices(ports, STUB_API_URL);

  expect(getCachedResponse(restarted, 'listStays').body.stays).toEqual(stays);
});
