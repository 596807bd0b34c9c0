// Test logins: sessions that need no emailed code.

import { DAY_MS, type Role, type Session } from '@wayover/shared';

import { findOrCreateUser } from '../packages/server/src/db/users';
import { publishAccessChange } from '../packages/server/src/services/auth/principal';
import { startSession } from '../packages/server/src/services/auth/sessions';
import { setUserRole } from '../packages/server/src/services/auth/users';
import type { DevContext } from './context';

export interface TestLogin {
  email: string;
  role?: Role;
  plan?: 'none' | 'weekend' | 'trip' | 'monthly' | 'yearly';
}

export async function createTestLogin(
  context: DevContext,
  { email, role, plan }: TestLogin
): Promise<Session> {
  const now = context.clock.now();
  const user = await findOrCreateUser(context.db, email, now);
  if (role) await setUserRole(context, user.id, role);
  if (plan && plan !== 'none') {
    await context.db.transaction(async trx => {
      await trx('entitlements')
        .insert({
          user_id: user.id,
          plan,
          expires_at: new Date(now.getTime() + 365 * DAY_MS),
        })
        .onConflict('user_id')
        .merge();
      await publishAccessChange(context, trx, user.id);
    });
  }
  return startSession(context, email);
}
