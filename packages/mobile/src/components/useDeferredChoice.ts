// Lets a control show a new selection before the screen renders its result.

import { startTransition, useOptimistic } from 'react';

function waitForNextFrame(): Promise<void> {
  return new Promise(resolve =>
    requestAnimationFrame(() => setTimeout(resolve, 0))
  );
}

/**
 * Returns the value to show as selected, and the function that selects one.
 * `onChange` runs a frame later, since a transition alone cannot defer
 * navigation or a store. If it sets `value` asynchronously, it must return that
 * promise.
 */
export function useDeferredChoice<Value>(
  value: Value,
  onChange: (value: Value) => void,
  isDeferred = true
): [Value, (value: Value) => void] {
  const [selectedValue, setSelectedValue] = useOptimistic(value);

  function selectValue(nextValue: Value): void {
    startTransition(async () => {
      setSelectedValue(nextValue);
      await waitForNextFrame();
      startTransition(() => onChange(nextValue));
    });
  }

  return [selectedValue, isDeferred ? selectValue : onChange];
}
