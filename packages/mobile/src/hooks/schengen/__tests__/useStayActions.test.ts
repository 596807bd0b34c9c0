import { renderHook } from '@testing-library/react-native';

import { createMemoryPorts } from '../../../../../../test/support/mobile/memoryPorts';
import {
  buildErrorResponse,
  buildSession,
  STUB_API_URL,
  stubApi,
} from '../../../../../../test/support/mobile/stubApi';
import { loadAppServices } from '../../../services/appServices';
import { useStayActions } from '../useStayActions';

let mockServices;
jest.mock('../../../context/ServicesContext', () => ({
  useServices: () => mockServices,
}));
jest.mock('../../../components', () => ({ useToast: () => jest.fn() }));

test('a stay that is refused after its editor has closed is kept', async () => {
  jest.useFakeTimers();
  mockServices = await loadAppServices(createMemoryPorts(), STUB_API_URL);
  const { account, queue } = mockServices;
  await account.startSession(buildSession('ana'));
  queue.start();
  const { result, unmount } = renderHook(() => useStayActions([]));
  stubApi({
    'PUT /v1/stays/trip': () => {
      unmount();
      return buildErrorResponse(422, 'stay_overlap');
    },
  });

  await result.current.submitStay({
    id: 'trip',
    entryDate: '2027-03-01',
    exitDate: '2027-03-10',
  });
  await queue.flush();

  expect(queue.items.getValue()).toMatchObject([{ status: 'refused' }]);
});
