// How the offline queue sends stays.

import { stayQueueKind } from '../stays';
import type { QueueKind } from './types';

export const stayQueueKinds: QueueKind[] = [stayQueueKind];
