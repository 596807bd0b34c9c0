// Signs in and out, and keeps the device's preferences and the user's profile
// in sync.

import type { Profile, Session, User } from '@wayover/shared';

import { logError } from '../helpers/logError';
import type { Observable } from '../helpers/observable';
import type { AppClock } from './clock';
import {
  pickSyncedPreferences,
  preferencesStore,
  type Preferences,
} from './preferences';
import type { OfflineQueue } from './queue/offlineQueue';
import type { QueueContext, QueueKind } from './queue/types';
import { GUEST_SESSION, saveSession, type SessionState } from './sessionStore';
import { addPendingRevocation, revokePendingTokens } from './tokenRevocation';

export const profileQueueKind: QueueKind<Partial<Profile>> = {
  name: 'profile',
  send: (body, { api }) => api.call('updateProfile', { body }),
  getReplacementKey: changes => Object.keys(changes).sort().join(),
};

export interface AccountService {
  requestSignInCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Stores `session`, adopts a guest's data and sends what is queued. */
  startSession(session: Session): Promise<void>;
  /** Reads the user and a token with the current role. Never rejects. */
  refreshSession(): Promise<void>;
  /** Drops the token after a 401, and keeps the user's data and queue. */
  expireSession(): void;
  /** Clears the user's data, and revokes the token once the server is reachable. */
  signOut(): Promise<void>;
  /** Removes the session and its queued items, stores and cached responses. */
  clearUserData(): Promise<void>;
  updateDisplayName(displayName: string): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

interface AccountDependencies extends QueueContext {
  clock: AppClock;
  queue: OfflineQueue;
  session: Observable<SessionState>;
}

export function createAccountService({
  api,
  cache,
  clock,
  ports,
  queue,
  session,
  stores,
}: AccountDependencies): AccountService {
  const preferences = stores.getStore(preferencesStore);

  async function storeSession(state: SessionState): Promise<void> {
    session.setValue(state);
    await saveSession(ports, state);
  }

  function hasPendingProfileChange(): boolean {
    const userId = session.getValue().user?.id;
    return queue.items
      .getValue()
      .some(
        item =>
          item.kind === profileQueueKind.name &&
          item.ownerId === userId &&
          item.status === 'pending'
      );
  }

  async function applyProfile(user: User): Promise<void> {
    await preferences.update(current => ({
      ...current,
      ...pickSyncedPreferences(user),
    }));
    const timeZone = clock.getTimeZone();
    if (user.timeZone !== timeZone)
      await queue.enqueue(profileQueueKind, { timeZone });
  }

  /** Leaves the session and the queue. */
  async function clearLocalCopies(): Promise<void> {
    cache.clearUserResponses();
    await stores.clearUserStores();
    await ports.fileExport.deleteFiles().catch(logError);
  }

  async function startSession({ token, user }: Session): Promise<void> {
    const previousUser = session.getValue().user;
    if (previousUser && previousUser.id !== user.id) {
      await clearLocalCopies();
      await ports.notifications.clearNotifications().catch(logError);
    }
    await saveSession(ports, { token, user });
    await queue.adoptGuestItems(user.id);
    session.setValue({ token, user });
    if (!hasPendingProfileChange()) await applyProfile(user);
    cache.queryClient.invalidateQueries();
    queue.flush();
  }

  async function refreshSession(): Promise<void> {
    const sessionBefore = session.getValue();
    if (!sessionBefore.token) return;
    const preferencesBefore = preferences.getValue();
    const hadPendingChange = hasPendingProfileChange();

    const refreshed = await api.call('getAccount', {}).catch(() => null);
    if (!refreshed || session.getValue() !== sessionBefore) return;
    await storeSession(refreshed);
    // A change made on this device is newer than the profile just read.
    if (!hadPendingChange && preferences.getValue() === preferencesBefore)
      await applyProfile(refreshed.user);
  }

  async function clearUserData(): Promise<void> {
    const { user } = session.getValue();
    // The token goes first, so that nothing more is sent or fetched. The user
    // goes last, so that an interrupted clear leaves no data to a guest.
    await storeSession({ user, token: null });
    for (const item of queue.items.getValue()) {
      if (item.ownerId === user?.id) await queue.discard(item.id);
    }
    await clearLocalCopies();
    await storeSession(GUEST_SESSION);
    cache.queryClient.invalidateQueries();
  }

  return {
    startSession,
    clearUserData,
    refreshSession: () => refreshSession().catch(logError),
    requestSignInCode: email =>
      api.call('requestSignInCode', { body: { email } }),

    async signIn(email, code) {
      const profile = pickSyncedPreferences(preferences.getValue());
      const { entitlement, ...newSession } = await api.call('signIn', {
        body: { email, code, profile },
      });
      await startSession(newSession);
      await cache.setResponse('getEntitlement', {}, () => ({ entitlement }));
    },

    expireSession() {
      storeSession({ user: session.getValue().user, token: null }).catch(
        logError
      );
    },

    async signOut() {
      const { token } = session.getValue();
      if (token) await addPendingRevocation(ports.secrets, token);
      await clearUserData();
      revokePendingTokens(api, ports.secrets);
    },

    async updateDisplayName(displayName) {
      const { user } = await api.call('updateProfile', {
        body: { displayName },
      });
      const current = session.getValue();
      if (current.user?.id === user.id)
        await storeSession({ ...current, user });
    },

    async updatePreferences(changes) {
      await preferences.update(current => ({ ...current, ...changes }));
      const profileChanges = pickSyncedPreferences(changes);
      if (session.getValue().user && Object.keys(profileChanges).length > 0)
        await queue.enqueue(profileQueueKind, profileChanges);
    },
  };
}
