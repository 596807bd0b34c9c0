// Logs a failure of background work that has no screen to report to.

export function logError(error: unknown): void {
  console.warn(error);
}
