// Per-IP request limits, counted in each process's memory.

import { MINUTE_MS } from '@wayover/shared';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { RequestError } from '../../services/support/requestError';
import { translate } from '../../services/support/translate';

export function createTooManyRequestsError(): RequestError {
  return new RequestError(
    429,
    'too_many_requests',
    translate('errors.tooManyRequests'),
    { retryAfterMs: MINUTE_MS }
  );
}

export function createIpRateLimit(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(createTooManyRequestsError()),
  });
}
