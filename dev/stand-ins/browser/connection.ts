// The simulated connection, which the page tells the preview's server by cookie.

export type ConnectionMode = 'online' | 'slow' | 'dropping' | 'offline';

/** Cookies ignore the port, so the name includes it to keep previews apart. */
export function formatConnectionCookie(
  previewPort: string,
  mode: ConnectionMode
): string {
  return `connection-${previewPort}=${mode}`;
}
