// Decides whether a wait alert is due. It compares the current waits with what
// the subscriber was last told, so a change that the cooldown held back is sent
// later only if it still holds.

import type { AlertSettings } from '../../contracts/favourites';
import { DIRECTIONS, type Direction } from '../../contracts/primitives';
import { HOUR_MS } from '../duration';

export const ALERT_COOLDOWN_MS = 2 * HOUR_MS;

export type AlertCondition = Pick<
  AlertSettings,
  'alertThresholdMin' | 'alertDirection'
>;

/** The estimate in each direction for the alert's vehicle. Null is no recent data. */
export type MinutesByDirection = Record<Direction, number | null>;

export interface AlertEvent {
  change: 'spike' | 'ease';
  direction: Direction;
  minutes: number;
}

export interface AlertEvaluation {
  event: AlertEvent | null;
  /** The next value of `knownAboveDirections`. */
  aboveDirections: Direction[];
}

export function listAboveDirections(
  { alertThresholdMin, alertDirection }: AlertCondition,
  waits: MinutesByDirection
): Direction[] {
  const watchedDirections = alertDirection ? [alertDirection] : DIRECTIONS;
  return watchedDirections.filter(
    direction => (waits[direction] ?? 0) > alertThresholdMin
  );
}

/** Yields at most one event. A spike takes precedence over an ease, and a longer wait over a shorter. */
export function evaluateAlert(
  condition: AlertCondition,
  waits: MinutesByDirection,
  knownAboveDirections: Direction[],
  isInCooldown: boolean
): AlertEvaluation {
  const currentlyAbove = listAboveDirections(condition, waits);
  // Losing data is no event, and the next wait above the threshold is a spike.
  const previouslyAbove = knownAboveDirections.filter(
    direction => waits[direction] !== null
  );
  const [direction] = DIRECTIONS.filter(
    candidate =>
      currentlyAbove.includes(candidate) !== previouslyAbove.includes(candidate)
  ).sort((a, b) => waits[b]! - waits[a]!);
  if (!direction || isInCooldown)
    return { event: null, aboveDirections: previouslyAbove };

  const minutes = waits[direction]!;
  return currentlyAbove.includes(direction)
    ? {
        event: { change: 'spike', direction, minutes },
        aboveDirections: [...previouslyAbove, direction].sort(),
      }
    : {
        event: { change: 'ease', direction, minutes },
        aboveDirections: previouslyAbove.filter(other => other !== direction),
      };
}
