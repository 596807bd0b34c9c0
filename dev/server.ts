// The development API alone, as a process, on a database that already exists.
// Tests and benchmarks fork it; it reports its port over the IPC channel.

import { exitWithError } from '../packages/server/src/config/setupError';
import { startServer } from '../packages/server/src/lifecycle';
import { prepareDatabase } from '../packages/server/src/services/databaseSetup';
import { createDevContext } from './context';
import { createDevRoutes } from './routes';

async function runDevServer(): Promise<void> {
  if (!process.send)
    throw new Error('dev/server.ts must be forked. Run `npm run dev` instead.');

  const context = createDevContext(process.env);
  await prepareDatabase(context);
  const { port } = await startServer(context, {
    extraRoutes: createDevRoutes(context),
  });
  process.on('disconnect', () => process.exit());
  process.send({ port });
}

await runDevServer().catch(exitWithError);
