// The inventory of tables that hold a user's data. A test compares it with the
// schema, and fails for a table that refers to a user and is missing here.

import type { User } from '@wayover/shared';
import type { Knex } from 'knex';

import type { Database } from './connection';

export interface PersonalTable {
  name: string;
  /** The column that holds the user's id, or `email`. Defaults to `user_id`. */
  ownerColumn?: string;
  refineQuery?(query: Knex.QueryBuilder): void;
  /** Secrets, internal values and other users' identities. */
  omittedColumns?: string[];
}

function selectModeratedItemId(query: Knex.QueryBuilder): void {
  query
    .join('moderation_cases', 'moderation_cases.id', 'case_id')
    .select('review_id', 'wait_input_id');
}

/** Keyed by the section's name in the export. */
export const PERSONAL_TABLES: Record<string, PersonalTable> = {
  users: { name: 'users', ownerColumn: 'id' },
  signInCodes: {
    name: 'sign_in_codes',
    ownerColumn: 'email',
    omittedColumns: ['code_hash'],
  },
  signIns: { name: 'sessions' },
  entitlements: { name: 'entitlements' },
  purchases: { name: 'purchases' },
  devices: { name: 'devices' },
  pushes: { name: 'pushes' },
  follows: { name: 'follows', omittedColumns: ['sent_state_key'] },
  favourites: { name: 'favourites' },
  alertStates: { name: 'alert_states' },
  stays: { name: 'stays' },
  deletedStays: { name: 'stay_tombstones' },
  reminderStates: { name: 'reminder_states' },
  reports: {
    name: 'wait_inputs',
    refineQuery: query => query.where({ kind: 'report' }),
  },
  readings: {
    name: 'wait_inputs',
    refineQuery: query => query.where({ kind: 'reading' }),
  },
  reviews: { name: 'reviews', omittedColumns: ['sequence', 'content_hash'] },
  ruleAcceptances: { name: 'rule_acceptances' },
  flags: { name: 'flags', refineQuery: selectModeratedItemId },
  blocks: { name: 'user_blocks', omittedColumns: ['blocked_user_id'] },
  moderationDecisions: {
    name: 'moderation_decisions',
    ownerColumn: 'moderator_id',
    refineQuery: selectModeratedItemId,
  },
};

export function listPersonalRows(
  db: Database,
  { name, ownerColumn = 'user_id', refineQuery }: PersonalTable,
  user: Pick<User, 'id' | 'email'>
): Promise<Record<string, unknown>[]> {
  const owner = ownerColumn === 'email' ? user.email : user.id;
  const query = db(name).where(ownerColumn, owner).select(`${name}.*`);
  refineQuery?.(query);
  return query;
}

/** Foreign keys delete or unlink the user's rows in every other table. */
export async function deleteUserRows(
  db: Database,
  { id, email }: User
): Promise<void> {
  await db('sign_in_codes').where({ email }).delete();
  await db('users').where({ id }).delete();
}
