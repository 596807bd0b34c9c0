// Reads and updates a versioned value in device storage.

import { useServices } from '../context/ServicesContext';
import type {
  PersistentStore,
  StoreDefinition,
} from '../services/storage/persistentStores';
import { useObservable } from './useObservable';

export function useStore<Value>(
  definition: StoreDefinition<Value>
): [Value, PersistentStore<Value>['update']] {
  const store = useServices().stores.getStore(definition);
  return [useObservable(store), store.update];
}
