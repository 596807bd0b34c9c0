// The error of a rejected guide import.

import { SetupError } from '../../config/setupError';

const MAX_LISTED_ERRORS = 20;

export function createImportError(errors: string[]): SetupError {
  const lines = errors.slice(0, MAX_LISTED_ERRORS).map(error => `  ${error}`);
  return new SetupError(['Nothing was imported:', ...lines].join('\n'));
}
