// The stored follow. A device has one at most.

import type {
  EstimateSummary,
  Follow,
  FollowDisplay,
  WaitCardSource,
} from '@wayover/shared';

import type { StoreDefinition } from '../storage/persistentStores';

export interface FollowedWait {
  estimate: EstimateSummary | null;
  /** When `estimate` was current, by the app's clock. */
  asOfMs: number;
}

export interface ActiveFollow {
  /** The request body that tells the server of this follow. */
  registration: Follow;
  crossing: WaitCardSource['crossing'];
  wait: FollowedWait;
  /** What the lock screen was last given. */
  display: FollowDisplay;
}

export const followStore: StoreDefinition<ActiveFollow | null> = {
  key: 'follow',
  version: 1,
  scope: 'user',
  initialValue: null,
};

/** What the server has. `unknown` lasts from a request until its response. */
export const registeredFollowStore: StoreDefinition<Follow | null | 'unknown'> =
  {
    key: 'registeredFollow',
    version: 1,
    scope: 'user',
    initialValue: null,
  };
