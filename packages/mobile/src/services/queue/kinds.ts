// Every kind of item that the offline queue can send.

import { profileQueueKind } from '../account';
import { favouriteQueueKind } from '../favourites';
import { readingQueueKind, reportQueueKind } from '../reports';
import { reviewQueueKind } from '../reviews';
import { stayQueueKind } from '../stays';
import type { QueueKind } from './types';

export const queueKinds: QueueKind[] = [
  reportQueueKind,
  readingQueueKind,
  profileQueueKind,
  favouriteQueueKind,
  stayQueueKind,
  reviewQueueKind,
];
