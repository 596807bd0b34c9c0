// The operating system's view of connectivity. It is a hint to retry: only an
// API response proves that the server is reachable.

export interface NetworkMonitor {
  /**
   * Calls `listener` soon with the current state, then on every change.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
