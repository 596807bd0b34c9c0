// The interfaces that an entry point hands to the server.

import type { Clock } from './clock';
import type { FeedClient } from './feedClient';
import type { Mail } from './mail';
import type { PhotoStore } from './photoStore';
import type { PushDelivery } from './pushDelivery';
import type { ReceiptVerifier } from './receiptVerifier';

export interface ServerPorts {
  clock: Clock;
  feedClient: FeedClient;
  photoStore: PhotoStore;
  /** Absent only in operator commands, which send no email. */
  mail?: Mail;
  /** When absent, no push is marked sent. */
  pushDelivery?: PushDelivery;
  /** When absent, every receipt is refused. */
  receiptVerifier?: ReceiptVerifier;
}
