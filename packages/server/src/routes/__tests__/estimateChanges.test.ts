import {
  applyEstimateChanges,
  DAY_MS,
  getSeriesKey,
  MINUTE_MS,
  VEHICLES,
} from '@wayover/shared';
import fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { startTestServer } from '../../../../../test/support/testServer';
import {
  buildReport,
  ROSZKE_INBOUND,
} from '../../../../../test/support/waitInputs';
import { createEstimateCache } from '../../services/waits/estimateSnapshot';
import {
  createEstimateHistory,
  EstimateListVersion,
  MAX_VERSION_COUNT,
} from '../../services/waits/estimateVersions';
import { WAIT_INPUTS_TOPIC } from '../../services/waits/refreshEstimates';

const server = await startTestServer({ now: '2027-04-01T10:00:00Z' });
const { clock, context, guest } = server;
afterAll(server.stop);
beforeEach(() => clock.advanceBy(DAY_MS));

/** Returns the function that withdraws the report. */
async function addReport(fields = {}) {
  const { api } = await server.signIn();
  const report = buildReport(clock.now(), fields);
  await api.post('/v1/reports').send(report).expect(201);
  return () => api.delete(`/v1/reports/${report.id}`).expect(204);
}

const fetchChanges = async since =>
  (await guest.get('/v1/estimates/changes').query({ since }).expect(200)).body;
const fetchEstimates = async () =>
  (await guest.get('/v1/estimates')).body.estimates;
const omitComputedAt = estimates =>
  estimates.map(({ computedAt, ...content }) => content);

test.each([undefined, 'unknown'])(
  'since=%s gets the full list',
  async since => {
    await addReport();
    expect(await fetchChanges(since)).toMatchObject({
      isFullList: true,
      estimates: await fetchEstimates(),
    });
  }
);

test('a reload that changes no estimate sends none', async () => {
  await addReport();
  const { version } = await fetchChanges();
  clock.advanceBy(10 * MINUTE_MS);
  expect(await fetchChanges(version)).toEqual({
    version,
    isFullList: false,
    estimates: [],
    removedSeriesKeys: [],
  });
});

test('a report sends only the estimate of its series', async () => {
  await addReport();
  const { version } = await fetchChanges();
  await addReport({ vehicle: 'bus' });
  expect(await fetchChanges(version)).toMatchObject({
    isFullList: false,
    estimates: [{ vehicle: 'bus' }],
  });
});

test('an expired estimate is listed as removed', async () => {
  await addReport({ ageMinutes: 180 });
  const { version } = await fetchChanges();
  clock.advanceBy(1);
  expect((await fetchChanges(version)).removedSeriesKeys).toEqual([
    getSeriesKey(ROSZKE_INBOUND),
  ]);
});

test('a version past MAX_VERSION_COUNT is evicted and gets the full list', () => {
  const history = createEstimateHistory();
  const versions = Array.from(
    { length: MAX_VERSION_COUNT + 1 },
    (_, minutes) =>
      new EstimateListVersion([{ ...ROSZKE_INBOUND, minutes }], history)
  );
  const { bytes } = versions.at(-1).getChanges(versions[0].list.contentHash);
  expect(JSON.parse(bytes).isFullList).toBe(true);
});

test('applying the changes always gives the full list', async () => {
  // One subscription, since an emitter warns of a leak at its eleventh listener.
  const listeners = [];
  context.changes.subscribe(WAIT_INPUTS_TOPIC, key =>
    listeners.forEach(listener => listener(key))
  );
  const changes = {
    isConnected: true,
    subscribe: (_topic, listener) => listeners.push(listener),
  };
  const createProcessCache = () => createEstimateCache({ ...context, changes });
  const processCaches = [createProcessCache(), createProcessCache()];
  const phones = [{ estimates: [] }, { estimates: [] }];
  const withdrawals = [];
  let deltaCount = 0;

  const actions = {
    report: async ({ report }) => withdrawals.push(await addReport(report)),
    withdraw: () => withdrawals.pop()?.(),
    moveClock: ({ offsetMinutes }) =>
      clock.advanceBy(offsetMinutes * MINUTE_MS),
    restart: ({ processIndex }) =>
      (processCaches[processIndex] = createProcessCache()),
  };
  const stepArbitrary = fc.record({
    action: fc.constantFrom(...Object.keys(actions), 'report', 'moveClock'),
    report: fc.record({
      direction: fc.constantFrom('AtoB', 'BtoA'),
      vehicle: fc.constantFrom(...VEHICLES),
      minutes: fc.nat(3),
      ageMinutes: fc.nat(180),
    }),
    offsetMinutes: fc.integer({ min: -100, max: 100 }),
    processIndex: fc.nat(1),
    polls: fc.array(fc.tuple(fc.nat(1), fc.nat(1)), { maxLength: 3 }),
  });

  for (const step of fc.sample(stepArbitrary, { seed: 9, numRuns: 150 })) {
    await actions[step.action](step);
    const expectedEstimates = omitComputedAt(await fetchEstimates());

    for (const [phoneIndex, processIndex] of step.polls) {
      const phone = phones[phoneIndex];
      const snapshot = await processCaches[processIndex].getValue();
      const { bytes } = snapshot.getListVersion().getChanges(phone.version);
      const body = JSON.parse(bytes);
      phone.estimates = applyEstimateChanges(phone.estimates, body);
      phone.version = body.version;
      if (!body.isFullList) deltaCount += 1;
      expect(omitComputedAt(phone.estimates)).toEqual(expectedEstimates);
    }
  }
  expect(deltaCount).toBeGreaterThan(50);
});
