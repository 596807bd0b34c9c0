// Push transport. Production loads an implementation from PUSH_MODULE.

import type {
  FollowContent,
  FollowMessage,
  PushMessage,
} from '@wayover/shared';

/** The fields of an APNs `liveactivity` push. */
export interface LiveActivityUpdate {
  event: 'update' | 'end';
  contentState: FollowContent;
  staleAt: Date;
}

export interface OutgoingPush extends Omit<PushMessage, 'data'> {
  /** A follow's push is silent: the transport must not display its title or body. */
  data: PushMessage['data'] | FollowMessage['data'];
  /** Set when `deviceToken` is the token of a Live Activity. */
  liveActivity?: LiveActivityUpdate;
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
