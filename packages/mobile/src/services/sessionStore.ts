// Keeps the token and its user in the keychain, as one entry.

import type { User } from '@wayover/shared';

import type { SecretStore } from '../ports/secrets';

const SECRET_KEY = 'session';
const SESSION_VERSION = 1;

/**
 * A guest has neither field. After a 401 only `user` remains, as the owner of
 * the data that is still on the device.
 */
export interface SessionState {
  user: User | null;
  token: string | null;
}

export const GUEST_SESSION: SessionState = { user: null, token: null };

export async function loadSession(secrets: SecretStore): Promise<SessionState> {
  const text = await secrets.getSecret(SECRET_KEY);
  if (!text) return GUEST_SESSION;
  const { user, token } = JSON.parse(text) as SessionState;
  return { user, token };
}

export function saveSession(
  secrets: SecretStore,
  { user, token }: SessionState
): Promise<void> {
  if (!user) return secrets.removeSecret(SECRET_KEY);
  return secrets.setSecret(
    SECRET_KEY,
    JSON.stringify({ version: SESSION_VERSION, user, token })
  );
}
