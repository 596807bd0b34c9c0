// How long a follow lasts, and what its card shows now and once it is stale.

import type { FollowContent } from '../../contracts';
import { HOUR_MS } from '../duration';
import { isEstimateLive } from '../waits';
import {
  buildStatusCard,
  buildWaitCard,
  getEstimateExpiryMs,
  type TranslateCard,
  type WaitCardSource,
} from './waitCard';

/** iOS ends a Live Activity after 8 hours and may then leave it on screen. */
export const MAX_FOLLOW_DURATION_MS = 7 * HOUR_MS;

export interface FollowDisplay {
  content: FollowContent;
  /** Never after `endsAtMs`. */
  staleAtMs: number;
  endsAtMs: number;
}

/** A follow also ends with the plan. A null `planExpiresAt` means no plan. */
export function getFollowEndMs(
  startedAt: Date | string,
  planExpiresAt: Date | string | null,
  maxDurationMs = MAX_FOLLOW_DURATION_MS
): number {
  return Math.min(
    new Date(startedAt).getTime() + maxDurationMs,
    new Date(planExpiresAt ?? 0).getTime()
  );
}

/** The card turns stale when its estimate expires or the follow ends, whichever is first. */
export function buildFollowDisplay(
  translate: TranslateCard,
  source: WaitCardSource,
  endsAtMs: number,
  now: Date
): FollowDisplay {
  const { estimate } = source;
  const expiryMs =
    estimate && isEstimateLive(estimate, now)
      ? getEstimateExpiryMs(estimate)
      : Infinity;
  const staleCard =
    expiryMs < endsAtMs
      ? buildWaitCard(translate, source, new Date(expiryMs))
      : buildStatusCard(
          translate,
          source,
          translate('follow.card.ended'),
          translate('follow.card.endedHint')
        );
  return {
    content: { currentCard: buildWaitCard(translate, source, now), staleCard },
    staleAtMs: Math.min(expiryMs, endsAtMs),
    endsAtMs,
  };
}
