// Sends the signed-in user's pending items one at a time, oldest first, and
// retries transient failures with exponential back-off.

import { MINUTE_MS, SECOND_MS } from '@wayover/shared';

import { ApiError, type ApiFailure } from '../../helpers/apiError';
import { logError } from '../../helpers/logError';
import type { ReadonlyObservable } from '../../helpers/observable';
import { translate } from '../../i18n';
import type { AppClock } from '../clock';
import type { SessionState } from '../sessionStore';
import type { QueueStorage } from './queueStorage';
import type {
  QueueContext,
  QueueItem,
  QueueKind,
  SubmitOutcome,
} from './types';

const INITIAL_BACKOFF_MS = 2 * SECOND_MS;
export const MAX_BACKOFF_MS = 2 * MINUTE_MS;

export interface QueueDependencies {
  kinds: QueueKind[];
  context: QueueContext;
  clock: AppClock;
  session: ReadonlyObservable<SessionState>;
}

interface QueueWorker {
  /** By item id, the forms that await the outcome of a first attempt. */
  outcomeListeners: Map<string, (outcome: SubmitOutcome) => void>;
  /** Resolves after a pass that started no earlier than the call. Never rejects. */
  flush(): Promise<void>;
  /** Returns the function that stops the worker. */
  start(): () => void;
}

/** `failed` blocks the item's kind for the pass; `deferred` blocks its limit key. */
type AttemptResult = 'settled' | 'failed' | 'deferred';

function convertToFailure(error: unknown): ApiFailure {
  if (error instanceof ApiError) return error.toJSON();
  logError(error);
  return {
    status: null,
    code: 'unsendable',
    message: translate('account.failures.unsendable'),
  };
}

export function createQueueWorker(
  storage: QueueStorage,
  { kinds, context, clock, session }: QueueDependencies
): QueueWorker {
  const outcomeListeners: QueueWorker['outcomeListeners'] = new Map();
  let lastPass = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failedPassCount = 0;
  let isPassQueued = false;
  let isRunning = false;

  const getRemainingDelayMs = (item: QueueItem): number =>
    (item.retryAtMs ?? 0) - clock.now().getTime();

  async function handleSendError(
    item: QueueItem,
    kind: QueueKind,
    error: unknown
  ): Promise<AttemptResult> {
    const isApiError = error instanceof ApiError;
    if (isApiError && (error.isTransient || error.status === 401))
      return 'failed';

    const failure = convertToFailure(error);
    const notifyForm = outcomeListeners.get(item.id);
    if (notifyForm) {
      // The form is still open and keeps the input, so the queue does not.
      outcomeListeners.delete(item.id);
      await storage
        .removeItem(item.id)
        .finally(() => notifyForm({ status: 'refused', error: failure }));
      return 'settled';
    }
    if (
      isApiError &&
      error.status === 429 &&
      kind.rateLimit?.canDefer(item.payload, error)
    ) {
      const retryAtMs =
        clock.now().getTime() +
        Math.max(error.retryAfterMs, INITIAL_BACKOFF_MS);
      await storage.updateItem(item.id, { error: failure, retryAtMs });
      return 'deferred';
    }
    await storage.updateItem(item.id, {
      status: 'refused',
      error: failure,
      retryAtMs: null,
    });
    return 'settled';
  }

  async function sendItem(
    item: QueueItem,
    kind: QueueKind,
    token: string
  ): Promise<AttemptResult> {
    const ownerContext = { ...context, api: context.api.withToken(token) };
    let result: unknown;
    try {
      result = await kind.send(item.payload, ownerContext);
    } catch (error) {
      return handleSendError(item, kind, error);
    }

    if (session.getValue().user?.id === item.ownerId)
      await kind.onSent?.(result, item.payload, ownerContext);
    await storage.removeItem(item.id);
    outcomeListeners.get(item.id)?.({ status: 'sent', result });
    await kind.releaseResources?.(item.payload, context).catch(logError);
    return 'settled';
  }

  /** Resolves with false if any attempt failed transiently. */
  async function sendPendingItems(): Promise<boolean> {
    const blockedKinds = new Set<QueueKind>();
    const blockedLimitKeys = new Set<string>();

    for (const { id } of storage.getValue()) {
      // Both can change while an earlier item is in flight.
      const { user, token } = session.getValue();
      const item = storage.getValue().find(candidate => candidate.id === id);
      if (!isRunning || !user || !token) break;
      if (item?.status !== 'pending' || item.ownerId !== user.id) continue;

      const kind = kinds.find(({ name }) => name === item.kind);
      if (!kind || blockedKinds.has(kind)) continue;
      const limitKey = `${kind.name}:${kind.rateLimit?.getKey(item.payload)}`;
      if (blockedLimitKeys.has(limitKey)) continue;

      const result =
        getRemainingDelayMs(item) > 0
          ? 'deferred'
          : await sendItem(item, kind, token);
      if (result === 'failed') blockedKinds.add(kind);
      if (result === 'deferred') blockedLimitKeys.add(limitKey);
    }
    return blockedKinds.size === 0;
  }

  function scheduleRetry(): void {
    const delaysMs = storage
      .getValue()
      .map(getRemainingDelayMs)
      .filter(delayMs => delayMs > 0);
    if (failedPassCount > 0)
      delaysMs.push(INITIAL_BACKOFF_MS * 2 ** (failedPassCount - 1));
    if (isRunning && delaysMs.length > 0)
      retryTimer = setTimeout(flush, Math.min(...delaysMs, MAX_BACKOFF_MS));
  }

  async function runPass(): Promise<void> {
    isPassQueued = false;
    if (retryTimer) clearTimeout(retryTimer);
    const hasSucceeded = await sendPendingItems().catch(logError);
    failedPassCount = hasSucceeded ? 0 : failedPassCount + 1;
    scheduleRetry();
  }

  function flush(): Promise<void> {
    if (!isPassQueued) {
      isPassQueued = true;
      lastPass = lastPass.then(runPass);
    }
    return lastPass;
  }

  function start(): () => void {
    isRunning = true;
    flush();
    return () => {
      isRunning = false;
      if (retryTimer) clearTimeout(retryTimer);
    };
  }

  return { outcomeListeners, flush, start };
}
