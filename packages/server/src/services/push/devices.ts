// Registers the push token of a session.

import type { ServiceContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { replaceSessionDevice } from '../../db/devices';
import { findSession } from '../../db/sessions';
import type { Principal } from '../auth/principal';
import { lockUser } from '../auth/users';
import { createSignInRequiredError } from '../support/requestError';

/** Throws a 401 if a sign-out has committed since the access check. */
export async function lockSession(
  trx: Transaction,
  { userId, sessionId }: Pick<Principal, 'userId' | 'sessionId'>
): Promise<void> {
  await lockUser(trx, userId);
  if (!(await findSession(trx, sessionId))) throw createSignInRequiredError();
}

export function registerDevice(
  { db }: ServiceContext,
  { userId, sessionId }: Pick<Principal, 'userId' | 'sessionId'>,
  token: string
): Promise<void> {
  return db.transaction(async trx => {
    await lockSession(trx, { userId, sessionId });
    await replaceSessionDevice(trx, userId, sessionId, token);
  });
}
