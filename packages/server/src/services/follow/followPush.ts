// Builds the push that brings one follow's card up to date, or ends it.

import { randomUUID } from 'node:crypto';

import {
  buildFollowDisplay,
  HOUR_MS,
  type Crossing,
  type EstimateSummary,
} from '@wayover/shared';

import type { FollowRow } from '../../db/follows';
import type { OutgoingPush } from '../../ports/pushDelivery';
import { translate } from '../support/translate';

/** Covers the hours for which iOS keeps showing an activity that nothing ended. */
export const END_PUSH_LIFETIME_MS = 5 * HOUR_MS;

export interface FollowState {
  follow: FollowRow;
  estimate: EstimateSummary | null;
  endsAtMs: number;
  hasEnded: boolean;
}

/** Equal for two states exactly when their cards are equal. */
export function getStateKey({
  estimate,
  endsAtMs,
  hasEnded,
}: FollowState): string {
  return hasEnded
    ? 'ended'
    : [endsAtMs, estimate?.minutes, estimate?.newestInputAt].join('/');
}

export function buildFollowPush(
  state: FollowState,
  crossing: Crossing,
  pushToken: string,
  now: Date
): OutgoingPush {
  const { follow, estimate, endsAtMs, hasEnded } = state;
  const { content, staleAtMs } = buildFollowDisplay(
    translate,
    { crossing, series: follow, estimate, timeZone: follow.timeZone },
    endsAtMs,
    now
  );
  const card = hasEnded ? content.staleCard : content.currentCard;

  const push: OutgoingPush = {
    id: randomUUID(),
    userId: follow.userId,
    deviceToken: pushToken,
    title: card.crossingName,
    body: card.spokenText,
    data: hasEnded
      ? { kind: 'follow-end', followId: follow.id }
      : { kind: 'follow-update', followId: follow.id, estimate },
    createdAt: now.toISOString(),
    expiresAt: new Date(hasEnded ? endsAtMs + END_PUSH_LIFETIME_MS : staleAtMs),
  };
  if (!follow.activityToken) return push;
  return {
    ...push,
    liveActivity: {
      event: hasEnded ? 'end' : 'update',
      contentState: { ...content, currentCard: card },
      staleAt: new Date(staleAtMs),
    },
  };
}
