import fc from 'fast-check';

import {
  createMemoryPorts,
  createMemoryStorage,
} from '../../../../../../test/support/mobile/memoryPorts';
import { buildSession } from '../../../../../../test/support/mobile/stubApi';
import { ApiError } from '../../../helpers/apiError';
import { createObservable } from '../../../helpers/observable';
import { loadStores } from '../../storage/persistentStores';
import { createOfflineQueue } from '../offlineQueue';
import { MAX_BACKOFF_MS } from '../queueWorker';

const KIND_NAMES = ['report', 'stay'];
const LATENCY_MS = 100;
const WRITE_DURATION_MS = 10;

const waitMs = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));
const createError = status =>
  new ApiError({ status, code: 'test', message: `Status ${status}` });

/** Stores each id once, as the real server does. Each request consumes one fault. */
function createServer(faults) {
  const storedPayloads = [];
  const acknowledgedIds = [];
  const remainingFaults = [...faults];

  async function send(payload) {
    const fault = remainingFaults.shift();
    if (fault === 'lostRequest') throw createError(null);
    if (fault === 'serverError') throw createError(503);
    if (!payload.isValid) throw createError(422);
    if (!storedPayloads.some(({ id }) => id === payload.id))
      storedPayloads.push(payload);
    await waitMs(LATENCY_MS);
    if (fault === 'lostResponse') throw createError(null);
    acknowledgedIds.push(payload.id);
  }
  return { acknowledgedIds, storedPayloads, send };
}

/** Starts on a copy of `entries`, so a killed process's later writes are lost. */
async function startProcess(entries, server) {
  const ports = createMemoryPorts();
  const storage = createMemoryStorage(new Map(entries));
  const stores = await loadStores({
    ...storage,
    setItem: (key, value) =>
      waitMs(WRITE_DURATION_MS).then(() => storage.setItem(key, value)),
  });
  const kinds = KIND_NAMES.map(name => ({ name, send: server.send }));
  const queue = createOfflineQueue({
    kinds,
    context: { api: { withToken: () => ({}) }, ports, stores },
    clock: ports.clock,
    session: createObservable(buildSession('ana')),
  });
  return { entries: storage.entries, kinds, queue, kill: queue.start() };
}

async function runScenario({ commands, faults }) {
  const server = createServer(faults);
  const acceptedPayloads = [];
  let app = await startProcess([], server);

  for (const [id, command] of commands.entries()) {
    if (command.type === 'enqueue') {
      const payload = {
        id,
        kindIndex: command.kindIndex,
        isValid: command.isValid,
      };
      const enqueued = app.queue.enqueue(app.kinds[command.kindIndex], payload);
      // The write can be queued behind one by the worker.
      await jest.advanceTimersByTimeAsync(2 * WRITE_DURATION_MS);
      await enqueued;
      acceptedPayloads.push(payload);
    } else if (command.type === 'restart') {
      app.kill();
      app = await startProcess(app.entries, server);
    } else {
      await jest.advanceTimersByTimeAsync(command.durationMs);
    }
  }

  await jest.advanceTimersByTimeAsync((faults.length + 1) * MAX_BACKOFF_MS);
  app.kill();
  return {
    ...server,
    acceptedPayloads,
    remainingItems: app.queue.items.getValue(),
  };
}

const enqueueCommand = fc.record({
  type: fc.constant('enqueue'),
  kindIndex: fc.nat(KIND_NAMES.length - 1),
  isValid: fc.constantFrom(true, true, true, false),
});
const advanceCommand = fc.record({
  type: fc.constant('advance'),
  durationMs: fc.oneof(fc.nat(2 * LATENCY_MS), fc.nat(10_000)),
});
const restartCommand = fc.constant({ type: 'restart' });

function assertForAllScenarios(commandArbitraries, checkResult) {
  const scenario = fc.record({
    commands: fc.array(fc.oneof(...commandArbitraries), {
      minLength: 5,
      maxLength: 25,
    }),
    faults: fc.array(
      fc.constantFrom('none', 'lostRequest', 'lostResponse', 'serverError'),
      { maxLength: 15 }
    ),
  });
  return fc.assert(
    fc.asyncProperty(scenario, async input =>
      checkResult(await runScenario(input))
    ),
    { seed: 20270716, numRuns: 60 }
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('under lost requests, lost responses, server errors and restarts', () => {
  const commands = [enqueueCommand, advanceCommand, restartCommand];

  test('each valid item is stored exactly once, in the order of its kind', () =>
    assertForAllScenarios(commands, ({ acceptedPayloads, storedPayloads }) => {
      for (const kindIndex of KIND_NAMES.keys()) {
        const isOfKind = payload => payload.kindIndex === kindIndex;
        expect(storedPayloads.filter(isOfKind)).toEqual(
          acceptedPayloads.filter(
            payload => payload.isValid && isOfKind(payload)
          )
        );
      }
    }));

  test('exactly the refused items remain, with the server’s message', () =>
    assertForAllScenarios(commands, ({ acceptedPayloads, remainingItems }) => {
      expect(remainingItems).toMatchObject(
        acceptedPayloads
          .filter(payload => !payload.isValid)
          .map(payload => ({
            payload,
            status: 'refused',
            error: { message: 'Status 422' },
          }))
      );
    }));
});

test('a running app never resends an acknowledged item', () =>
  assertForAllScenarios(
    [enqueueCommand, advanceCommand],
    ({ acknowledgedIds }) => {
      expect(acknowledgedIds).toEqual([...new Set(acknowledgedIds)]);
    }
  ));
