// The device's time and time zone, without the server's offset applied.

export interface DeviceClock {
  now(): Date;
  /** `now()` minus the uptime. Setting the clock moves it by the same amount. */
  getBootTimeMs(): number;
  /** An IANA name. It can change while the app runs. */
  getTimeZone(): string;
  /**
   * Calls `listener` when the time may have jumped. Returns the function that
   * unsubscribes.
   */
  subscribe(listener: () => void): () => void;
}
