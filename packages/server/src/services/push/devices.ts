// Registers the push token of a session.

import type { ServiceContext } from '../../context';
import { replaceSessionDevice } from '../../db/devices';
import { findSession } from '../../db/sessions';
import type { Principal } from '../auth/principal';
import { lockUser } from '../auth/users';
import { createSignInRequiredError } from '../support/requestError';

export function registerDevice(
  { db }: ServiceContext,
  { userId, sessionId }: Pick<Principal, 'userId' | 'sessionId'>,
  token: string
): Promise<void> {
  return db.transaction(async trx => {
    await lockUser(trx, userId);
    // A sign-out may have committed since the access check.
    if (!(await findSession(trx, sessionId))) throw createSignInRequiredError();
    await replaceSessionDevice(trx, userId, sessionId, token);
  });
}
