// Starts, reads and ends sessions.

import { DAY_MS, type Profile, type Session, type User } from '@wayover/shared';

import type { ServerContext, ServiceContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { deleteSession, findSession, insertSession } from '../../db/sessions';
import { deleteSuspendedAddress, updateSuspension } from '../../db/suspensions';
import { findOrCreateUser } from '../../db/users';
import { createSignInRequiredError } from '../support/requestError';
import { publishAccessChange, type Principal } from './principal';
import { signToken } from './tokens';
import { getUser, lockUser } from './users';

export const SESSION_LIFETIME_MS = 180 * DAY_MS;

async function buildSession(
  { settings }: ServerContext,
  sessionId: string,
  user: User
): Promise<Session> {
  const token = await signToken(settings.TOKEN_SECRET, {
    sub: user.id,
    sid: sessionId,
    role: user.role,
  });
  return { token, user };
}

/** The caller must have verified ownership of `email`. */
export async function startSession(
  context: ServerContext,
  email: string,
  profile?: Partial<Profile>
): Promise<Session> {
  const now = context.clock.now();
  return context.db.transaction(async trx => {
    const user = await findOrCreateUser(trx, email, now, profile);
    // The suspension of a deleted account passes to its successor.
    if (await deleteSuspendedAddress(trx, email, now))
      await updateSuspension(trx, user.id, now);
    const sessionId = await insertSession(
      trx,
      user.id,
      now,
      new Date(now.getTime() + SESSION_LIFETIME_MS)
    );
    return buildSession(context, sessionId, user);
  });
}

export async function getSession(
  context: ServerContext,
  principal: Principal
): Promise<Session> {
  return buildSession(
    context,
    principal.sessionId,
    await getUser(context, principal.userId)
  );
}

export async function endSession(
  context: ServiceContext,
  principal: Principal
): Promise<void> {
  await context.db.transaction(async trx => {
    await lockUser(trx, principal.userId);
    await deleteSession(trx, principal.sessionId);
    await publishAccessChange(context, trx, principal.userId);
  });
}

/** Throws a 401 if a sign-out has committed since the access check. */
export async function lockSession(
  trx: Transaction,
  { userId, sessionId }: Pick<Principal, 'userId' | 'sessionId'>
): Promise<void> {
  await lockUser(trx, userId);
  if (!(await findSession(trx, sessionId))) throw createSignInRequiredError();
}
