// Runs an operator command beside a test server, with its own connections.

import { vi } from 'vitest';

import { createDevContext } from '../../dev/context';
import { runAdminCommand } from '../../packages/server/src/commands';

/** Uses the database and the time of `server`. Resolves with the printed text. */
export async function runTestCommand(server, args: string[]) {
  const context = createDevContext({
    DATABASE_URL: server.context.settings.DATABASE_URL,
  });
  context.clock.holdAt(server.clock.now());

  const outputLines = [];
  const spies = ['log', 'error'].map(method =>
    vi.spyOn(console, method).mockImplementation(line => outputLines.push(line))
  );
  try {
    await runAdminCommand(args, async () => context);
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
  return outputLines.join('\n');
}
