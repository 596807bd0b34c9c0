// `npm run dev`: checks the ports and the database, then starts the servers.

import { once } from 'node:events';
import { createServer } from 'node:net';

import { z } from 'zod';

import {
  parseSettings,
  serverSettingsSchema,
} from '../packages/server/src/config/settings';
import {
  exitWithError,
  SetupError,
} from '../packages/server/src/config/setupError';
import { ensureDevelopmentDatabase } from './database';

const devSettingsSchema = serverSettingsSchema.pick({ PORT: true }).extend({
  HOST: z.string().default('127.0.0.1'),
  PREVIEW_PORT: z.coerce.number().int().min(0).max(65_535).default(5173),
  DEV_SAMPLE: z.stringbool().default(true),
});

async function assertPortIsFree(
  host: string,
  port: number,
  settingName: string
): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the process that holds it, or choose another port:\n  ${settingName}=${port + 10} npm run dev`
        : `Cannot listen on ${host}:${port} (${code}). Check HOST and ${settingName}.`
    );
  });
  probe.close();
}

async function runDevelopment(): Promise<void> {
  const { HOST, PORT, PREVIEW_PORT, DEV_SAMPLE } = parseSettings(
    devSettingsSchema,
    process.env
  );

  if (PORT !== 0 && PORT === PREVIEW_PORT)
    throw new SetupError(
      `PORT and PREVIEW_PORT are both ${PORT}. Change one of them.`
    );
  await assertPortIsFree(HOST, PORT, 'PORT');
  await assertPortIsFree(HOST, PREVIEW_PORT, 'PREVIEW_PORT');
  await ensureDevelopmentDatabase();

  // Imported last, so that a failed check does not wait for Vite and the API to load.
  const { createDevContext } = await import('./context');
  // An empty setting takes the production default.
  const context = createDevContext({
    DATABASE_TIMEOUT_MS: '',
    ...process.env,
    HOST,
  });
  const { runServers } = await import('./runServers');
  await runServers(context, {
    previewPort: PREVIEW_PORT,
    loadsSampleData: DEV_SAMPLE,
  });
}

await runDevelopment().catch(exitWithError);
