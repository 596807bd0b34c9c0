// Subscribes a component to a value that lives outside React.

import { useSyncExternalStore } from 'react';

import type { ReadonlyObservable } from '../helpers/observable';

export function useObservable<Value>(
  observable: ReadonlyObservable<Value>
): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
