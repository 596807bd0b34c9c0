// The stored items of the offline queue.

import type {
  PersistentStore,
  StoreDefinition,
  StoreRegistry,
} from '../storage/persistentStores';
import type { QueueItem } from './types';

// Device scope, because each item has its own owner: the items of an expired
// session outlast another person's sign-in.
const queueStore: StoreDefinition<QueueItem[]> = {
  key: 'offlineQueue',
  version: 1,
  scope: 'device',
  initialValue: [],
};

export interface QueueStorage extends PersistentStore<QueueItem[]> {
  updateItem(id: string, changes: Partial<QueueItem>): Promise<void>;
  removeItem(id: string): Promise<void>;
}

export function openQueueStorage(stores: StoreRegistry): QueueStorage {
  const store = stores.getStore(queueStore);
  return {
    ...store,
    updateItem: (id, changes) =>
      store.update(items =>
        items.map(item => (item.id === id ? { ...item, ...changes } : item))
      ),
    removeItem: id =>
      store.update(items => items.filter(item => item.id !== id)),
  };
}
