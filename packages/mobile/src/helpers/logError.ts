// Logs a failure of background work that has no screen to report to.

import { ApiError } from './apiError';

/** Ignores a transient API failure, which is routine on a weak signal. */
export function logError(error: unknown): void {
  if (error instanceof ApiError && error.isTransient) return;
  console.warn(error);
}
