import { createMemoryPorts } from '../../../../../test/support/mobile/memoryPorts';
import {
  STUB_API_URL,
  stubApi,
} from '../../../../../test/support/mobile/stubApi';
import { createObservable } from '../../helpers/observable';
import { loadAppServices } from '../appServices';
import { startBackgroundSync } from '../backgroundSync';

test.each([
  ['listEstimates', true],
  ['listCountries', false],
])(
  'after a return to the foreground, %s is invalidated: %s',
  async (name, expected) => {
    jest.useFakeTimers();
    stubApi();
    const ports = createMemoryPorts();
    const isInForeground = createObservable(false);
    ports.clock.subscribe = isInForeground.subscribe;
    const services = await loadAppServices(ports, STUB_API_URL);
    const { queryClient } = services.cache;
    queryClient.setQueryData([name, {}], { body: {}, fetchedAtMs: Date.now() });
    startBackgroundSync(services);

    isInForeground.setValue(true);

    expect(queryClient.getQueryState([name, {}]).isInvalidated).toBe(expected);
  }
);
