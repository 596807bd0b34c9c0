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
} from './database';

await runAdminCommand(process.argv.slice(2), async () => {
  // An explicit DATABASE_URL may name production, which must never be marked.
  if (!process.env.DATABASE_URL) await ensureDevelopmentDatabase();
  const environment = {
    ...process.env,
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  };
  const settings = parseSettings(baseSettingsSchema, environment);
  return createContext(settings, await loadBasePorts(settings, environment));
}).catch(exitWithError);
