import { HOUR_MS, SECOND_MS } from '@wayover/shared';
import { CanceledError } from 'axios';

import { createMemoryPorts } from '../../../../../../test/support/mobile/memoryPorts';
import {
  buildErrorResponse,
  STUB_API_URL,
  stubApi,
} from '../../../../../../test/support/mobile/stubApi';
import { loadAppServices } from '../../appServices';

let ports;
let services;

function callHealth(handler) {
  stubApi({ 'GET /health': handler });
  return services.api.call('getHealth', {});
}

const buildTimeResponse = timeMs => ({
  headers: { 'x-server-time': String(timeMs) },
});

beforeEach(async () => {
  jest.useFakeTimers();
  ports = createMemoryPorts();
  services = await loadAppServices(ports, STUB_API_URL);
});

afterEach(() => jest.useRealTimers());

test('a request is aborted after 15 s', async () => {
  const onError = jest.fn();
  callHealth(
    ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new CanceledError()))
      )
  ).catch(onError);

  await jest.advanceTimersByTimeAsync(15 * SECOND_MS - 1);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({ code: 'unreachable' })
  );
});

test('an upload that makes progress outlasts the timeout', async () => {
  const requests = stubApi({
    'POST /v1/reviews': ({ onUploadProgress }) => {
      jest.advanceTimersByTime(10 * SECOND_MS);
      onUploadProgress();
      jest.advanceTimersByTime(10 * SECOND_MS);
    },
  });

  await services.api.call('createReview', { body: {} }, { files: {} });

  expect(requests[0].signal.aborted).toBe(false);
});

test.each([200, 401, 403, 502])(
  'a captive portal’s %i counts as unreachable',
  async status => {
    const call = callHealth(() => ({
      status,
      headers: {},
      data: '<html>Top up</html>',
    }));

    await expect(call).rejects.toMatchObject({
      status: null,
      isTransient: true,
    });
  }
);

test('a 403 plan_required is published for the navigator', async () => {
  await expect(
    callHealth(() => buildErrorResponse(403, 'plan_required'))
  ).rejects.toThrow();

  expect(services.accessError.getValue().code).toBe('plan_required');
});

describe('the clock', () => {
  test('follows the server when the device is an hour ahead', async () => {
    const serverTimeMs = Date.now() - HOUR_MS;

    await callHealth(() => buildTimeResponse(serverTimeMs));

    expect(services.clock.now().getTime()).toBe(serverTimeMs);
  });

  test('keeps its offset after a restart', async () => {
    await callHealth(() => buildTimeResponse(Date.now() - HOUR_MS));
    await jest.runAllTimersAsync();

    const restarted = await loadAppServices(ports, STUB_API_URL);

    expect(restarted.clock.getOffsetMs()).toBe(-HOUR_MS);
  });

  test('ignores the old time of a response from the HTTP cache', async () => {
    stubApi({
      'GET /v1/crossings': () => buildTimeResponse(Date.now() - HOUR_MS),
      'GET /health': () => buildTimeResponse(Date.now()),
    });

    await services.api.call('listCrossings', {});

    expect(services.clock.getOffsetMs()).toBe(0);
  });

  test('checks a repeated cached time only once', async () => {
    const cachedResponse = buildTimeResponse(Date.now() - HOUR_MS);
    const healthHandler = jest.fn(() => buildTimeResponse(Date.now()));
    stubApi({
      'GET /v1/crossings': () => cachedResponse,
      'GET /health': healthHandler,
    });

    await services.api.call('listCrossings', {});
    await services.api.call('listCrossings', {});

    expect(healthHandler).toHaveBeenCalledTimes(1);
  });

  test('is corrected for a guest who reads only cacheable responses', async () => {
    const serverResponse = buildTimeResponse(Date.now() - HOUR_MS);
    stubApi({
      'GET /v1/crossings': () => serverResponse,
      'GET /health': () => serverResponse,
    });

    await services.api.call('listCrossings', {});

    expect(services.clock.getOffsetMs()).toBe(-HOUR_MS);
  });

  test('does not mistake latency for an offset', async () => {
    await callHealth(() => {
      const response = buildTimeResponse(Date.now());
      jest.advanceTimersByTime(10 * SECOND_MS);
      return response;
    });

    expect(services.clock.getOffsetMs()).toBe(0);
  });
});
