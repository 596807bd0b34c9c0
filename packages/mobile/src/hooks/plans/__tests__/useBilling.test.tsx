import { NO_ENTITLEMENT } from '@wayover/shared';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { createLocalBillingFactory } from '../../../../../../dev/stand-ins/app/localBilling';
import { createMemoryPorts } from '../../../../../../test/support/mobile/memoryPorts';
import {
  buildErrorResponse,
  buildSession,
  STUB_API_URL,
  stubApi,
} from '../../../../../../test/support/mobile/stubApi';
import { loadAppServices } from '../../../services/appServices';
import { hasActivePlan } from '../../../services/plans';
import { useBilling } from '../useBilling';

const PURCHASE = { kind: 'purchase', planId: 'trip', hadPlan: false };
const CONFIRMED = {
  data: {
    entitlement: {
      plan: 'trip',
      expiresAt: '2099-01-01T00:00:00.000Z',
      active: true,
    },
  },
};
const UNAVAILABLE = buildErrorResponse(503, 'unavailable');

let mockServices;
jest.mock('../../../context/ServicesContext', () => ({
  useServices: () => mockServices,
}));
const answerReceipt = jest.fn();

function renderBilling() {
  const createBilling = createLocalBillingFactory(mockServices.ports);
  const wrapper = ({ children }) => (
    <QueryClientProvider client={mockServices.cache.queryClient}>
      {children}
    </QueryClientProvider>
  );
  return renderHook(() => useBilling(createBilling), { wrapper }).result;
}

function submitRequest(billing, request) {
  return act(async () => {
    billing.current.submitRequest(request);
    await jest.advanceTimersByTimeAsync(60_000);
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  answerReceipt.mockReset();
  stubApi({
    'GET /v1/entitlement': () => ({ data: { entitlement: NO_ENTITLEMENT } }),
    'POST /v1/receipts': answerReceipt,
  });
  mockServices = await loadAppServices(createMemoryPorts(), STUB_API_URL);
  await mockServices.account.startSession(buildSession('ana'));
});

test('a receipt is resent after a transient failure', async () => {
  answerReceipt.mockReturnValueOnce(UNAVAILABLE).mockReturnValue(CONFIRMED);

  await submitRequest(renderBilling(), PURCHASE);

  expect(hasActivePlan(mockServices)).toBe(true);
});

test('an unconfirmed receipt is remembered after a restart', async () => {
  answerReceipt.mockReturnValue(UNAVAILABLE);
  await submitRequest(renderBilling(), PURCHASE);

  mockServices = await loadAppServices(mockServices.ports, STUB_API_URL);

  expect(renderBilling().current.hasUnconfirmedReceipt).toBe(true);
});

test('a restore confirms an unconfirmed receipt', async () => {
  const billing = renderBilling();
  answerReceipt.mockReturnValue(UNAVAILABLE);
  await submitRequest(billing, PURCHASE);

  answerReceipt.mockReturnValue(CONFIRMED);
  await submitRequest(billing, { kind: 'restore' });

  expect(hasActivePlan(mockServices)).toBe(true);
  expect(billing.current.hasUnconfirmedReceipt).toBe(false);
});

test('a refused receipt does not block another purchase', async () => {
  const billing = renderBilling();
  answerReceipt.mockReturnValue(buildErrorResponse(422, 'receipt_refused'));

  await submitRequest(billing, PURCHASE);

  expect(billing.current).toMatchObject({
    outcome: { tone: 'error' },
    hasUnconfirmedReceipt: false,
  });
});
