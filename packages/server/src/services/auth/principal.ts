// The authenticated caller of a request.

import type { ServiceContext } from '../../context';
import type { Transaction } from '../../db/connection';

export const ACCESS_TOPIC = 'access';

export interface Principal {
  userId: string;
  sessionId: string;
  isModerator: boolean;
  hasActivePlan: boolean;
}

/** Call in any transaction that changes a user's sessions, role or entitlement. */
export function publishAccessChange(
  { changes }: ServiceContext,
  trx: Transaction,
  userId: string
): Promise<void> {
  return changes.publish(trx, ACCESS_TOPIC, userId);
}
