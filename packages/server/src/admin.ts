// The production entry of the operator commands.

import { runAdminCommand } from './commands';
import { loadBasePorts } from './config/portModules';
import { baseSettingsSchema, parseSettings } from './config/settings';
import { exitWithError } from './config/setupError';
import { createContext } from './context';

await runAdminCommand(process.argv.slice(2), async () => {
  const settings = parseSettings(baseSettingsSchema, process.env);
  return createContext(settings, await loadBasePorts(settings, process.env));
}).catch(exitWithError);
