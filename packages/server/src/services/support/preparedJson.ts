// A JSON body that is serialised, hashed and compressed at most once. A cache
// that stores one answers later requests without repeating that work.

import { hash } from 'node:crypto';
import { constants, gzipSync } from 'node:zlib';

export class PreparedJson<T> {
  /** Type-only: ties the bytes to the contract that they satisfy. */
  declare readonly valueType?: T;

  readonly bytes: Buffer;
  readonly contentHash: string;
  readonly etag: string;
  private gzippedBytes?: Buffer;

  /** `etagContent`, if given, is hashed for the ETag instead of `value`. */
  constructor(value: T, etagContent?: unknown) {
    this.bytes = Buffer.from(JSON.stringify(value));
    const hashInput =
      etagContent === undefined ? this.bytes : JSON.stringify(etagContent);
    this.contentHash = hash('sha1', hashInput, 'base64url');
    // Weak, because the gzipped and plain encodings share it.
    this.etag = `W/"${this.contentHash}"`;
  }

  getGzippedBytes(): Buffer {
    this.gzippedBytes ??= gzipSync(this.bytes, {
      level: constants.Z_BEST_COMPRESSION,
    });
    return this.gzippedBytes;
  }
}
