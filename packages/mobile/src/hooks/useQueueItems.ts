// The current user's, or guest's, items in the offline queue, oldest first.

import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import type { QueueItem, QueueKind } from '../services/queue/types';
import { useObservable } from './useObservable';

/** Without `kind`, returns the items of every kind. */
export function useQueueItems<Payload>(
  kind?: QueueKind<Payload>
): QueueItem<Payload>[] {
  const { queue, session } = useServices();
  const items = useObservable(queue.items);
  const ownerId = useObservable(session).user?.id ?? null;

  return useMemo(
    () =>
      items.filter(
        (item): item is QueueItem<Payload> =>
          item.ownerId === ownerId && (!kind || item.kind === kind.name)
      ),
    [items, kind, ownerId]
  );
}
