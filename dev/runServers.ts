// Runs the API, the sample data and the browser preview in this one process,
// until SIGINT or SIGTERM.

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { createServer, type ViteDevServer } from 'vite';

import { startServer } from '../packages/server/src/lifecycle';
import { prepareDatabase } from '../packages/server/src/services/databaseSetup';
import type { DevContext } from './context';
import { storeHeldTime } from './heldClock';
import { createApiProxyPlugin } from './preview/apiProxyPlugin';
import { createDevRoutes } from './routes';
import { startSampleData } from './sample-data';
import { SOURCE_NAME as SAMPLE_SOURCE_NAME } from './sample-data/waits';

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

async function startPreview(
  host: string,
  apiUrl: string,
  previewPort: number,
  hasSampleData: boolean
): Promise<ViteDevServer> {
  const preview = await createServer({
    configFile: path.join(import.meta.dirname, 'preview/vite.config.ts'),
    plugins: [createApiProxyPlugin(apiUrl)],
    define: { 'import.meta.env.VITE_HAS_SAMPLE_DATA': hasSampleData },
    server: {
      host,
      port: previewPort,
      strictPort: true,
      warmup: { clientFiles: ['renderApp.tsx'] },
    },
    logLevel: 'warn',
    clearScreen: false,
  });
  return preview.listen();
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
    startPreview(HOST, apiUrl, options.previewPort, hasSampleData),
    options.loadsSampleData ? startSampleData(context) : null,
  ]);

  const previewAddress = preview.httpServer!.address() as AddressInfo;
  console.log(`
  Preview  ${formatUrl(HOST, previewAddress.port)}
  API      ${apiUrl}

Press Ctrl-C to stop.`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  stopSampleData?.();
  await preview.close();
  await server.stop();
}
