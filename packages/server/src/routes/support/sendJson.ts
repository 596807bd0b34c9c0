// Sends a JSON body with an ETag, gzipped where that saves bytes.

import type { IncomingMessage, ServerResponse } from 'node:http';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import { PreparedJson } from '../../services/support/preparedJson';

const MIN_GZIP_BYTES = 512;
/** Matches `gzip` unless its quality is 0. */
const ACCEPTS_GZIP_PATTERN = /\bgzip\b(?! *; *q=0(\.0*)? *(,|$))/i;

const gzipInThreadPool = promisify(gzip);

export async function sendJson(
  request: IncomingMessage,
  response: ServerResponse,
  value: unknown
): Promise<void> {
  const body = value instanceof PreparedJson ? value : new PreparedJson(value);
  response.setHeader('ETag', body.etag);
  response.setHeader('Vary', 'Accept-Encoding');

  // `request.fresh` is not used: it is false under `Cache-Control: no-cache`,
  // which fetch adds to every request that sets If-None-Match.
  if (
    request.method === 'GET' &&
    request.headers['if-none-match']?.includes(body.etag)
  ) {
    response.writeHead(304).end();
    return;
  }

  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (
    body.bytes.length >= MIN_GZIP_BYTES &&
    ACCEPTS_GZIP_PATTERN.test(request.headers['accept-encoding'] ?? '')
  ) {
    response.setHeader('Content-Encoding', 'gzip');
    // The best compression repays its cost only on a body that is cached.
    response.end(
      value instanceof PreparedJson
        ? body.getGzippedBytes()
        : await gzipInThreadPool(body.bytes, { level: constants.Z_BEST_SPEED })
    );
  } else {
    response.end(body.bytes);
  }
}
