// Converts any error to the API's one error shape.

import { SECOND_MS, type ErrorBody } from '@wayover/shared';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { isDatabaseUnavailableError } from '../../services/health';
import {
  createFieldError,
  RequestError,
} from '../../services/support/requestError';
import { translate } from '../../services/support/translate';

export function createUnavailableError(): RequestError {
  return new RequestError(503, 'unavailable', translate('errors.unavailable'));
}

function convertToRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;

  // Express and its body parser mark a client's fault with a 4xx `status`.
  const { status = 500 } = error as { status?: number };
  if (status === 413)
    return new RequestError(413, 'too_large', translate('errors.tooLarge'));
  if (status < 500) {
    return createFieldError(
      error instanceof URIError ? 'path' : 'body',
      translate('errors.unreadableRequest')
    );
  }
  if (isDatabaseUnavailableError(error)) return createUnavailableError();
  return new RequestError(500, 'internal', translate('errors.internal'));
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code, message, options } = convertToRequestError(error);
    const { retryAfterMs, fields, details } = options;
    if (status >= 500)
      logger.error(
        {
          err: error,
          code,
          method: request.method,
          route: request.route?.path,
        },
        'request failed'
      );
    if (retryAfterMs)
      response.setHeader('Retry-After', Math.ceil(retryAfterMs / SECOND_MS));

    const body: ErrorBody = { error: { code, message, fields, details } };
    response
      .status(status)
      .set('Cache-Control', 'no-store')
      .type('json')
      .json(body);
  };
}
