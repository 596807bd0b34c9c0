// A FeedClient that refuses every host but this machine.

import { createHttpFeedClient } from '../../../packages/server/src/adapters/httpFeedClient';
import type { FeedClient } from '../../../packages/server/src/ports/feedClient';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];
const httpFeedClient = createHttpFeedClient();

export const loopbackFeedClient: FeedClient = {
  async downloadFile(url) {
    if (!LOOPBACK_HOSTNAMES.includes(new URL(url).hostname)) {
      throw new Error(
        `The development server downloads from loopback only: ${url}`
      );
    }
    return httpFeedClient.downloadFile(url);
  },
};
