// The one error type of every API call.

import { SECOND_MS, type ErrorBody } from '@wayover/shared';

import { translate } from '../i18n';

/** The serialisable part of an `ApiError`. `message` is fit to display. */
export type ApiFailure = ErrorBody['error'] & {
  /** Null when no response came from the API. */
  status: number | null;
};

export class ApiError extends Error implements ApiFailure {
  readonly status: number | null;
  readonly code: string;
  readonly fields?: Record<string, string>;
  readonly details?: unknown;
  readonly retryAfterMs: number;

  constructor(failure: ApiFailure, retryAfterSeconds = 0) {
    super(failure.message);
    this.name = 'ApiError';
    this.status = failure.status;
    this.code = failure.code;
    this.fields = failure.fields;
    this.details = failure.details;
    this.retryAfterMs = retryAfterSeconds * SECOND_MS;
  }

  /** True when the same request may succeed later without a change. */
  get isTransient(): boolean {
    return (
      this.status === null ||
      this.status >= 500 ||
      this.code === 'too_many_requests'
    );
  }

  toJSON(): ApiFailure {
    const { status, code, message, fields, details } = this;
    return { status, code, message, fields, details };
  }
}

/** The text to display for a failed action. Only storage fails besides the API. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : translate('account.failures.storage');
}
