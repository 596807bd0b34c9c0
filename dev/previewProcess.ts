// Vite's development server as a process, so that it compiles the app while the
// API loads sample data. runServers.ts forks it with these settings.

import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { createServer } from 'vite';

import { createApiProxyPlugin } from './preview/apiProxyPlugin';

const { API_URL, HAS_SAMPLE_DATA, HOST, PORT } = process.env;

process.on('disconnect', () => process.exit());

const preview = await createServer({
  configFile: path.join(import.meta.dirname, 'preview/vite.config.ts'),
  plugins: [createApiProxyPlugin(API_URL!)],
  define: {
    'import.meta.env.VITE_HAS_SAMPLE_DATA': HAS_SAMPLE_DATA === 'true',
  },
  server: {
    host: HOST,
    port: Number(PORT),
    strictPort: true,
    warmup: { clientFiles: ['renderApp.tsx'] },
  },
  logLevel: 'warn',
  clearScreen: false,
});
await preview.listen();

const { port } = preview.httpServer!.address() as AddressInfo;
process.send!({ port });
