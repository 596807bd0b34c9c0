// A refusal whose message is fit to show to a driver.

import type { ErrorBody } from '@wayover/shared';

import { translate } from './translate';

interface RequestErrorOptions extends Pick<
  ErrorBody['error'],
  'fields' | 'details'
> {
  /** Sent as the Retry-After header, rounded up to seconds. */
  retryAfterMs?: number;
}

export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly options: RequestErrorOptions = {}
  ) {
    super(message);
  }
}

export function createFieldError(
  field: string,
  message: string,
  code = 'invalid_field'
): RequestError {
  return new RequestError(422, code, message, { fields: { [field]: message } });
}

export function createNotFoundError(): RequestError {
  return new RequestError(404, 'not_found', translate('errors.notFound'));
}

export function createIdConflictError(): RequestError {
  return new RequestError(409, 'id_conflict', translate('errors.idConflict'));
}

export function createSignInRequiredError(): RequestError {
  return new RequestError(
    401,
    'sign_in_required',
    translate('errors.signInRequired')
  );
}

export function createPlanRequiredError(): RequestError {
  return new RequestError(
    403,
    'plan_required',
    translate('errors.planRequired')
  );
}
