import { DAY_MS } from '@wayover/shared';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { runTestCommand } from '../../../../../test/support/adminCommand';
import { startTestServer } from '../../../../../test/support/testServer';
import {
  buildReading,
  buildReport,
  fetchBreakdown,
} from '../../../../../test/support/waitInputs';
import { prepareDatabase } from '../../services/databaseSetup';

const server = await startTestServer({ now: '2027-04-01T10:00:00Z' });
const { api } = await server.signIn();
afterAll(server.stop);
beforeEach(() => server.clock.advanceBy(DAY_MS));

const runCommand = commandLine =>
  runTestCommand(server, commandLine.split(' '));
const postReading = (fields = {}, client = api) =>
  client
    .post('/v1/readings')
    .send(buildReading(server.clock.now(), fields))
    .expect(201);

async function fetchCrossing(id) {
  const { body } = await server.guest.get('/v1/crossings').expect(200);
  return body.crossings.find(crossing => crossing.id === id);
}

test('a correction survives a deploy', async () => {
  await runCommand(
    'correct-crossing hu-rs-tompa --status closed --hours 6:00-22:00'
  );
  await prepareDatabase(server.context);
  expect(await fetchCrossing('hu-rs-tompa')).toMatchObject({
    status: 'closed',
    hours: { opensAt: '06:00', closesAt: '22:00' },
  });
});

test('--reset restores the shipped hours', async () => {
  await runCommand('correct-crossing ro-rs-lunga --hours 00:00-24:00');
  await runCommand('correct-crossing ro-rs-lunga --reset');
  expect((await fetchCrossing('ro-rs-lunga')).hours).toEqual({
    opensAt: '08:00',
    closesAt: '20:00',
  });
});

test('an unknown crossing is named', async () => {
  await expect(
    runCommand('correct-crossing roszke --status open')
  ).rejects.toThrow('"roszke"');
});

test('a new throughput applies to later readings only', async () => {
  await postReading({ ageMinutes: 1 });
  await runCommand('set-throughput hu-rs-roszke car 0,5');
  await expect
    .poll(() => fetchCrossing('hu-rs-roszke'))
    .toMatchObject({ throughput: { car: 0.5 } });
  await postReading({}, (await server.signIn()).api);
  expect((await fetchBreakdown(api)).readings).toMatchObject([
    { throughput: 0.5, derivedMinutes: 40 },
    { throughput: 2, derivedMinutes: 10 },
  ]);
});

test('the suggested throughput is the median over paired readings', async () => {
  const crossingId = 'hr-rs-bajakovo';
  for (const minutes of [20, 25, 40, 50, 200]) {
    await postReading({
      crossingId,
      carsQueueing: 60,
      lanesOpen: 3,
      ageMinutes: minutes,
    });
    await api
      .post('/v1/reports')
      .send(buildReport(server.clock.now(), { crossingId, minutes }))
      .expect(201);
    server.clock.advanceBy(DAY_MS);
  }
  const output = await runCommand(`suggest-throughput ${crossingId}`);
  expect(output).toContain(
    'car: currently 2; 5 paired readings suggest 0.5 (middle half 0.4 to 0.8)'
  );
  expect(output).toContain('truck: currently 2; no suggestion');
});
