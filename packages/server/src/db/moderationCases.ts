// Writes to the moderation_cases, flags and moderation_decisions tables. The
// caller holds the lock on the case's item.

import type {
  FlagReason,
  ItemReference,
  ModerationDecision,
} from '@wayover/shared';

import type { Database, Transaction } from './connection';

/** An `open` or `kept` item is public; a `held` or `hidden` one is not. */
export type CaseState = 'open' | 'held' | 'kept' | 'hidden';

export interface ModerationCase {
  id: string;
  state: CaseState;
}

export interface AuthoredItemRow extends ItemReference {
  /** Null for an item that has no case. */
  caseState: CaseState | null;
}

export async function findOrCreateCase(
  db: Database,
  { kind, id }: ItemReference,
  now: Date
): Promise<ModerationCase> {
  const itemColumn = kind === 'review' ? 'review_id' : 'wait_input_id';
  const [row] = await db('moderation_cases')
    .insert({ [itemColumn]: id, state: 'open', updated_at: now })
    .onConflict(itemColumn)
    .merge([itemColumn])
    .returning(['id', 'state']);
  return row;
}

export async function insertWordFilterCase(
  db: Database,
  reviewId: string,
  now: Date
): Promise<void> {
  await db('moderation_cases').insert({
    review_id: reviewId,
    state: 'held',
    is_word_filter_match: true,
    updated_at: now,
  });
}

export async function updateCaseState(
  db: Database,
  caseId: string,
  state: CaseState,
  now: Date
): Promise<void> {
  await db('moderation_cases')
    .where({ id: caseId })
    .update({ state, updated_at: now });
}

/** Returns false when the user has flagged this item before. */
export async function insertFlag(
  db: Database,
  caseId: string,
  flag: { userId: string; reason?: FlagReason; createdAt: Date }
): Promise<boolean> {
  const rows = await db('flags')
    .insert({
      case_id: caseId,
      user_id: flag.userId,
      reason: flag.reason,
      created_at: flag.createdAt,
    })
    .onConflict(['case_id', 'user_id'])
    .ignore()
    .returning('case_id');
  return rows.length > 0;
}

export async function countUnresolvedFlags(
  db: Database,
  caseId: string
): Promise<number> {
  const [row] = await db('flags')
    .where({ case_id: caseId, is_resolved: false })
    .count();
  return Number(row!.count);
}

/** Also resolves the case's flags, so that only new users' flags count afterwards. */
export async function insertDecision(
  db: Database,
  caseId: string,
  entry: { moderatorId: string; decision: ModerationDecision; decidedAt: Date }
): Promise<void> {
  await db('flags').where({ case_id: caseId }).update({ is_resolved: true });
  await db('moderation_decisions').insert({
    case_id: caseId,
    moderator_id: entry.moderatorId,
    decision: entry.decision,
    decided_at: entry.decidedAt,
  });
}

/** Returns undefined for an unknown or withdrawn input. */
export function lockWaitInput(
  trx: Transaction,
  { kind, id }: ItemReference
): Promise<{ userId: string | null } | undefined> {
  return trx('wait_inputs')
    .where({ id, kind })
    .whereNot({ status: 'withdrawn' })
    .forNoKeyUpdate()
    .first('user_id as userId');
}

export async function listHiddenItemsByAuthor(
  db: Database,
  userId: string
): Promise<AuthoredItemRow[]> {
  const { rows } = await db.raw(
    `SELECT 'review' AS kind, item.id, item.crossing_id, state AS "caseState"
     FROM reviews item LEFT JOIN moderation_cases ON review_id = item.id
     WHERE item.user_id = :userId AND item.status = 'hidden'
     UNION ALL
     SELECT item.kind, item.id, item.crossing_id, state
     FROM wait_inputs item LEFT JOIN moderation_cases ON wait_input_id = item.id
     WHERE item.user_id = :userId AND item.status = 'hidden'
     ORDER BY crossing_id`,
    { userId }
  );
  return rows;
}
