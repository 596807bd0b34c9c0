import { createMemoryPorts } from '../../../../../test/support/mobile/memoryPorts';
import {
  buildSession,
  STUB_API_URL,
  stubApi,
} from '../../../../../test/support/mobile/stubApi';
import { loadAppServices } from '../appServices';
import { startPushHandling } from '../pushes';

test('a session change during registration does not register the device again', async () => {
  jest.useFakeTimers();
  const requests = stubApi({
    'PUT /v1/devices/current': () => ({ status: 204 }),
  });
  const push = { registerDevice: async () => 'device', onMessage: jest.fn() };
  const services = await loadAppServices(
    { ...createMemoryPorts(), push },
    STUB_API_URL
  );
  services.session.setValue(buildSession('ana'));

  startPushHandling(services);
  services.session.setValue(buildSession('ana'));
  await jest.runOnlyPendingTimersAsync();

  expect(requests).toHaveLength(1);
});
