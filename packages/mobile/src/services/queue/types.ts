// The items of the offline queue, and how a subject defines its own kind.

import type { ApiError, ApiFailure } from '../../helpers/apiError';
import type { AppPorts } from '../../ports';
import type { ApiCache } from '../cache/apiCache';
import type { ApiClient } from '../http/apiClient';
import type { StoreRegistry } from '../storage/persistentStores';

export interface QueueItem<Payload = unknown> {
  id: string;
  kind: string;
  /** JSON. */
  payload: Payload;
  /** Null for a guest's item, which the next sign-in adopts. */
  ownerId: string | null;
  createdAtMs: number;
  /** A refused item is never resent unless the user retries it. */
  status: 'pending' | 'refused';
  /** The refusal, or the 429 that set `retryAtMs`. */
  error: ApiFailure | null;
  retryAtMs: number | null;
}

export interface QueueContext {
  /** In `send` and `onSent`, bound to the token of the item's owner. */
  api: ApiClient;
  cache: ApiCache;
  stores: StoreRegistry;
  ports: AppPorts;
}

/** Items of one kind reach the server in the order in which they were added. */
export interface QueueKind<Payload = unknown, Result = unknown> {
  /** Stored with each item, so it must never change. */
  name: string;
  /** Must be idempotent: it is repeated when a response is lost. */
  send(payload: Payload, context: QueueContext): Promise<Result>;
  /** Runs before the item is removed, so that a list never lacks it. */
  onSent?(
    result: Result,
    payload: Payload,
    context: QueueContext
  ): void | Promise<void>;
  /** Frees files once the item is sent, discarded or cleared by sign-out. */
  releaseResources?(payload: Payload, context: QueueContext): Promise<void>;
  /** A new item replaces every queued item that has the same key. */
  getReplacementKey?(payload: Payload): string;
  /** Without it, a 429 from the endpoint's own limit refuses the item. */
  rateLimit?: {
    /** A deferred item blocks only later items that have the same key. */
    getKey(payload: Payload): string;
    canDefer(payload: Payload, error: ApiError): boolean;
  };
}

export type SubmitOutcome<Result = unknown> =
  | { status: 'sent'; result: Result }
  | { status: 'queued' }
  | { status: 'refused'; error: ApiFailure };
