// Logs a request's route, status and duration, and nothing that identifies its sender.

import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

export function createRequestLog(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({
        method: request.method,
        route: request.route.path,
      }),
      res: (response: Response) => ({ status: response.statusCode }),
      // The error handler logs the cause of a 5xx.
      err: () => undefined,
    },
  });
}
