// The FeedClient port over HTTP.

import type { FeedClient } from '../ports/feedClient';

export function createHttpFeedClient(timeoutMs = 30_000): FeedClient {
  return {
    async downloadFile(url) {
      const response = await fetch(url, {
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok)
        throw new Error(`GET ${url} returned status ${response.status}`);
      return Buffer.from(await response.arrayBuffer());
    },
  };
}
