// The user's reports and readings, from the offline queue and from the server.

import type {
  NewReading,
  NewReport,
  OwnReading,
  OwnReport,
} from '@wayover/shared';
import { useMemo } from 'react';

import type { QueueItem } from '../../services/queue/types';
import { readingQueueKind, reportQueueKind } from '../../services/reports';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useQueueItems } from '../useQueueItems';

export type SentInput = OwnReport | OwnReading;

export interface UnsentItem extends QueueItem {
  /** Null for an item of another kind, such as a review or a stay. */
  input: NewReport | NewReading | null;
}

/** Every queued report and reading, and the refused items of other kinds. */
export function useUnsentItems(): UnsentItem[] {
  const items = useQueueItems<NewReport | NewReading>();
  return useMemo(
    () =>
      items
        .map(item => {
          const isInput = [
            reportQueueKind.name,
            readingQueueKind.name,
          ].includes(item.kind);
          return { ...item, input: isInput ? item.payload : null };
        })
        .filter(item => item.input || item.status === 'refused'),
    [items]
  );
}

/** Latest first. */
export function useSentInputs(): ApiQuery<SentInput[]> {
  const { data, ...query } = useApiQuery('listOwnInputs', {}, { staleTime: 0 });
  const inputs = useMemo(
    () =>
      data &&
      [...data.reports, ...data.readings].sort(
        (first, second) =>
          Date.parse(second.effectiveAt) - Date.parse(first.effectiveAt)
      ),
    [data]
  );
  return { ...query, data: inputs };
}
