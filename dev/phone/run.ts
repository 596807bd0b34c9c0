// `npm run ios` and `npm run android`: start Metro with the development entry,
// then build and launch the debug app. Further arguments go to the build.

import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import {
  MOBILE_DIRECTORY,
  REACT_NATIVE_CLI,
} from '../../scripts/reactNativeCli';

const [platform, ...buildArguments] = process.argv.slice(2);
/** The Android emulator reaches its host's loopback interface at 10.0.2.2. */
const apiHost = platform === 'android' ? '10.0.2.2' : 'localhost';
const apiUrl =
  process.env.WAYOVER_API_URL ||
  `http://${apiHost}:${process.env.PORT || 3000}`;

function spawnCli(cliArguments: string[]): ChildProcess {
  return spawn(process.execPath, [REACT_NATIVE_CLI, ...cliArguments], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, WAYOVER_API_URL: apiUrl },
    stdio: 'inherit',
  });
}

console.log(`The app uses the API at ${apiUrl}. Start it with npm run dev.`);
const metro = spawnCli([
  'start',
  '--config',
  `${import.meta.dirname}/metro.config.cjs`,
]);
const build = spawnCli([`run-${platform}`, '--no-packager', ...buildArguments]);

const [exitCode] = await once(build, 'exit');
if (exitCode !== 0) {
  metro.kill();
  process.exitCode = 1;
}
