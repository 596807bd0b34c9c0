// The one queue of writes. An item is stored before its first attempt, and
// leaves only when the server accepts it or the user sees it go.

import { SECOND_MS } from '@wayover/shared';

import { logError } from '../../helpers/logError';
import type { ReadonlyObservable } from '../../helpers/observable';
import { translate } from '../../i18n';
import { openQueueStorage } from './queueStorage';
import { createQueueWorker, type QueueDependencies } from './queueWorker';
import type { QueueItem, QueueKind, SubmitOutcome } from './types';

/** After this, `submit` resolves as queued and the attempt continues. */
export const SUBMIT_TIMEOUT_MS = 8 * SECOND_MS;

export interface OfflineQueue {
  /** The items of every owner, oldest first. */
  items: ReadonlyObservable<QueueItem[]>;
  /** Resolves once the item is stored, and rejects if it cannot be. */
  enqueue<Payload>(kind: QueueKind<Payload>, payload: Payload): Promise<void>;
  /**
   * For a form: enqueues and awaits the first attempt. A refused item is not
   * kept, because the form stays filled. Abort `formSignal` if the form closes,
   * so that a later refusal is kept. Never rejects.
   */
  submit<Payload, Result>(
    kind: QueueKind<Payload, Result>,
    payload: Payload,
    formSignal?: AbortSignal
  ): Promise<SubmitOutcome<Result>>;
  /** Makes a refused item pending again. */
  retry(id: string): Promise<void>;
  discard(id: string): Promise<void>;
  adoptGuestItems(userId: string): Promise<void>;
  /** Attempts the pending items now, whatever the back-off. Never rejects. */
  flush(): Promise<void>;
  /** Starts sending. Returns the function that stops it. */
  start(): () => void;
}

export function createOfflineQueue(
  dependencies: QueueDependencies
): OfflineQueue {
  const { kinds, context, clock, session } = dependencies;
  const storage = openQueueStorage(context.stores);
  const { outcomeListeners, flush, start } = createQueueWorker(
    storage,
    dependencies
  );

  async function storeItem(
    id: string,
    kind: QueueKind,
    payload: unknown
  ): Promise<void> {
    if (!kinds.includes(kind))
      throw new Error(`Queue kind "${kind.name}" is not registered.`);
    const ownerId = session.getValue().user?.id ?? null;
    const replacementKey = kind.getReplacementKey?.(payload);
    const isReplaced = (item: QueueItem): boolean =>
      replacementKey !== undefined &&
      item.kind === kind.name &&
      item.ownerId === ownerId &&
      kind.getReplacementKey?.(item.payload) === replacementKey;

    const newItem: QueueItem = {
      id,
      kind: kind.name,
      payload,
      ownerId,
      createdAtMs: clock.now().getTime(),
      status: 'pending',
      error: null,
      retryAtMs: null,
    };

    await storage.update(items => [
      ...items.filter(item => !isReplaced(item)),
      newItem,
    ]);
  }

  function submit<Payload, Result>(
    kind: QueueKind<Payload, Result>,
    payload: Payload,
    formSignal?: AbortSignal
  ): Promise<SubmitOutcome<Result>> {
    const id = context.ports.ids.createUuid();

    return new Promise(resolve => {
      const timer = setTimeout(settleAsQueued, SUBMIT_TIMEOUT_MS);

      function settle(outcome: SubmitOutcome): void {
        clearTimeout(timer);
        outcomeListeners.delete(id);
        resolve(outcome as SubmitOutcome<Result>);
      }
      function settleAsQueued(): void {
        outcomeListeners.get(id)?.({ status: 'queued' });
      }
      function settleAsUnstored(): void {
        const message = translate('account.failures.storage');
        settle({
          status: 'refused',
          error: { status: null, code: 'storage_failed', message },
        });
      }

      outcomeListeners.set(id, settle);
      formSignal?.addEventListener('abort', settleAsQueued);
      storeItem(id, kind, payload)
        .then(flush)
        .then(settleAsQueued, settleAsUnstored);
    });
  }

  return {
    items: storage,
    submit,
    flush,
    start,

    async enqueue(kind, payload) {
      await storeItem(context.ports.ids.createUuid(), kind, payload);
      flush();
    },

    async retry(id) {
      await storage.updateItem(id, {
        status: 'pending',
        error: null,
        retryAtMs: null,
      });
      await flush();
    },

    async discard(id) {
      const item = storage.getValue().find(candidate => candidate.id === id);
      if (!item) return;
      await storage.removeItem(id);
      const kind = kinds.find(({ name }) => name === item.kind);
      await kind?.releaseResources?.(item.payload, context).catch(logError);
      // A deferred item may have been blocking others.
      if (item.retryAtMs !== null) flush();
    },

    adoptGuestItems: userId =>
      storage.update(items =>
        items.map(item => ({ ...item, ownerId: item.ownerId ?? userId }))
      ),
  };
}
