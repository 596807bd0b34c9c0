// `npm run build`: bundles the server, its operator commands and the SMTP
// module, and fails if a bundle contains a file from outside their sources.

import { build } from 'esbuild';

import rootManifest from '../package.json';
import serverManifest from '../packages/server/package.json';

const SHIPPED_SOURCE_PATTERN =
  /^(packages\/(server|shared)|deploy)\/(?!.*__tests__)/;

const dependencyNames = Object.keys({
  ...serverManifest.dependencies,
  ...rootManifest.dependencies,
});

const { metafile } = await build({
  entryPoints: {
    'packages/server/dist/server': 'packages/server/src/server.ts',
    'packages/server/dist/admin': 'packages/server/src/admin.ts',
    'deploy/dist/smtpMail': 'deploy/smtpMail.ts',
  },
  outdir: '.',
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // `shared` is TypeScript source, which Node cannot load.
  external: dependencyNames.filter(name => name !== '@wayover/shared'),
  sourcemap: true,
  metafile: true,
  logLevel: 'info',
});

const forbiddenInputs = Object.keys(metafile.inputs).filter(
  path => !SHIPPED_SOURCE_PATTERN.test(path)
);
if (forbiddenInputs.length > 0) {
  throw new Error(
    `The server build contains unshipped files: ${forbiddenInputs.join(', ')}`
  );
}
