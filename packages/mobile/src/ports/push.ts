// The push transport. A store build provides an adapter; docs/alerts.md has the contract.

export interface Push {
  /** Shows the system prompt if it has not been shown. Resolves with whether pushes are allowed. */
  requestPermission(): Promise<boolean>;
  /** Resolves with the token by which the server's push module addresses this device. */
  registerDevice(): Promise<string>;
  /** `message` is a `PushMessage`, as yet unvalidated. Returns the function that unsubscribes. */
  onMessage(listener: (message: unknown) => Promise<void>): () => void;
}
