import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../test/support/testServer';

const server = await startTestServer();
const inputDirectory = await mkdtemp(path.join(tmpdir(), 'wayover-import-'));
afterAll(server.stop);
afterAll(() => rm(inputDirectory, { recursive: true }));

async function importWait(observedAt) {
  const filePath = path.join(inputDirectory, 'waits.csv');
  await writeFile(
    filePath,
    `crossing,direction,vehicle,observedAt,minutes\nhu-rs-roszke,BtoA,car,${observedAt},50`
  );
  const { DATABASE_URL } = server.context.settings;
  await promisify(execFile)(
    process.execPath,
    ['scripts/admin.js', 'import-waits', filePath, '--source', 'Road agency'],
    { env: { ...process.env, DATABASE_URL } }
  );
}

test.each(['2020-08-06T10:00:00Z', '2090-08-06T10:00:00Z'])(
  'an import alerts a subscriber with the clock held at %s',
  async now => {
    await server.guest.put('/dev/clock').send({ now }).expect(200);
    const { api, user } = await server.signIn({ plan: 'weekend' });
    await api.put('/v1/favourites/hu-rs-roszke').send({ alertsOn: true });

    await importWait(now);
    await expect
      .poll(() => server.db('pushes').where({ user_id: user.id }))
      .toHaveLength(1);
  }
);
