// Operator commands that suspend, reinstate and delete accounts.

import type { Command } from 'commander';

import { getUserByEmail } from '../services/auth/users';
import { reinstateUser, suspendUser } from '../services/moderation/suspension';
import { deleteAccount } from '../services/privacy/accountDeletion';
import type { ContextLoader } from './command';

export function registerModerationCommands(
  program: Command,
  loadContext: ContextLoader
): void {
  program
    .command('suspend-user <email>')
    .description(
      'stop a user from posting and flagging, and hide all they posted'
    )
    .action(async (email: string) => {
      const context = await loadContext();
      const user = await getUserByEmail(context, email);
      const itemCount = await suspendUser(context, user.id);
      console.log(`Suspended ${user.email}. Items hidden: ${itemCount}.`);
    });
  program
    .command('reinstate-user <email>')
    .description('end a suspension and restore the items that it hid')
    .action(async (email: string) => {
      const context = await loadContext();
      const user = await getUserByEmail(context, email);
      const itemCount = await reinstateUser(context, user.id);
      console.log(`Reinstated ${user.email}. Items restored: ${itemCount}.`);
    });
  program
    .command('delete-user <email>')
    .description("delete an account at its owner's request, as the app does")
    .requiredOption('--confirm', 'required, because this cannot be undone')
    .action(async (email: string) => {
      const context = await loadContext();
      const user = await getUserByEmail(context, email);
      await deleteAccount(context, user.id);
      console.log(`Deleted ${user.email}.`);
    });
}
