import { stubApi } from '../../../../../test/support/mobile/stubApi';
import {
  cacheResponse,
  loadSubscriberServices,
} from '../../../../../test/support/mobile/surfaces';

const CACHED_STAY = {
  id: 'cached',
  entryDate: '2027-03-01',
  exitDate: '2027-03-10',
};
const FETCHED_STAY = { id: 'fetched', entryDate: '2027-04-01', exitDate: null };

async function fetchAfterCachedStay({ isFullList }) {
  const services = await loadSubscriberServices();
  cacheResponse(services, 'listStays', { stays: [CACHED_STAY], cursor: 1 });
  stubApi({
    'GET /v1/stays/changes': () => ({
      data: { isFullList, stays: [FETCHED_STAY], deletedIds: [], cursor: 2 },
    }),
  });
  const { queryFn } = services.cache.getQueryOptions('listStays', {});
  return (await queryFn()).body.stays;
}

test('changes are merged into the cached stays', async () => {
  expect(await fetchAfterCachedStay({ isFullList: false })).toEqual([
    FETCHED_STAY,
    CACHED_STAY,
  ]);
});

test('a full list replaces the cached stays', async () => {
  expect(await fetchAfterCachedStay({ isFullList: true })).toEqual([
    FETCHED_STAY,
  ]);
});
