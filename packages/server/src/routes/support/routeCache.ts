// Remembers the handler and validated input of URLs that phones poll. Express's
// per-request set-up costs more than answering those from memory, so a repeat
// request goes straight to its handler.

import type { IncomingMessage, RequestListener } from 'node:http';

import type { RequestHandler } from 'express';
import { LRUCache } from 'lru-cache';

import { sendJson } from './sendJson';

const MAX_CACHED_URLS = 5000;
const MAX_CACHED_URL_LENGTH = 200;

export class RouteCache {
  private readonly handlersByUrl = new LRUCache<string, () => unknown>({
    max: MAX_CACHED_URLS,
  });

  private readonly errorsByRequest = new WeakMap<IncomingMessage, unknown>();

  /** Mount first. Passes a cached handler's error to Express's error handler. */
  readonly forwardError: RequestHandler = (request, _response, next) =>
    next(this.errorsByRequest.get(request));

  addHandler(url: string, handle: () => unknown): void {
    if (url.length <= MAX_CACHED_URL_LENGTH)
      this.handlersByUrl.set(url, handle);
  }

  /** Passes every other request to `app`. */
  createListener(app: RequestListener): RequestListener {
    return async (request, response) => {
      const handle =
        request.method === 'GET' && this.handlersByUrl.get(request.url!);
      if (!handle) return app(request, response);
      try {
        const result = await handle();
        response.setHeader('Cache-Control', 'no-cache');
        await sendJson(request, response, result);
      } catch (error) {
        this.errorsByRequest.set(request, error);
        app(request, response);
      }
    };
  }
}
