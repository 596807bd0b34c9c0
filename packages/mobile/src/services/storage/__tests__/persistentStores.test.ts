import { createMemoryStorage } from '../../../../../../test/support/mobile/memoryPorts';
import { loadStores } from '../persistentStores';

const counterStore = {
  key: 'counter',
  version: 1,
  scope: 'device',
  initialValue: 0,
};
const incrementCount = count => count + 1;

let storage;

const openStore = async (definition = counterStore) =>
  (await loadStores(storage)).getStore(definition);

beforeEach(() => {
  storage = createMemoryStorage();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

test('concurrent updates all apply', async () => {
  const store = await openStore();

  await Promise.all([
    store.update(incrementCount),
    store.update(incrementCount),
  ]);

  expect((await openStore()).getValue()).toBe(2);
});

test('a failed write leaves the value unchanged', async () => {
  const store = await openStore();
  jest
    .spyOn(storage, 'setItem')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(store.update(incrementCount)).rejects.toThrow('SQLITE_FULL');

  expect(store.getValue()).toBe(0);
});

test('a value of an earlier version is migrated', async () => {
  await (await openStore()).update(incrementCount);

  const store = await openStore({
    ...counterStore,
    version: 2,
    migrate: count => ({ count }),
  });

  expect(store.getValue()).toEqual({ count: 1 });
});

test('a corrupt entry reads as the initial value', async () => {
  await storage.setItem('store:counter', '{"version":');

  expect((await openStore()).getValue()).toBe(0);
});
