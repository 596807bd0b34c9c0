// Test logins: sessions that need no emailed code.

import {
  emailSchema,
  entitlementSchema,
  roleSchema,
  type Session,
} from '@wayover/shared';
import { decodeJwt } from 'jose';
import { z } from 'zod';

import { findOrCreateUser } from '../packages/server/src/db/users';
import { startSession } from '../packages/server/src/services/auth/sessions';
import type { TokenClaims } from '../packages/server/src/services/auth/tokens';
import { setUserRole } from '../packages/server/src/services/auth/users';
import {
  grantPlan,
  revokeGrantedPlans,
} from '../packages/server/src/services/plans/entitlements';
import { registerDevice } from '../packages/server/src/services/push/devices';
import type { DevContext } from './context';

export const testLoginSchema = z.object({
  email: emailSchema,
  role: roleSchema.optional(),
  plan: entitlementSchema.shape.plan.optional(),
});

export type TestLogin = z.infer<typeof testLoginSchema>;

/** `role` and `plan`, where given, replace what an earlier test login set. */
export async function createTestLogin(
  context: DevContext,
  { email, role, plan }: TestLogin
): Promise<Session> {
  const user = await findOrCreateUser(context.db, email, context.clock.now());
  if (role) await setUserRole(context, user.id, role);
  if (plan) await revokeGrantedPlans(context, user.id);
  if (plan && plan !== 'none') await grantPlan(context, user.id, plan);

  const session = await startSession(context, email);
  const { sid } = decodeJwt<TokenClaims>(session.token);
  await registerDevice(
    context,
    { userId: user.id, sessionId: sid },
    `test-device:${user.id}`
  );
  return session;
}
