// Resolves a bearer token to its principal, and renews the session with use.
// Verified sessions are cached until the user's access changes.

import { DAY_MS, SECOND_MS } from '@wayover/shared';
import { LRUCache } from 'lru-cache';

import type { ServerContext } from '../../context';
import { extendSession, findSession, type SessionRow } from '../../db/sessions';
import { createSignInRequiredError } from '../support/requestError';
import { ACCESS_TOPIC, type Principal } from './principal';
import { SESSION_LIFETIME_MS } from './sessions';
import { verifyToken } from './tokens';

const MAX_CACHED_SESSIONS = 10_000;
/** Bounds staleness if the change feed's connection is lost silently. */
const CACHE_TTL_MS = 30 * SECOND_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

export type Authenticator = (
  token: string,
  options: { allowCached: boolean }
) => Promise<Principal>;

async function loadSession(
  { db, settings }: ServerContext,
  token: string,
  now: Date
): Promise<SessionRow> {
  const claims = await verifyToken(settings.TOKEN_SECRET, token);
  const session = claims && (await findSession(db, claims.sid));
  if (!claims || !session || session.expiresAt <= now)
    throw createSignInRequiredError();

  const renewedExpiry = new Date(now.getTime() + SESSION_LIFETIME_MS);
  if (
    renewedExpiry.getTime() - session.expiresAt.getTime() >=
    RENEWAL_INTERVAL_MS
  ) {
    await extendSession(db, session.sessionId, renewedExpiry);
    session.expiresAt = renewedExpiry;
  }
  // A role applies only while both the claim and the stored user have it.
  return {
    ...session,
    role: claims.role === session.role ? session.role : 'user',
  };
}

export function createAuthenticator(context: ServerContext): Authenticator {
  const { changes, clock } = context;
  const cache = new LRUCache<string, SessionRow>({
    max: MAX_CACHED_SESSIONS,
    ttl: CACHE_TTL_MS,
    ttlResolution: 0,
    perf: { now: () => clock.now().getTime() },
  });
  let changeCount = 0;

  changes.subscribe(ACCESS_TOPIC, userId => {
    changeCount += 1;
    for (const [token, session] of [...cache.entries()]) {
      if (userId === null || session.userId === userId) cache.delete(token);
    }
  });

  return async (token, { allowCached }) => {
    const now = clock.now();
    let session =
      allowCached && changes.isConnected ? cache.get(token) : undefined;
    if (!session) {
      const changeCountBeforeLoad = changeCount;
      session = await loadSession(context, token, now);
      // A change during the load may have made the loaded row stale.
      if (changeCount === changeCountBeforeLoad) cache.set(token, session);
    }
    return {
      userId: session.userId,
      sessionId: session.sessionId,
      isModerator: session.role === 'moderator',
      hasActivePlan:
        session.planExpiresAt !== null && session.planExpiresAt > now,
    };
  };
}
