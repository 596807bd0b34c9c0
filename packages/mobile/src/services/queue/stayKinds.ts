// How the offline queue sends stays.

import type { QueueKind } from './types';

export const stayQueueKinds: QueueKind[] = [];
