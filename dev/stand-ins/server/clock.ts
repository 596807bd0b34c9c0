// A Clock that can be held at any instant.

import type { Clock } from '../../../packages/server/src/ports/clock';

export class AdjustableClock implements Clock {
  /** The system time runs while this is null. */
  heldAt: Date | null = null;

  now(): Date {
    return new Date(this.heldAt ?? Date.now());
  }

  holdAt(instant: Date | string | null): void {
    this.heldAt = instant === null ? null : new Date(instant);
  }

  advanceBy(durationMs: number): void {
    this.holdAt(new Date(this.now().getTime() + durationMs));
  }
}
