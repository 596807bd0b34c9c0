// The operator commands of a checkout, where DATABASE_URL has a default.

import { runAdminCommand } from '../packages/server/src/commands';
import { loadBasePorts } from '../packages/server/src/config/portModules';
import {
  baseSettingsSchema,
  parseSettings,
} from '../packages/server/src/config/settings';
import { exitWithError } from '../packages/server/src/config/setupError';
import { createContext } from '../packages/server/src/context';
import {
  DEVELOPMENT_DATABASE_URL,
  ensureDevelopmentDatabase,
  runOnDatabase,
} from './database';
import { enqueueCatchUpJobs, findHeldTime } from './heldClock';

async function runCheckoutCommand(): Promise<void> {
  let isClockHeld = false;

  await runAdminCommand(process.argv.slice(2), async () => {
    // An explicit DATABASE_URL may name production, which must never be marked.
    if (!process.env.DATABASE_URL) await ensureDevelopmentDatabase();
    const environment = {
      ...process.env,
      DATABASE_URL: DEVELOPMENT_DATABASE_URL,
    };
    const settings = parseSettings(baseSettingsSchema, environment);
    const ports = await loadBasePorts(settings, environment);

    const heldAt = await runOnDatabase(DEVELOPMENT_DATABASE_URL, findHeldTime);
    isClockHeld = heldAt !== null;
    // A past time is not followed: an import would refuse every later row.
    if (heldAt && heldAt > ports.clock.now())
      ports.clock = { now: () => heldAt };
    return createContext(settings, ports);
  });

  if (isClockHeld)
    await runOnDatabase(DEVELOPMENT_DATABASE_URL, enqueueCatchUpJobs);
}

await runCheckoutCommand().catch(exitWithError);
