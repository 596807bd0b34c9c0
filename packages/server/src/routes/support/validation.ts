// Validates a request against its contract. A failure is a 422 that names each field.

import type { Endpoint, RequestPart } from '@wayover/shared';
import type { Request } from 'express';

import { RequestError } from '../../services/support/requestError';
import { translate } from '../../services/support/translate';

const MAX_REPORTED_ISSUES = 20;

export function parseRequestPart(
  endpoint: Endpoint,
  request: Request,
  part: RequestPart
): unknown {
  const schema = endpoint[part];
  if (!schema) return undefined;

  const getFieldName = (path: PropertyKey[] = []): string =>
    path.join('.') || part;
  const result = schema.safeParse(request[part] ?? {}, {
    // Applies only where the schema has no message of its own.
    error: issue =>
      translate('errors.invalidField', { field: getFieldName(issue.path) }),
  });
  if (result.success) return result.data;

  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
  const fields: Record<string, string> = {};
  for (const issue of issues)
    fields[getFieldName(issue.path)] ??= issue.message;
  throw new RequestError(422, 'invalid_field', issues[0]!.message, { fields });
}
