// `npm run faults -- --restart-command "<command>"`: loads two production
// instances, kills each, restarts PostgreSQL, then checks the data and a backup.

import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { SECOND_MS } from '@wayover/shared';
import { program } from 'commander';

import { createDevContext } from '../../dev/context';
import { createTemporaryDatabase, runOnDatabase } from '../../dev/database';
import { createTestLogin } from '../../dev/logins';
import {
  buildProductionEnvironment,
  startProductionServer,
  startSmtpServer,
} from '../support/productionServer';
import {
  assertEstimatesEqualRecount,
  assertListedPhotosAreServed,
  assertTrendsEqualRecount,
  assertWritesStoredOnce,
  backUpAndRestore,
  computeTableChecksums,
} from './invariants';
import { startWorkload } from './workload';

const USER_COUNT = 300;
const FAULT_INTERVAL_MS = 8 * SECOND_MS;
const WARM_UP_MS = 30 * SECOND_MS;
const MEMORY_OBSERVATION_MS = 60 * SECOND_MS;
const MAX_MEMORY_GROWTH = 1.1;

const { restartCommand } = program
  .requiredOption(
    '--restart-command <command>',
    'restarts the server at DATABASE_URL, such as "sudo service postgresql restart"'
  )
  .parse()
  .opts();

function getLatestMemorySample({ logLines }) {
  return JSON.parse(logLines.findLast(line => line.includes('"msg":"memory"')));
}

async function injectFaults(instances, environment) {
  for (const index of instances.keys()) {
    await sleep(FAULT_INTERVAL_MS);
    console.log(`Killing instance ${index + 1}`);
    await instances[index].stop('SIGKILL');
    instances[index] = await startProductionServer(environment);
  }
  await sleep(FAULT_INTERVAL_MS);
  console.log('Restarting PostgreSQL');
  await promisify(exec)(restartCommand);
}

async function assertMemoryStaysFlat(instances) {
  await sleep(WARM_UP_MS);
  const earlySamples = instances.map(getLatestMemorySample);
  await sleep(MEMORY_OBSERVATION_MS);

  for (const [index, early] of earlySamples.entries()) {
    const late = getLatestMemorySample(instances[index]);
    console.log(
      `Instance ${index + 1}: retained ${early.retainedMb} → ${late.retainedMb} MB, resident ${early.residentMb} → ${late.residentMb} MB`
    );
    assert(
      late.retainedMb <= early.retainedMb * MAX_MEMORY_GROWTH,
      'Retained memory grew by over 10%'
    );
  }
}

const smtp = await startSmtpServer();
const database = await createTemporaryDatabase();
const restoredDatabase = await createTemporaryDatabase();
const environment = {
  ...buildProductionEnvironment(database.url, smtp.url),
  READS_PER_IP_PER_MINUTE: '1000000',
  WRITES_PER_IP_PER_MINUTE: '1000000',
  NODE_OPTIONS: '--expose-gc --import ./test/faults/memoryProbe.js',
};
const restoredEnvironment = buildProductionEnvironment(
  restoredDatabase.url,
  smtp.url
);
const context = createDevContext(environment);
const instances = await Promise.all(
  [1, 2].map(() => startProductionServer(environment))
);

try {
  const tokens = [];
  for (let index = 0; index < USER_COUNT; index += 1) {
    tokens.push(
      (
        await createTestLogin(context, {
          email: `driver${index}@example.com`,
          plan: 'trip',
        })
      ).token
    );
  }

  const stopWorkload = startWorkload(instances, tokens);
  let results;
  try {
    await injectFaults(instances, environment);
    await assertMemoryStaysFlat(instances);
  } finally {
    results = await stopWorkload();
  }
  console.log('Responses by status:', results.statusCounts);
  if (results.statusCounts[500]) {
    assert.fail(
      `Requests got 500:\n${instances.flatMap(({ logLines }) => logLines.filter(line => line.includes('"code":"internal"'))).join('\n')}`
    );
  }

  await assertWritesStoredOnce(context.db, results);
  console.log(
    `Each of ${Object.values(results.acknowledged).flat().length} acknowledged writes is stored once`
  );

  // Another process's write reaches the estimate snapshot within 250 ms.
  await sleep(SECOND_MS);
  for (const instance of instances) {
    await assertEstimatesEqualRecount(context.db, instance.url);
    await assertTrendsEqualRecount(context.db, instance.url, tokens[0]);
    assert.equal(await instance.stop(), 0);
  }
  console.log('Estimates and Trends equal a recount on both instances');

  await backUpAndRestore(environment, restoredEnvironment);
  assert.deepEqual(
    await runOnDatabase(restoredDatabase.url, computeTableChecksums),
    await computeTableChecksums(context.db)
  );
  instances.push(await startProductionServer(restoredEnvironment));
  await assertTrendsEqualRecount(context.db, instances.at(-1).url, tokens[0]);
  await assertListedPhotosAreServed(instances.at(-1).url);
  console.log(
    'A restored backup equals the original and serves its Trends and photos'
  );
} finally {
  await Promise.all([
    ...instances.map(instance => instance.stop()),
    smtp.stop(),
    context.db.destroy(),
  ]);
  await Promise.all([database.drop(), restoredDatabase.drop()]);
  for (const { PHOTO_DIRECTORY } of [environment, restoredEnvironment])
    await rm(PHOTO_DIRECTORY, { recursive: true, force: true });
}
