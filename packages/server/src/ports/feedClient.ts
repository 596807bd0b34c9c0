// Downloads the public files from which rates and fuel prices are refreshed.

export interface FeedClient {
  /** Rejects on a timeout, a non-2xx status or an oversized body. */
  downloadFile(url: string): Promise<Buffer>;
}
