// Starts and ends the follow of a sign-in.

import type { Follow } from '@wayover/shared';

import type { ServiceContext } from '../../context';
import { deleteSessionFollow, upsertFollow } from '../../db/follows';
import type { Principal } from '../auth/principal';
import { lockSession } from '../auth/sessions';
import { getCrossing } from '../crossings/catalogue';
import { enqueueFollowUpdates } from './triggers';

/** The current wait is pushed too, since the device may have started from a cached one. */
export async function saveFollow(
  context: ServiceContext,
  principal: Principal,
  follow: Follow
): Promise<void> {
  await getCrossing(context, follow.crossingId);
  const startedAtMs = Math.min(
    Date.parse(follow.startedAt),
    context.clock.now().getTime()
  );

  await context.db.transaction(async trx => {
    await lockSession(trx, principal);
    await upsertFollow(trx, principal.userId, principal.sessionId, {
      ...follow,
      startedAt: new Date(startedAtMs).toISOString(),
    });
    await enqueueFollowUpdates(trx);
  });
}

export function endFollow(
  { db }: ServiceContext,
  { sessionId }: Principal
): Promise<void> {
  return deleteSessionFollow(db, sessionId);
}
