// Push transport. Production loads an implementation from PUSH_MODULE.

import type { PushMessage } from '@wayover/shared';

export interface OutgoingPush extends PushMessage {
  userId: string;
  deviceToken: string;
  /** The transport should discard the push if it is undelivered by then. */
  expiresAt: Date;
}

export type PushResult = 'sent' | 'retry' | 'invalid-token';

export interface PushDelivery {
  /** Resolves with one result per element of `pushes`, in order. */
  sendPushes(pushes: OutgoingPush[]): Promise<PushResult[]>;
}
