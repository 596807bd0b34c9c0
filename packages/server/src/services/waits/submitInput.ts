// Stores a driver's report or reading exactly once, within the submission limit.

import { isDeepStrictEqual } from 'node:util';

import {
  computeSubmissionDelayMs,
  MINUTE_MS,
  SUBMISSION_INTERVAL_MS,
  type Estimate,
  type TooSoonDetails,
  type WaitCheck,
} from '@wayover/shared';

import type { ServiceContext } from '../../context';
import type { Transaction } from '../../db/connection';
import {
  findWaitInput,
  insertFirstWaitInput,
  insertWaitInput,
  listUserInputs,
  type NewWaitInput,
  type WaitInputRow,
} from '../../db/waitInputs';
import { lockAuthor } from '../auth/users';
import {
  createFieldError,
  createIdConflictError,
  RequestError,
} from '../support/requestError';
import { translate } from '../support/translate';
import { refreshEstimates } from './refreshEstimates';

/** The fields that a resent input must repeat. */
const CONTENT_FIELDS = [
  'userId',
  'kind',
  'crossingId',
  'direction',
  'vehicle',
  'joinedAt',
  'observedAt',
  'carsQueueing',
  'lanesOpen',
] as const;

export type Submission = Omit<
  NewWaitInput,
  'userId' | 'source' | 'createdAt' | 'minutes'
> & { userId: string };

export interface SubmissionResult {
  row: WaitInputRow;
  estimate: Estimate | null;
  isResent: boolean;
}

function hasSameContent(row: WaitInputRow, submission: Submission): boolean {
  return CONTENT_FIELDS.every(field =>
    isDeepStrictEqual(row[field], submission[field])
  );
}

async function assertWithinLimit(
  trx: Transaction,
  { userId, kind, crossingId, direction }: Submission,
  now: Date
): Promise<void> {
  const intervalMs = SUBMISSION_INTERVAL_MS[kind];
  // The range extends past `now` because another process's clock may run ahead.
  const recentRows = await listUserInputs(trx, userId, {
    createdRange: [
      new Date(now.getTime() - intervalMs),
      new Date(now.getTime() + intervalMs),
    ],
  });
  const limitedRows = recentRows.filter(
    row =>
      row.kind === kind &&
      row.crossingId === crossingId &&
      row.direction === direction
  );
  const retryAfterMs = computeSubmissionDelayMs(kind, limitedRows, now);
  if (retryAfterMs === 0) return;

  const details: TooSoonDetails = {
    lastCrossedAt: limitedRows[0]!.observedAt.toISOString(),
  };
  const minutes = Math.ceil(retryAfterMs / MINUTE_MS);
  throw new RequestError(
    429,
    'too_soon',
    translate(`waits.tooSoon.${kind}`, { minutes }),
    { retryAfterMs, details: kind === 'report' ? details : undefined }
  );
}

function buildInput(
  submission: Submission,
  minutes: number,
  now: Date
): NewWaitInput {
  return { ...submission, source: null, createdAt: now, minutes };
}

async function storeSubmission(
  trx: Transaction,
  submission: Submission,
  check: WaitCheck,
  now: Date
): Promise<Omit<SubmissionResult, 'estimate'>> {
  // Nearly every submission is valid, new and under no limit: one statement.
  if (check.isValid) {
    const row = await insertFirstWaitInput(
      trx,
      buildInput(submission, check.minutes, now),
      new Date(now.getTime() - SUBMISSION_INTERVAL_MS[submission.kind])
    );
    if (row) return { row, isResent: false };
  }

  const storedRow = await findWaitInput(trx, submission.id);
  if (storedRow) {
    if (!hasSameContent(storedRow, submission)) throw createIdConflictError();
    return { row: storedRow, isResent: true };
  }
  if (!check.isValid) {
    const message = translate(`waits.problems.${check.problem}`);
    throw createFieldError(check.field, message, check.problem);
  }
  await assertWithinLimit(trx, submission, now);

  const row = await insertWaitInput(
    trx,
    buildInput(submission, check.minutes, now)
  );
  // The user lock does not stop another user from inserting the same id.
  if (!row) throw createIdConflictError();
  return { row, isResent: false };
}

/** A resent `submission.id` is answered before `checkInput` or any limit applies. */
export function submitInput(
  context: ServiceContext,
  submission: Submission,
  checkInput: (now: Date) => WaitCheck
): Promise<SubmissionResult> {
  return context.db.transaction(async trx => {
    await lockAuthor(trx, submission.userId);
    const now = context.clock.now();
    const { row, isResent } = await storeSubmission(
      trx,
      submission,
      checkInput(now),
      now
    );
    const [change] = await refreshEstimates(context, trx, [row]);
    return { row, isResent, estimate: change!.estimate };
  });
}
