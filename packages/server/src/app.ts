// Builds the Express application. It does not listen.

import type { RequestListener } from 'node:http';

import express, { type Express } from 'express';
import helmet from 'helmet';

import type { ServerContext } from './context';
import { createRoutes } from './routes';
import { createErrorHandler } from './routes/support/errorHandler';
import { mountRoutes } from './routes/support/mountRoutes';
import type { Route } from './routes/support/route';
import { RouteCache } from './routes/support/routeCache';
import { createNotFoundError } from './services/support/requestError';

// Every poll carries these headers, so those that protect only scripted pages
// or obsolete browsers are off.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xPoweredBy: false,
  xXssProtection: false,
});

export function buildApi(
  context: ServerContext,
  extraRoutes: Route[] = [],
  routeCache = new RouteCache()
): Express {
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', context.settings.TRUSTED_PROXY_COUNT);

  app.use(routeCache.forwardError);
  mountRoutes(
    app,
    context,
    [...createRoutes(context), ...extraRoutes],
    routeCache
  );
  app.use((_request, _response, next) => next(createNotFoundError()));
  app.use(createErrorHandler(context.logger));
  return app;
}

/** Sets the headers of every response, then tries the route cache before Express. */
export function createRequestListener(
  context: ServerContext,
  extraRoutes?: Route[]
): RequestListener {
  const routeCache = new RouteCache();
  const dispatchRequest = routeCache.createListener(
    buildApi(context, extraRoutes, routeCache)
  );
  return (request, response) => {
    // The app corrects a wrong device clock with this, in epoch milliseconds.
    response.setHeader('X-Server-Time', context.clock.now().getTime());
    setSecurityHeaders(request, response, () =>
      dispatchRequest(request, response)
    );
  };
}
