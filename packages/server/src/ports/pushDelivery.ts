// Push transport. Production loads an implementation from PUSH_MODULE.

export interface OutgoingPush {
  /** Stable across retries, so that a device can drop a repeat. */
  id: string;
  userId: string;
  deviceToken: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export type PushResult = 'sent' | 'retry' | 'invalid-token';

export interface PushDelivery {
  /** Resolves with one result per element of `pushes`, in order. */
  sendPushes(pushes: OutgoingPush[]): Promise<PushResult[]>;
}
