// Forks a server as a separate process, for the preview, race tests and benchmarks.

import { fork } from 'node:child_process';
import { once } from 'node:events';

import type { Environment } from '../packages/server/src/config/settings';

export interface ServerProcess {
  url: string;
  port: number;
  pid: number;
  /** Sends SIGKILL and waits for the exit. */
  kill(): Promise<void>;
}

/** The module at `entryUrl` must call `process.send({ port })` once it listens. */
export async function forkServer(
  environment: Environment,
  entryUrl = new URL('server.ts', import.meta.url)
): Promise<ServerProcess> {
  const child = fork(entryUrl, {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, PORT: '0', ...environment },
  });
  const exit = once(child, 'exit');

  const [message] = await Promise.race([once(child, 'message'), exit]);
  if (!message?.port)
    throw new Error(
      `${entryUrl.pathname} exited with code ${child.exitCode} before listening`
    );

  return {
    url: `http://127.0.0.1:${message.port}`,
    port: message.port,
    pid: child.pid!,
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
