// Queries on the sign_in_codes table.

import type { Database } from './connection';

export interface SignInCodeRow {
  id: string;
  codeHash: string;
  attemptsLeft: number;
  createdAt: Date;
}

/** Returns the newest code first. */
export function listCodesSince(
  db: Database,
  email: string,
  since: Date
): Promise<SignInCodeRow[]> {
  return db('sign_in_codes')
    .where({ email })
    .where('created_at', '>', since)
    .orderBy('id', 'desc')
    .select(
      'id',
      'code_hash as codeHash',
      'attempts_left as attemptsLeft',
      'created_at as createdAt'
    );
}

export async function insertCode(
  db: Database,
  email: string,
  code: Omit<SignInCodeRow, 'id'>
): Promise<string> {
  const [row] = await db('sign_in_codes')
    .insert({
      email,
      code_hash: code.codeHash,
      attempts_left: code.attemptsLeft,
      created_at: code.createdAt,
    })
    .returning('id');
  return row.id;
}

export async function updateAttemptsLeft(
  db: Database,
  codeId: string,
  attemptsLeft: number
): Promise<void> {
  await db('sign_in_codes')
    .where({ id: codeId })
    .update({ attempts_left: attemptsLeft });
}

export async function deleteCode(db: Database, codeId: string): Promise<void> {
  await db('sign_in_codes').where({ id: codeId }).delete();
}

export async function deleteCodesBefore(
  db: Database,
  cutoff: Date
): Promise<void> {
  await db('sign_in_codes').where('created_at', '<=', cutoff).delete();
}
