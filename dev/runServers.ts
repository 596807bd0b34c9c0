// Runs the API, the sample data and the browser preview until SIGINT or SIGTERM.

import { once } from 'node:events';

import { startServer } from '../packages/server/src/lifecycle';
import { prepareDatabase } from '../packages/server/src/services/databaseSetup';
import type { DevContext } from './context';
import { storeHeldTime } from './heldClock';
import { createDevRoutes } from './routes';
import { startSampleData } from './sample-data';
import { SOURCE_NAME as SAMPLE_SOURCE_NAME } from './sample-data/waits';
import { forkServer } from './serverProcess';

const PREVIEW_ENTRY_URL = new URL('previewProcess.ts', import.meta.url);
const WILDCARD_HOSTS = ['0.0.0.0', '::'];

interface RunOptions {
  previewPort: number;
  loadsSampleData: boolean;
}

function formatUrl(host: string, port: number): string {
  if (WILDCARD_HOSTS.includes(host)) return `http://127.0.0.1:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

async function hasStoredSampleWaits({ db }: DevContext): Promise<boolean> {
  return Boolean(
    await db('wait_inputs').where({ source: SAMPLE_SOURCE_NAME }).first('id')
  );
}

export async function runServers(
  context: DevContext,
  options: RunOptions
): Promise<void> {
  const { HOST } = context.settings;
  await prepareDatabase(context);
  await storeHeldTime(context.db, null);
  const server = await startServer(context, {
    extraRoutes: createDevRoutes(context),
  });
  const apiUrl = formatUrl(HOST, server.port);
  const hasSampleData =
    options.loadsSampleData || (await hasStoredSampleWaits(context));

  if (options.loadsSampleData)
    console.log('Loading sample data. DEV_SAMPLE=0 starts without it.');
  const [preview, stopSampleData] = await Promise.all([
    forkServer(
      {
        API_URL: apiUrl,
        HAS_SAMPLE_DATA: String(hasSampleData),
        HOST,
        PORT: String(options.previewPort),
      },
      PREVIEW_ENTRY_URL
    ),
    options.loadsSampleData ? startSampleData(context) : null,
  ]);

  console.log(`
  Preview  ${formatUrl(HOST, preview.port)}
  API      ${apiUrl}

Press Ctrl-C to stop.`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await stopSampleData?.();
  await preview.kill();
  await server.stop();
}
