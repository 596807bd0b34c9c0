// Every kind of item that the offline queue can send.

import { profileQueueKind } from '../account';
import { favouriteQueueKind } from '../favourites';
import { reviewQueueKinds } from './reviewKinds';
import { stayQueueKinds } from './stayKinds';
import type { QueueKind } from './types';

export const queueKinds: QueueKind[] = [
  profileQueueKind,
  favouriteQueueKind,
  ...stayQueueKinds,
  ...reviewQueueKinds,
];
