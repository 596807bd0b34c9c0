import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DAY_MS, MINUTE_MS } from '@wayover/shared';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { runTestCommand } from '../../../../../test/support/adminCommand';
import { startTestServer } from '../../../../../test/support/testServer';
import {
  fetchBreakdown,
  fetchEstimate,
} from '../../../../../test/support/waitInputs';

const HEADER = 'crossing,direction,vehicle,observedAt,minutes,carsQueueing';

const server = await startTestServer({ now: '2027-04-01T10:00:00Z' });
const inputDirectory = await mkdtemp(path.join(tmpdir(), 'wayover-import-'));
afterAll(server.stop);
afterAll(() => rm(inputDirectory, { recursive: true }));
beforeEach(() => server.clock.advanceBy(DAY_MS));

function buildRow({
  crossing = 'hu-rs-roszke',
  ageMinutes = 0,
  minutes = 40,
  cars = '',
} = {}) {
  const observedAt = new Date(
    server.clock.now().getTime() - ageMinutes * MINUTE_MS
  );
  return `${crossing},BtoA,car,${observedAt.toISOString()},${minutes},${cars}`;
}

async function importRows(rows, source = 'Road agency', ...options) {
  const filePath = path.join(inputDirectory, 'waits.csv');
  await writeFile(filePath, [HEADER, ...rows].join('\n'));
  return runTestCommand(server, [
    'import-waits',
    filePath,
    '--source',
    source,
    ...options,
  ]);
}

test('a running server shows an imported report with its source', async () => {
  expect(await fetchEstimate(server.guest)).toBeUndefined();
  await importRows([buildRow()]);
  await expect
    .poll(() => fetchBreakdown(server.guest))
    .toMatchObject({
      estimate: { minutes: 40 },
      reports: [{ source: 'Road agency' }],
    });
});

test('a count without lanes uses --lanes', async () => {
  await importRows(
    [buildRow({ minutes: '', cars: 60 })],
    'Road agency',
    '--lanes',
    '3'
  );
  expect((await fetchBreakdown(server.guest)).readings).toMatchObject([
    { lanesOpen: 3, derivedMinutes: 10 },
  ]);
});

test('two equal rows both count', async () => {
  await importRows([buildRow(), buildRow()]);
  expect((await fetchEstimate(server.guest)).reportCount).toBe(2);
});

test('an overlapping file adds only its new rows', async () => {
  await importRows([buildRow(), buildRow()]);
  const output = await importRows([
    buildRow({ ageMinutes: 5 }),
    buildRow(),
    buildRow(),
  ]);
  expect(output).toContain('1 added, 2 already imported');
});

test('the same file under another source adds nothing', async () => {
  await importRows([buildRow()]);
  expect(await importRows([buildRow()], 'Road agncy')).toContain(
    '0 added, 1 already imported'
  );
});

test('a row may be years old', async () => {
  expect(await importRows([buildRow({ ageMinutes: 2_000_000 })])).toContain(
    '1 added'
  );
});

test('each refused row is named by line, and the rest are imported', async () => {
  const output = await importRows([
    buildRow({ crossing: 'hu-rs-unknown' }),
    buildRow({ minutes: 1441 }),
    buildRow(),
    buildRow({ ageMinutes: -6 }),
  ]);
  expect(output.split('\n')).toEqual([
    'Processed 1 of 1 rows',
    'Refused line 2: crossing "hu-rs-unknown" is unknown',
    'Refused line 3: minutes "1441" is outside 0 to 1440',
    expect.stringMatching(/^Refused line 5: observedAt .* is in the future$/),
    'Done: 1 added, 0 already imported, 3 refused.',
  ]);
});

test('a file without a usable row fails', async () => {
  await expect(importRows([buildRow({ minutes: -1 })])).rejects.toThrow(
    'every row was refused'
  );
});

test('remove-waits deletes one source only', async () => {
  await importRows([buildRow({ minutes: 10 })]);
  await importRows([buildRow({ minutes: 90 })], 'Motoring club');
  await runTestCommand(server, ['remove-waits', '--source', 'motoring club']);
  expect((await fetchEstimate(server.guest)).minutes).toBe(10);
});

test('remove-waits counts rows, not series', async () => {
  await importRows([buildRow(), buildRow()], 'Counted');
  expect(
    await runTestCommand(server, ['remove-waits', '--source', 'Counted'])
  ).toContain('Removed 2 rows');
});

test.each(['2026-07-16T12:20:00.123Z', '1970-01-01T00:00:00+02:00'])(
  'the time %s is stored exactly',
  async observedAt => {
    await importRows([`hu-rs-roszke,BtoA,car,${observedAt},40,`], observedAt);
    expect(
      await server
        .db('wait_inputs')
        .where({ source: observedAt })
        .pluck('observed_at')
    ).toEqual([new Date(observedAt)]);
  }
);
