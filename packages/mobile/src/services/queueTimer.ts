// The stored queue timer. It holds instants, not elapsed time, so it survives
// the app being killed and a change of time zone.

import type { QueueTimer } from '../helpers/reporting/queueTimer';
import type {
  StoreDefinition,
  StoreRegistry,
} from './storage/persistentStores';

export const queueTimerStore: StoreDefinition<QueueTimer | null> = {
  key: 'queueTimer',
  version: 1,
  scope: 'user',
  initialValue: null,
};

/** Does nothing unless the stored timer produced the report `reportId`. */
export function clearReportedTimer(
  stores: StoreRegistry,
  reportId: string
): Promise<void> {
  return stores
    .getStore(queueTimerStore)
    .update(timer => (timer?.reportId === reportId ? null : timer));
}
