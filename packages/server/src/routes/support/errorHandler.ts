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

  // Express raises this for a path parameter that it cannot decode.
  if (error instanceof URIError)
    return createFieldError('path', translate('errors.unreadableRequest'));

  // The body parser sets `expose` on a client's fault. `status` alone is not
  // enough, because the error of a port's HTTP client has one too.
  const { expose, status } = error as { expose?: boolean; status?: number };
  if (expose) {
    return status === 413
      ? new RequestError(413, 'too_large', translate('errors.tooLarge'))
      : createFieldError('body', translate('errors.unreadableRequest'));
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
