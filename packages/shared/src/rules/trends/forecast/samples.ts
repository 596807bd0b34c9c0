// The forecast's input, and the logarithmic scale that the model works on. On
// that scale one extreme report moves a mean little.

import { MAX_WAIT_MINUTES } from '../../waits';

/** Keeps differences between short waits from dominating the log scale. */
const LOG_OFFSET_MINUTES = 60;

export interface WaitObservation {
  /** When the wait became known, in epoch milliseconds. */
  observedAtMs: number;
  /** The local hour of the week that the wait applies to. */
  hourOfWeek: number;
  minutes: number;
}

export interface Sample extends WaitObservation {
  logWait: number;
}

export function toSample({
  observedAtMs,
  hourOfWeek,
  minutes,
}: WaitObservation): Sample {
  const logWait = Math.log(minutes + LOG_OFFSET_MINUTES);
  return { observedAtMs, hourOfWeek, minutes, logWait };
}

export function toMinutes(logWait: number): number {
  const minutes = Math.exp(logWait) - LOG_OFFSET_MINUTES;
  return Math.min(MAX_WAIT_MINUTES, Math.max(0, minutes));
}
