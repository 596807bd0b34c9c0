import { getSeriesKey } from '@wayover/shared';

import { createMemoryPorts } from '../../../../../test/support/mobile/memoryPorts';
import {
  STUB_API_URL,
  stubApi,
} from '../../../../../test/support/mobile/stubApi';
import { buildEstimate } from '../../../../../test/support/mobile/surfaces';
import { loadAppServices } from '../appServices';

const BUS = buildEstimate({ vehicle: 'bus' });
const CAR = buildEstimate({ vehicle: 'car' });
const TRUCK = buildEstimate({ vehicle: 'truck' });

let ports;
let cache;
let requests;

const fetchEstimates = () =>
  cache.queryClient.fetchQuery({
    ...cache.getQueryOptions('listEstimates', {}),
    staleTime: 0,
  });

beforeEach(async () => {
  requests = stubApi({
    'GET /v1/estimates/changes': ({ query }) => ({
      data: query.since
        ? {
            version: 'second',
            isFullList: false,
            estimates: [BUS],
            removedSeriesKeys: [getSeriesKey(TRUCK)],
          }
        : { version: 'first', isFullList: true, estimates: [CAR, TRUCK] },
    }),
  });
  ports = createMemoryPorts();
  ({ cache } = await loadAppServices(ports, STUB_API_URL));
  await fetchEstimates();
});

test('a poll applies the changes to the cached list', async () => {
  expect((await fetchEstimates()).body).toEqual({ estimates: [BUS, CAR] });
});

test('the first poll after a launch sends the stored version', async () => {
  ({ cache } = await loadAppServices(ports, STUB_API_URL));
  await fetchEstimates();
  expect(requests.at(-1).query.since).toBe('first');
});

test('a list that the app has edited is replaced by the full list', async () => {
  await cache.setResponse('listEstimates', {}, () => ({ estimates: [BUS] }));
  expect((await fetchEstimates()).body).toEqual({ estimates: [CAR, TRUCK] });
});
