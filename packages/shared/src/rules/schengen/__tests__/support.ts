// Builders for the Schengen tests.

import { randomUUID } from 'node:crypto';

import { DEFAULT_STAY_FIELDS } from '..';

/** The stay is confirmed unless `fields.confirmedThrough` says otherwise. */
export function createStay(entryDate, exitDate = null, fields = {}) {
  return {
    ...DEFAULT_STAY_FIELDS,
    id: randomUUID(),
    version: randomUUID(),
    entryDate,
    exitDate,
    confirmedThrough: exitDate ?? entryDate,
    ...fields,
  };
}
