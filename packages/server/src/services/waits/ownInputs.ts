// Lists and withdraws a user's own reports and readings.

import {
  MAX_LISTED_OWN_INPUTS,
  type OwnInputs,
  type WaitInputKind,
} from '@wayover/shared';

import type { ServiceContext } from '../../context';
import { findWaitInput, listUserInputs } from '../../db/waitInputs';
import { lockUser } from '../auth/users';
import { createNotFoundError } from '../support/requestError';
import { changeInputStatus } from './inputStatus';
import {
  isReadingRow,
  isReportRow,
  presentOwnReading,
  presentOwnReport,
} from './presentInputs';

/** Latest first. */
export async function listOwnInputs(
  { db }: ServiceContext,
  userId: string
): Promise<OwnInputs> {
  const rows = await listUserInputs(db, userId, {
    limit: MAX_LISTED_OWN_INPUTS,
  });
  return {
    reports: rows.filter(isReportRow).map(presentOwnReport),
    readings: rows.filter(isReadingRow).map(presentOwnReading),
  };
}

export async function withdrawInput(
  context: ServiceContext,
  userId: string,
  kind: WaitInputKind,
  id: string
): Promise<void> {
  await context.db.transaction(async trx => {
    await lockUser(trx, userId);
    const row = await findWaitInput(trx, id);
    if (row?.userId !== userId || row.kind !== kind)
      throw createNotFoundError();
    await changeInputStatus(
      context,
      trx,
      { id },
      { from: ['active', 'flagged', 'hidden'], to: 'withdrawn' }
    );
  });
}
