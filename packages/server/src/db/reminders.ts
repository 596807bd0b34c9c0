// Queries that select users for Schengen reminders and record what was sent.

import {
  SCHENGEN_LIMIT_DAYS,
  SCHENGEN_WINDOW_DAYS,
  type CalendarDate,
  type ReminderState,
  type StayDates,
} from '@wayover/shared';

import type { Database, Transaction } from './connection';

export type UserReminderState = ReminderState & { userId: string };

export interface ReminderCandidate extends UserReminderState {
  leadDays: number;
  stays: StayDates[];
}

export function listUserTimeZones(db: Database): Promise<string[]> {
  return db('users').distinct().pluck('time_zone');
}

/**
 * Lists users whose balance may be low, or whose state may need a reset. The
 * sum counts a day that two stays share twice, so it is an upper bound.
 */
export async function listReminderCandidateIds(
  db: Database,
  timeZone: string,
  today: CalendarDate
): Promise<string[]> {
  const { rows } = await db.raw<{ rows: { id: string }[] }>(
    `SELECT users.id
     FROM users
     LEFT JOIN reminder_states state ON state.user_id = users.id
     LEFT JOIN stays ON stays.user_id = users.id
       AND NOT has_permit
       AND entry_date <= :today
       AND coalesce(exit_date, :today) > :today::date - :windowDays::int
     WHERE time_zone = :timeZone
       AND passport_type = 'other'
       AND last_sent_on IS DISTINCT FROM :today
     GROUP BY users.id, state.user_id
     HAVING was_reminded_outside
       OR sum(coalesce(exit_date, :today) - entry_date + 1) >= :limitDays - reminder_lead_days`,
    {
      timeZone,
      today,
      windowDays: SCHENGEN_WINDOW_DAYS,
      limitDays: SCHENGEN_LIMIT_DAYS,
    }
  );
  return rows.map(row => row.id);
}

/** Reads in a statement after the lock, so that it sees another process's commit. */
export async function lockReminderCandidates(
  trx: Transaction,
  userIds: string[]
): Promise<ReminderCandidate[]> {
  await trx('users')
    .whereIn('id', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .select('id');
  const { rows } = await trx.raw<{ rows: ReminderCandidate[] }>(
    `SELECT users.id AS "userId",
            reminder_lead_days AS "leadDays",
            last_sent_on AS "lastSentOn",
            coalesce(was_reminded_outside, false) AS "wasRemindedOutside",
            (SELECT coalesce(json_agg(json_build_object(
                      'entryDate', entry_date, 'exitDate', exit_date)), '[]')
             FROM stays WHERE user_id = users.id AND NOT has_permit) AS stays
     FROM users
     LEFT JOIN reminder_states ON reminder_states.user_id = users.id
     WHERE users.id = ANY(?)`,
    [userIds]
  );
  return rows;
}

export async function upsertReminderStates(
  trx: Transaction,
  states: UserReminderState[]
): Promise<void> {
  if (states.length === 0) return;
  await trx('reminder_states')
    .insert(
      states.map(state => ({
        user_id: state.userId,
        last_sent_on: state.lastSentOn,
        was_reminded_outside: state.wasRemindedOutside,
      }))
    )
    .onConflict('user_id')
    .merge();
}
