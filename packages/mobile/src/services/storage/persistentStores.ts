// Versioned values in device storage. All are read once at start-up, so reads
// are synchronous. A change is published only after it has been written.

import { logError } from '../../helpers/logError';
import {
  createObservable,
  type ReadonlyObservable,
} from '../../helpers/observable';
import { createSerialRunner } from '../../helpers/serialRunner';
import type { KeyValueStorage } from '../../ports/storage';
import { readEntries } from './readEntries';

const KEY_PREFIX = 'store:';

export interface StoreDefinition<Value> {
  key: string;
  version: number;
  /** A `user` store is reset at sign-out. A guest's value survives sign-in. */
  scope: 'device' | 'user';
  initialValue: Value;
  /** Required once `version` exceeds 1. */
  migrate?(storedValue: unknown, storedVersion: number): Value;
}

export interface PersistentStore<Value> extends ReadonlyObservable<Value> {
  /** Updates run in call order. Rejects and changes nothing if the write fails. */
  update(getNextValue: (value: Value) => Value): Promise<void>;
}

export interface StoreRegistry {
  getStore<Value>(definition: StoreDefinition<Value>): PersistentStore<Value>;
  clearUserStores(): Promise<void>;
}

interface StoredRecord {
  version: number;
  scope: 'device' | 'user';
  value: unknown;
}

function readValue<Value>(
  definition: StoreDefinition<Value>,
  record: StoredRecord | undefined
): Value {
  if (!record) return definition.initialValue;
  if (record.version < definition.version && definition.migrate)
    return definition.migrate(record.value, record.version);
  return record.value as Value;
}

export async function loadStores(
  storage: KeyValueStorage
): Promise<StoreRegistry> {
  const unopenedRecords = await readEntries<StoredRecord>(storage, KEY_PREFIX);
  const openStores = new Map<
    string,
    { definition: StoreDefinition<unknown>; store: PersistentStore<unknown> }
  >();

  function openStore<Value>(
    definition: StoreDefinition<Value>
  ): PersistentStore<Value> {
    const { key, version, scope } = definition;
    const storageKey = KEY_PREFIX + key;
    const { getValue, setValue, subscribe } = createObservable(
      readValue(definition, unopenedRecords.get(storageKey))
    );
    unopenedRecords.delete(storageKey);
    const runSerially = createSerialRunner();

    function update(getNextValue: (value: Value) => Value): Promise<void> {
      const write = runSerially(async () => {
        const value = getNextValue(getValue());
        if (value === getValue()) return;
        await storage.setItem(
          storageKey,
          JSON.stringify({ version, scope, value })
        );
        setValue(value);
      });
      write.catch(logError);
      return write;
    }

    return { getValue, subscribe, update };
  }

  return {
    getStore<Value>(definition: StoreDefinition<Value>) {
      const entry = openStores.get(definition.key) ?? {
        definition,
        store: openStore(definition),
      };
      openStores.set(definition.key, entry);
      return entry.store as PersistentStore<Value>;
    },

    async clearUserStores() {
      for (const [storageKey, { scope }] of unopenedRecords) {
        if (scope !== 'user') continue;
        unopenedRecords.delete(storageKey);
        await storage.removeItem(storageKey);
      }
      for (const { definition, store } of openStores.values()) {
        if (definition.scope === 'user')
          await store.update(() => definition.initialValue);
      }
    },
  };
}
