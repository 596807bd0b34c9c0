// Builds the browser preview, and serves a build in front of an API server.

import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { preview, type Plugin } from 'vite';

import { createApiProxyPlugin } from '../../dev/preview/apiProxyPlugin';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

/** Without it every page load gzips, revalidates and compiles the bundle again. */
const cachedAssetsPlugin: Plugin = {
  name: 'cached-assets',
  configurePreviewServer({ middlewares }) {
    middlewares.use('/assets', (request, response, next) => {
      delete request.headers['accept-encoding'];
      response.setHeader('Cache-Control', 'max-age=3600, immutable');
      next();
    });
  },
};

/** A 'development' build is slower, and logs React's warnings. */
export async function buildPreview(nodeEnv = 'production') {
  const directory = await mkdtemp(path.join(tmpdir(), 'wayover-preview-'));
  const remove = () => rm(directory, { recursive: true });
  try {
    // A child process, because Vite reads and writes process.env.NODE_ENV.
    await promisify(execFile)(
      'npx',
      [
        'vite',
        'build',
        'dev/preview',
        `--outDir=${directory}`,
        `--minify=${nodeEnv === 'production' ? 'oxc' : false}`,
        '--logLevel=error',
      ],
      { cwd: REPOSITORY_ROOT, env: { ...process.env, NODE_ENV: nodeEnv } }
    );
  } catch (error) {
    await remove();
    throw error;
  }
  return { directory, remove };
}

export async function servePreview(buildDirectory: string, apiUrl: string) {
  const server = await preview({
    configFile: false,
    plugins: [createApiProxyPlugin(apiUrl), cachedAssetsPlugin],
    build: { outDir: buildDirectory },
    preview: { host: '127.0.0.1', port: 0 },
    logLevel: 'silent',
  });
  return {
    url: new URL(server.resolvedUrls!.local[0]!).origin,
    stop: () => server.close(),
  };
}
