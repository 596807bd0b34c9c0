// Builds the Express application. It does not listen.

import express, { type Express } from 'express';
import helmet from 'helmet';

import type { ServerContext } from './context';
import { createRoutes } from './routes';
import { createErrorHandler } from './routes/support/errorHandler';
import { mountRoutes } from './routes/support/mountRoutes';
import type { Route } from './routes/support/route';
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
  extraRoutes: Route[] = []
): Express {
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', context.settings.TRUSTED_PROXY_COUNT);

  app.use(setSecurityHeaders);
  app.use((_request, response, next) => {
    // The app corrects a wrong device clock with this, in epoch milliseconds.
    response.setHeader('X-Server-Time', context.clock.now().getTime());
    next();
  });
  mountRoutes(app, context, [...createRoutes(context), ...extraRoutes]);
  app.use((_request, _response, next) => next(createNotFoundError()));
  app.use(createErrorHandler(context.logger));
  return app;
}
