// The FeedClient port over HTTP.

import type { FeedClient } from '../ports/feedClient';

/** The largest real feed is under 50 kB. */
const MAX_FEED_BYTES = 2_000_000;

export function createHttpFeedClient(timeoutMs = 30_000): FeedClient {
  return {
    async downloadFile(url) {
      const response = await fetch(url, {
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`GET ${url} returned status ${response.status}`);
      }

      const chunks: Uint8Array[] = [];
      let byteCount = 0;
      for await (const chunk of response.body ?? []) {
        byteCount += chunk.length;
        if (byteCount > MAX_FEED_BYTES)
          throw new Error(`GET ${url} returned over ${MAX_FEED_BYTES} bytes`);
        chunks.push(chunk);
      }
      return Buffer.concat(chunks);
    },
  };
}
