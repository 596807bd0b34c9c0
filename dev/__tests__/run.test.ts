// The start-up errors of `npm run dev`.

import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { afterAll, expect, test } from 'vitest';

// Occupies a port and, as a database, closes every connection.
const listener = createServer(socket => socket.destroy()).listen(
  0,
  '127.0.0.1'
);
await once(listener, 'listening');
const occupiedPort = String(listener.address().port);

afterAll(() => listener.close());

function runDev(environment) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/run.ts'],
    {
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: '0',
        PREVIEW_PORT: '0',
        DATABASE_URL: `postgres://postgres@127.0.0.1:${occupiedPort}/wayover`,
        ...environment,
      },
    }
  );
}

test.each(['PORT', 'PREVIEW_PORT'])(
  'names %s when its port is in use',
  async settingName => {
    await expect(runDev({ [settingName]: occupiedPort })).rejects.toMatchObject(
      {
        code: 1,
        stderr: expect.stringContaining(` ${settingName}=`),
      }
    );
  }
);

test('prints the fix when the database is unreachable', async () => {
  await expect(runDev({})).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Start PostgreSQL'),
  });
});
