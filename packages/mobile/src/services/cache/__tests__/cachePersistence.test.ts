import { createMemoryPorts } from '../../../../../../test/support/mobile/memoryPorts';
import {
  STUB_API_URL,
  stubApi,
} from '../../../../../../test/support/mobile/stubApi';
import { loadAppServices } from '../../appServices';
import { MAX_EVICTABLE_LENGTH } from '../cachePersistence';

let ports;

const loadCache = async () =>
  (await loadAppServices(ports, STUB_API_URL)).cache;

async function listRestoredKeys() {
  const { queryClient } = await loadCache();
  return queryClient
    .getQueryCache()
    .getAll()
    .map(query => query.queryKey);
}

beforeEach(() => {
  jest.useFakeTimers();
  ports = createMemoryPorts();
});

afterEach(() => jest.useRealTimers());

test('a response is restored with the time of its fetch', async () => {
  stubApi({ 'GET /v1/rates': () => ({ data: { rates: [] } }) });
  const cache = await loadCache();
  const fetchedAtMs = Date.now();
  await cache.queryClient.fetchQuery(cache.getQueryOptions('listRates', {}));
  jest.advanceTimersByTime(60_000);

  const { queryClient } = await loadCache();

  expect(queryClient.getQueryData(['listRates', {}])).toEqual({
    body: { rates: [] },
    fetchedAtMs,
  });
});

test('past the size budget, the oldest query with an input is evicted', async () => {
  const cache = await loadCache();
  const createBody = () => 'x'.repeat(0.4 * MAX_EVICTABLE_LENGTH);

  await cache.setResponse('listCrossings', {}, createBody);
  for (const id of ['a', 'b', 'c'])
    await cache.setResponse('getBreakdown', { params: { id } }, createBody);

  expect(await listRestoredKeys()).toEqual([
    ['listCrossings', {}],
    ['getBreakdown', { params: { id: 'b' } }],
    ['getBreakdown', { params: { id: 'c' } }],
  ]);
});
