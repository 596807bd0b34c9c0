// Builds the app's services from its ports. None of them depends on React, so
// a headless task can load them too.

import { ACCOUNT_DELETED_CODE } from '@wayover/shared';

import type { ApiError } from '../helpers/apiError';
import { logError } from '../helpers/logError';
import {
  createObservable,
  type Observable,
  type ReadonlyObservable,
} from '../helpers/observable';
import type { AppPorts } from '../ports';
import { createAccountService, type AccountService } from './account';
import { createApiCache } from './cache/apiCache';
import { persistQueryCache } from './cache/cachePersistence';
import { createAppClock, type AppClock } from './clock';
import { createApiClient } from './http/apiClient';
import { queueKinds } from './queue/kinds';
import { createOfflineQueue, type OfflineQueue } from './queue/offlineQueue';
import type { QueueContext } from './queue/types';
import { loadSession, type SessionState } from './sessionStore';
import { loadStores } from './storage/persistentStores';

export interface AppServices extends QueueContext {
  account: AccountService;
  clock: AppClock;
  queue: OfflineQueue;
  session: ReadonlyObservable<SessionState>;
  /** The latest evidence, from the system or from a request. */
  isOnline: Observable<boolean>;
  /** The latest 401, or 403 `plan_required`, that the current session got. */
  accessError: ReadonlyObservable<ApiError | null>;
}

export async function loadAppServices(
  ports: AppPorts,
  apiUrl: string
): Promise<AppServices> {
  const [stores, storedSession] = await Promise.all([
    loadStores(ports.storage),
    loadSession(ports),
  ]);
  const session = createObservable(storedSession);
  const isOnline = createObservable(true);
  const accessError = createObservable<ApiError | null>(null);
  const clock = createAppClock(ports.clock, stores);

  function handleErrorResponse(error: ApiError, token: string | null): void {
    if (token !== session.getValue().token) return;
    if (error.code === ACCOUNT_DELETED_CODE)
      account.clearUserData().catch(logError);
    else if (error.status === 401) account.expireSession();
    if (error.status === 401 || error.code === 'plan_required')
      accessError.setValue(error);
  }

  const api = createApiClient({
    apiUrl,
    clock,
    getToken: () => session.getValue().token,
    onReachabilityChange: isOnline.setValue,
    onErrorResponse: handleErrorResponse,
  });
  const cache = createApiCache(api, clock);
  const context = { api, cache, ports, stores };
  const queue = createOfflineQueue({
    kinds: queueKinds,
    context,
    clock,
    session,
  });
  const account = createAccountService({ ...context, clock, queue, session });

  await persistQueryCache(cache.queryClient, ports.storage);
  return { ...context, account, accessError, clock, isOnline, queue, session };
}

const servicesByPorts = new WeakMap<AppPorts, Promise<AppServices>>();

/**
 * Loads the services once. On Android a widget's task and a recreated activity
 * share the runtime, and a second instance would overwrite the first's storage.
 */
export function getAppServices(
  ports: AppPorts,
  apiUrl: string
): Promise<AppServices> {
  let services = servicesByPorts.get(ports);
  if (!services) {
    services = loadAppServices(ports, apiUrl);
    services.catch(() => servicesByPorts.delete(ports));
    servicesByPorts.set(ports, services);
  }
  return services;
}
