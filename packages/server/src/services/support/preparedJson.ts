// A JSON body that is serialised, hashed and compressed at most once. A cache
// that stores one answers later requests without repeating that work.

import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

export class PreparedJson<T> {
  /** Type-only: ties the bytes to the contract that they satisfy. */
  declare readonly valueType?: T;

  readonly bytes: Buffer;
  readonly etag: string;
  private gzippedBytes?: Buffer;

  constructor(value: T) {
    this.bytes = Buffer.from(JSON.stringify(value));
    // Weak, because the gzipped and plain encodings share it.
    this.etag = `W/"${hash('sha1', this.bytes, 'base64url')}"`;
  }

  getGzippedBytes(): Buffer {
    this.gzippedBytes ??= gzipSync(this.bytes);
    return this.gzippedBytes;
  }
}
