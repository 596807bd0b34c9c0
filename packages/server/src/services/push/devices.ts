// Registers the push token of a session.

import type { ServiceContext } from '../../context';
import { replaceSessionDevice } from '../../db/devices';
import type { Principal } from '../auth/principal';
import { lockSession } from '../auth/sessions';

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
