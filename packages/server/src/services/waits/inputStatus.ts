// Changes stored inputs for moderation and account deletion.

import type { ServiceContext } from '../../context';
import type { Transaction } from '../../db/connection';
import {
  deleteInactiveUserInputs,
  unlinkUserInputs,
  updateInputStatus,
  type StatusTransition,
  type WaitInputFilter,
  type WaitInputRow,
} from '../../db/waitInputs';
import { refreshEstimates, WAIT_INPUTS_TOPIC } from './refreshEstimates';

/** Changes only rows whose status is in `transition.from`, and returns them. */
export async function changeInputStatus(
  context: ServiceContext,
  trx: Transaction,
  filter: WaitInputFilter,
  transition: StatusTransition
): Promise<WaitInputRow[]> {
  const changedRows = await updateInputStatus(trx, filter, transition);
  await refreshEstimates(context, trx, changedRows);
  return changedRows;
}

/**
 * Call with the user locked, before deleting them. Inputs that count, or await
 * a moderator, stay under new ids. Hidden and withdrawn ones are deleted.
 */
export async function anonymiseInputs(
  context: ServiceContext,
  trx: Transaction,
  userId: string
): Promise<void> {
  await deleteInactiveUserInputs(trx, userId);
  await unlinkUserInputs(trx, userId);
  // No estimate changes, but cached breakdowns hold the old ids.
  await context.changes.publish(trx, WAIT_INPUTS_TOPIC);
}
