// Keeps the token in the keychain and its user in device storage, so that the
// data on the device still has an owner if the keychain becomes unreadable.

import type { User } from '@wayover/shared';

import type { AppPorts } from '../ports';

const SECRET_KEY = 'session';
const USER_KEY = 'sessionUser';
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

type SessionPorts = Pick<AppPorts, 'secrets' | 'storage'>;

export async function loadSession({
  secrets,
  storage,
}: SessionPorts): Promise<SessionState> {
  const [userJson, secretJson] = await Promise.all([
    storage.getItem(USER_KEY),
    secrets.getSecret(SECRET_KEY),
  ]);
  if (!userJson) return GUEST_SESSION;
  const { user } = JSON.parse(userJson);
  const { userId, token } = JSON.parse(secretJson ?? '{}');
  // The ids differ if a sign-in was interrupted between its two writes.
  return { user, token: userId === user.id ? token : null };
}

export async function saveSession(
  { secrets, storage }: SessionPorts,
  { user, token }: SessionState
): Promise<void> {
  const version = SESSION_VERSION;
  await (user && token
    ? secrets.setSecret(
        SECRET_KEY,
        JSON.stringify({ version, userId: user.id, token })
      )
    : secrets.removeSecret(SECRET_KEY));
  await (user
    ? storage.setItem(USER_KEY, JSON.stringify({ version, user }))
    : storage.removeItem(USER_KEY));
}
