import { MINUTE_MS } from '@wayover/shared';

import { createMemoryPorts } from '../../../../../test/support/mobile/memoryPorts';
import {
  buildErrorResponse,
  buildSession,
  STUB_API_URL,
  stubApi,
} from '../../../../../test/support/mobile/stubApi';
import { buildReport } from '../../../../../test/support/waitInputs';
import { loadAppServices } from '../appServices';
import { SUBMIT_TIMEOUT_MS } from '../queue/offlineQueue';
import { reportQueueKind } from '../reports';

const NOW = new Date('2027-07-16T12:00:00Z');
const RETRY_AFTER_MS = 20 * MINUTE_MS;

let ports;
let queue;

const acceptReport = ({ body }) => ({ data: { report: body, estimate: null } });
const refuseAsTooSoon = () => ({
  ...buildErrorResponse(429, 'too_soon', { lastCrossedAt: NOW.toISOString() }),
  headers: { 'retry-after': String(RETRY_AFTER_MS / 1000) },
});
const refuseAfterDelay = delayMs => () =>
  new Promise(resolve => setTimeout(resolve, delayMs, refuseAsTooSoon()));
const stubReports = handler => stubApi({ 'POST /v1/reports': handler });

async function enqueueOffline(...reports) {
  stubApi();
  for (const report of reports) await queue.enqueue(reportQueueKind, report);
  await queue.flush();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  stubApi();
  ports = createMemoryPorts();
  const services = await loadAppServices(ports, STUB_API_URL);
  await services.account.startSession(buildSession('ana'));
  queue = services.queue;
  queue.start();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('a report submitted from the form', () => {
  test('is in storage before its first request', async () => {
    const report = buildReport(NOW);
    let storedQueue;
    stubReports(request => {
      storedQueue = ports.storage.entries.get('store:offlineQueue');
      return acceptReport(request);
    });

    await queue.submit(reportQueueKind, report);

    expect(storedQueue).toContain(report.id);
  });

  test('is refused to the form when storage is full', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest
      .spyOn(ports.storage, 'setItem')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    const outcome = await queue.submit(reportQueueKind, buildReport(NOW));

    expect(outcome).toMatchObject({
      status: 'refused',
      error: { code: 'storage_failed' },
    });
  });

  test('is never resent after a 429, even as a separate trip', async () => {
    const requests = stubReports(refuseAsTooSoon);

    const outcome = await queue.submit(
      reportQueueKind,
      buildReport(NOW, { ageMinutes: 90 })
    );
    await jest.advanceTimersByTimeAsync(2 * RETRY_AFTER_MS);

    expect(outcome).toMatchObject({
      status: 'refused',
      error: { status: 429 },
    });
    expect(requests).toHaveLength(1);
  });

  test('is kept if the refusal arrives after the submit timeout', async () => {
    stubReports(refuseAfterDelay(SUBMIT_TIMEOUT_MS + 1000));

    const submission = queue.submit(reportQueueKind, buildReport(NOW));
    await jest.advanceTimersByTimeAsync(SUBMIT_TIMEOUT_MS + 1000);

    expect(await submission).toEqual({ status: 'queued' });
    expect(queue.items.getValue()).toMatchObject([{ status: 'refused' }]);
  });

  test('is kept if the refusal arrives after the form has closed', async () => {
    stubReports(refuseAfterDelay(1000));
    const form = new AbortController();

    queue.submit(reportQueueKind, buildReport(NOW), form.signal);
    await jest.advanceTimersByTimeAsync(500);
    form.abort();
    await jest.advanceTimersByTimeAsync(500);

    expect(queue.items.getValue()).toMatchObject([{ status: 'refused' }]);
  });

  test('is retried at doubling intervals after server errors', async () => {
    const attemptSeconds = [];
    stubReports(() => {
      attemptSeconds.push((Date.now() - NOW.getTime()) / 1000);
      return buildErrorResponse(503, 'unavailable');
    });

    await queue.submit(reportQueueKind, buildReport(NOW));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(attemptSeconds).toEqual([0, 2, 6, 14, 30]);
  });
});

describe('an offline report that gets a 429', () => {
  test('is refused if it crossed 29 min from the last one', async () => {
    await enqueueOffline(buildReport(NOW, { ageMinutes: 29 }));

    stubReports(refuseAsTooSoon);
    await queue.flush();

    expect(queue.items.getValue()).toMatchObject([{ status: 'refused' }]);
  });

  test('is resent at Retry-After if it crossed 30 min from the last one', async () => {
    await enqueueOffline(buildReport(NOW, { ageMinutes: 30 }));
    stubReports(refuseAsTooSoon);
    await queue.flush();
    const requests = stubReports(acceptReport);

    await jest.advanceTimersByTimeAsync(RETRY_AFTER_MS - 1);
    expect(requests).toHaveLength(0);
    await jest.advanceTimersByTimeAsync(1);
    expect(requests).toHaveLength(1);
  });

  test('blocks only later reports for its crossing and direction', async () => {
    const deferred = buildReport(NOW, { ageMinutes: 120 });
    const sameDirection = buildReport(NOW, { ageMinutes: 60, vehicle: 'bus' });
    const otherDirection = buildReport(NOW, { direction: 'AtoB' });
    await enqueueOffline(deferred, sameDirection, otherDirection);

    const requests = stubReports(request =>
      request.body.id === deferred.id
        ? refuseAsTooSoon()
        : acceptReport(request)
    );
    await queue.flush();

    expect(requests.map(({ body }) => body.id)).toEqual([
      deferred.id,
      otherDirection.id,
    ]);
  });

  test('stays pending if the limit was the IP address’s', async () => {
    await enqueueOffline(buildReport(NOW));

    stubReports(() => buildErrorResponse(429, 'too_many_requests'));
    await queue.flush();

    expect(queue.items.getValue()).toMatchObject([{ status: 'pending' }]);
  });
});
