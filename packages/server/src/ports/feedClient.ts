// Downloads the public files from which rates and fuel prices are refreshed.

export interface FeedClient {
  /** Rejects on a timeout or a non-2xx status. */
  downloadFile(url: string): Promise<Buffer>;
}
