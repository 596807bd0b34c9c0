// Logs a failure of background work that has no screen to report to.

import { ApiError } from './apiError';

/** Ignores a transient API failure, routine on a weak signal, and a 401, which opens Sign-in. */
export function logError(error: unknown): void {
  if (error instanceof ApiError && (error.isTransient || error.status === 401))
    return;
  console.warn(error);
}
