// The refusals of a change to a stay.

import {
  formatStayDates,
  STAY_ERROR_CODES,
  type CalendarDate,
  type Stay,
} from '@wayover/shared';

import { RequestError } from '../support/requestError';
import { translate } from '../support/translate';

export function createOverlapError(
  otherStay: Stay,
  today: CalendarDate
): RequestError {
  const dates = formatStayDates(translate, otherStay, today);
  const message = translate('schengen.errors.overlap', { dates });
  return new RequestError(422, STAY_ERROR_CODES.overlap, message, {
    fields: { entryDate: message },
    details: { stay: otherStay },
  });
}

export function createChangedError(storedStay: Stay): RequestError {
  const message = translate('schengen.errors.changed');
  return new RequestError(409, STAY_ERROR_CODES.changed, message, {
    details: { stay: storedStay },
  });
}

export function createDeletedError(): RequestError {
  const message = translate('schengen.errors.deleted');
  return new RequestError(409, STAY_ERROR_CODES.deleted, message);
}

export function createTooManyStaysError(): RequestError {
  const message = translate('schengen.errors.tooMany');
  return new RequestError(422, 'too_many_stays', message);
}
