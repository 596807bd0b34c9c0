// The operator's command line: `npm run admin -- <command>`.

import { Command } from 'commander';

import type { ServiceContext } from '../context';
import {
  assertDatabaseReachable,
  prepareDatabase,
} from '../services/databaseSetup';
import { registerCrossingCommands } from './crossings';
import { registerGuideCommands } from './guide';
import { registerModerationCommands } from './moderation';
import { registerPlanCommands } from './plans';
import { registerRoleCommands } from './roles';
import { registerWaitCommands } from './waits';

/** Runs the command that `args` names on the context that `openContext` creates. */
export async function runAdminCommand(
  args: string[],
  openContext: () => Promise<ServiceContext>
): Promise<void> {
  let context: ServiceContext | undefined;

  async function loadContext(): Promise<ServiceContext> {
    if (!context) {
      context = await openContext();
      await assertDatabaseReachable(context);
      await prepareDatabase(context);
    }
    return context;
  }

  const program = new Command('npm run admin --')
    .description('Operate the Wayover database at DATABASE_URL.')
    .showHelpAfterError();
  registerWaitCommands(program, loadContext);
  registerCrossingCommands(program, loadContext);
  registerGuideCommands(program, loadContext);
  registerPlanCommands(program, loadContext);
  registerRoleCommands(program, loadContext);
  registerModerationCommands(program, loadContext);

  try {
    await program.parseAsync(args, { from: 'user' });
  } finally {
    await context?.db.destroy();
  }
}
