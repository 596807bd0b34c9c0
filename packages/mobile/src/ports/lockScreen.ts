// The follow card: a Live Activity on iOS and an ongoing notification on Android.

import type { FollowDisplay } from '@wayover/shared';

export type LockScreenPermission = 'granted' | 'denied' | 'unsupported';

export interface FollowCardState {
  /** False once the user or the system has removed the card. */
  isVisible: boolean;
  /** The Live Activity's push token. It arrives after the start and can change. */
  activityToken: string | null;
}

/** The instants of a `display` are by the device's clock. */
export interface LockScreen {
  /** Set if the platform needs a follow to end before `MAX_FOLLOW_DURATION_MS`. */
  maxDurationMs?: number;
  /** Shows the system prompt if there is one to show. */
  requestPermission(): Promise<LockScreenPermission>;
  /** Replaces any other card. The app must be in the foreground. */
  showCard(display: FollowDisplay): Promise<void>;
  updateCard(display: FollowDisplay): Promise<void>;
  /** Does nothing without a card. */
  removeCard(): Promise<void>;
  getCardState(): Promise<FollowCardState>;
  /** Calls `listener` when the card's state may have changed. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
