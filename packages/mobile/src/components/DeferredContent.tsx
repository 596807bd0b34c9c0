// Renders the lower part of a screen after its first frame, so that the screen
// opens sooner.

import { useDeferredValue, type ReactNode } from 'react';

export function DeferredContent({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
