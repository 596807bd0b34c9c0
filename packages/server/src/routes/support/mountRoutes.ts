// Mounts routes on Express. Each request passes the rate limit, the access
// check, body parsing and validation, in that order, before its handler runs.

import express, { type Express, type RequestHandler } from 'express';

import type { ServerContext } from '../../context';
import { createAuthenticator } from '../../services/auth/authenticator';
import { createAccessCheck } from './access';
import { createIpRateLimit } from './rateLimit';
import { createRequestLog } from './requestLog';
import type { Route } from './route';
import type { RouteCache } from './routeCache';
import { sendJson } from './sendJson';
import { parseRequestPart } from './validation';

const MAX_JSON_BODY_SIZE = '64kb';

function createHandler(
  { endpoint, handle, useRouteCache }: Route,
  routeCache: RouteCache
): RequestHandler {
  const isShareable = endpoint.access === 'public' && endpoint.method === 'get';

  return async (request, response) => {
    response.status(endpoint.status ?? 200);
    response.setHeader('Cache-Control', isShareable ? 'no-cache' : 'no-store');
    const params = parseRequestPart(endpoint, request, 'params');
    const query = parseRequestPart(endpoint, request, 'query');
    const result = await handle({
      params,
      query,
      body: parseRequestPart(endpoint, request, 'body'),
      principal: response.locals.principal ?? null,
      request,
      response,
    });

    if (isShareable && useRouteCache)
      routeCache.addHandler(request.url, handle.bind(null, { params, query }));
    if (result !== undefined) await sendJson(request, response, result);
    else if (!response.headersSent) response.end();
  };
}

export function mountRoutes(
  app: Express,
  context: ServerContext,
  routes: Route[],
  routeCache: RouteCache
): void {
  const { settings } = context;
  const authenticate = createAuthenticator(context);
  const limitReads = createIpRateLimit(settings.READS_PER_IP_PER_MINUTE);
  const limitWrites = createIpRateLimit(settings.WRITES_PER_IP_PER_MINUTE);
  const logRequest = createRequestLog(context.logger);
  const parseJson = express.json({ limit: MAX_JSON_BODY_SIZE });

  for (const route of routes) {
    const { endpoint, middleware = [], skipRateLimit } = route;
    const isRead = endpoint.method === 'get';
    const handlers: RequestHandler[] = [];

    if (!isRead) handlers.push(logRequest);
    if (!skipRateLimit) handlers.push(isRead ? limitReads : limitWrites);
    if (endpoint.access !== 'public')
      handlers.push(createAccessCheck(authenticate, endpoint));
    if (endpoint.body) handlers.push(parseJson);
    app[endpoint.method](
      endpoint.path,
      ...handlers,
      ...middleware,
      createHandler(route, routeCache)
    );
  }
}
