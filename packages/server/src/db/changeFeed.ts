// Cache invalidation across server processes, over LISTEN and NOTIFY.

import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Knex } from 'knex';
import pg from 'pg';

import { buildClientConfig, type Transaction } from './connection';

const CHANNEL = 'wayover_changes';
const LISTEN_TIMEOUT_MS = 10_000;
const RECONNECT_DELAY_MS = 500;

/** `key` is null when anything under the topic may have changed. */
export type ChangeListener = (key: string | null) => void;

interface Change {
  originId: string;
  topic: string;
  key: string | null;
}

export class ChangeFeed {
  /** While false, other processes' changes are missed: do not trust a cache. */
  isConnected = false;

  private readonly originId = randomUUID();
  private readonly emitter = new EventEmitter();

  constructor(private readonly databaseUrl: string) {}

  subscribe(topic: string, listener: ChangeListener): void {
    this.emitter.on(topic, listener);
  }

  /**
   * Notifies every process when `trx` commits. This process's listeners run
   * before the transaction's promise resolves, so it reads its own writes.
   */
  async publish(
    trx: Transaction,
    topic: string,
    key: string | null = null
  ): Promise<void> {
    await trx.raw('SELECT ?', [this.prepareNotification(trx, topic, key)]);
  }

  /**
   * As `publish`, without its round trip: the caller must select the returned
   * SQL expression in a statement of `trx`.
   */
  prepareNotification(
    trx: Transaction,
    topic: string,
    key: string | null
  ): Knex.Raw {
    const change: Change = { originId: this.originId, topic, key };
    // A rejected COMMIT may still have been applied, so failure also notifies.
    const emitLocally = (): boolean => this.emitter.emit(topic, key);
    trx.executionPromise.then(emitLocally, emitLocally);
    return trx.raw('pg_notify(?, ?)', [CHANNEL, JSON.stringify(change)]);
  }

  /** Resolves once listening, then reconnects as needed until `signal` aborts. */
  async startListening(signal: AbortSignal): Promise<void> {
    const client = new pg.Client(
      buildClientConfig(this.databaseUrl, LISTEN_TIMEOUT_MS)
    );
    // Without a listener, an 'error' event ends the process.
    client.on('error', () => (this.isConnected = false));
    client.on('notification', ({ payload }) => {
      const { originId, topic, key }: Change = JSON.parse(payload!);
      if (originId !== this.originId) this.emitter.emit(topic, key);
    });
    void this.reconnectWhenClosed(client, signal);

    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    this.isConnected = true;
    // Changes made before LISTEN took effect were missed.
    for (const topic of this.emitter.eventNames())
      this.emitter.emit(topic, null);
  }

  private async reconnectWhenClosed(
    client: pg.Client,
    signal: AbortSignal
  ): Promise<void> {
    // `once` rejects on an 'error' event and on abort; both also mean closed.
    await once(client, 'end', { signal }).catch(() => undefined);
    this.isConnected = false;
    await client.end();
    await sleep(RECONNECT_DELAY_MS, undefined, { ref: false });
    // A failed attempt closes its own client, which schedules the next one.
    if (!signal.aborted) this.startListening(signal).catch(() => undefined);
  }
}
