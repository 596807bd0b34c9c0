// A value outside React that components subscribe to with `useObservable`.

export interface ReadonlyObservable<Value> {
  getValue(): Value;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export interface Observable<Value> extends ReadonlyObservable<Value> {
  setValue(value: Value): void;
}

export function createObservable<Value>(
  initialValue: Value
): Observable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
