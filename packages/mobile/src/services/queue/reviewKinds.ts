// How the offline queue sends reviews.

import type { QueueKind } from './types';

export const reviewQueueKinds: QueueKind[] = [];
