// `npm run admin`. A checkout runs the commands from source. A deployment has
// no dev dependencies, or no dev/ directory, and runs the build.

import { existsSync } from 'node:fs';

const isCheckout = ['../dev', '../node_modules/tsx'].every(path =>
  existsSync(new URL(path, import.meta.url))
);

if (isCheckout) {
  const { register } = await import('tsx/esm/api');
  register();
  await import('../dev/admin.ts');
} else {
  await import('../packages/server/dist/admin.js');
}
