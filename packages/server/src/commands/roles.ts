// Operator commands that grant and remove the moderator role.

import type { Role } from '@wayover/shared';
import type { Command } from 'commander';

import { getUserByEmail, setUserRole } from '../services/auth/users';
import type { ContextLoader } from './command';

export function registerRoleCommands(
  program: Command,
  loadContext: ContextLoader
): void {
  async function assignRole(email: string, role: Role): Promise<void> {
    const context = await loadContext();
    const user = await getUserByEmail(context, email);
    await setUserRole(context, user.id, role);
    console.log(`${user.email} now has the role "${role}".`);
  }

  program
    .command('grant-moderator <email>')
    .description('give a user the moderator role')
    .action((email: string) => assignRole(email, 'moderator'));
  program
    .command('revoke-moderator <email>')
    .description("remove a user's moderator role, with immediate effect")
    .action((email: string) => assignRole(email, 'user'));
}
