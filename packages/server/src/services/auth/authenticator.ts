// Resolves a bearer token to its principal, and renews the session with use.
// Verified sessions are cached until the user's access changes.

import { DAY_MS } from '@wayover/shared';

import type { ServerContext } from '../../context';
import { extendSession, findSession, type SessionRow } from '../../db/sessions';
import { KeyedCache } from '../support/keyedCache';
import { createSignInRequiredError } from '../support/requestError';
import { ACCESS_TOPIC, type Principal } from './principal';
import { SESSION_LIFETIME_MS } from './sessions';
import { verifyToken } from './tokens';
import { getUser } from './users';

const MAX_CACHED_SESSIONS = 10_000;
const RENEWAL_INTERVAL_MS = DAY_MS;

export type Authenticator = (
  token: string,
  options: { allowCached: boolean }
) => Promise<Principal>;

async function loadSession(
  context: ServerContext,
  token: string,
  now: Date
): Promise<SessionRow> {
  const { db, settings } = context;
  const claims = await verifyToken(settings.TOKEN_SECRET, token);
  const session = claims && (await findSession(db, claims.sid));
  // Throws `account_deleted` if the session was removed with its user.
  if (claims && !session) await getUser(context, claims.sub);
  if (!claims || !session || session.expiresAt <= now)
    throw createSignInRequiredError();

  const renewedExpiry = new Date(now.getTime() + SESSION_LIFETIME_MS);
  if (
    renewedExpiry.getTime() - session.expiresAt.getTime() >=
    RENEWAL_INTERVAL_MS
  ) {
    await extendSession(db, session.sessionId, renewedExpiry);
  }
  // A role applies only while both the claim and the stored user have it.
  return {
    ...session,
    role: claims.role === session.role ? session.role : 'user',
  };
}

export function createAuthenticator(context: ServerContext): Authenticator {
  const cache = new KeyedCache<SessionRow>(
    context,
    ACCESS_TOPIC,
    MAX_CACHED_SESSIONS
  );

  function getCachedSession(token: string): Promise<SessionRow> {
    return cache.getValue(token, async now => {
      const session = await loadSession(context, token, now);
      return { value: session, changeKeys: [session.userId] };
    });
  }

  return async (token, { allowCached }) => {
    const now = context.clock.now();
    const session = allowCached
      ? await getCachedSession(token)
      : await loadSession(context, token, now);
    return {
      userId: session.userId,
      sessionId: session.sessionId,
      isModerator: session.role === 'moderator',
      hasActivePlan:
        session.planExpiresAt !== null && session.planExpiresAt > now,
    };
  };
}
