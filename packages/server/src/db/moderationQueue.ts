// Reads the moderators' lists, with the context of each item.

import {
  MODERATION_PAGE_SIZE,
  type ModeratedWait,
  type ModerationDecision,
  type ModerationItem,
  type ModerationList,
} from '@wayover/shared';

import type { Database } from './connection';

export interface QueueRow extends Omit<
  ModerationItem,
  'lastDecision' | 'review' | 'wait'
> {
  decision: ModerationDecision | null;
  moderatorEmail: string | null;
  decidedAt: Date | null;
}

export interface ModeratedWaitRow extends Omit<ModeratedWait, 'observedAt'> {
  id: string;
  observedAt: Date;
}

const STATES_BY_LIST = {
  held: ['held'],
  open: ['open'],
  decided: ['kept', 'hidden'],
};

/** Omits items that their author withdrew or that a suspension hides. */
export async function listQueueRows(
  db: Database,
  list: ModerationList
): Promise<QueueRow[]> {
  const sortOrder = list === 'decided' ? 'DESC' : 'ASC';
  const { rows } = await db.raw(
    `SELECT COALESCE(reviews.id, wait_inputs.id) AS id,
            COALESCE(wait_inputs.kind, 'review') AS kind,
            COALESCE(reviews.crossing_id, wait_inputs.crossing_id) AS "crossingId",
            cases.is_word_filter_match AS "isWordFilterMatch",
            open_flags.*, last_decision.*
     FROM moderation_cases cases
     LEFT JOIN reviews ON reviews.id = cases.review_id
     LEFT JOIN wait_inputs ON wait_inputs.id = cases.wait_input_id
     CROSS JOIN LATERAL (
       SELECT count(*)::int AS "flagCount",
              COALESCE(array_remove(array_agg(DISTINCT reason), NULL), '{}') AS "flagReasons"
       FROM flags WHERE case_id = cases.id AND NOT is_resolved
     ) open_flags
     LEFT JOIN LATERAL (
       SELECT decision, decided_at AS "decidedAt", users.email AS "moderatorEmail"
       FROM moderation_decisions LEFT JOIN users ON users.id = moderator_id
       WHERE case_id = cases.id
       ORDER BY moderation_decisions.id DESC LIMIT 1
     ) last_decision ON true
     WHERE cases.state = ANY(:states)
       AND wait_inputs.status IS DISTINCT FROM 'withdrawn'
       AND (cases.state = 'hidden' OR COALESCE(reviews.status, wait_inputs.status) <> 'hidden')
     ORDER BY cases.updated_at ${sortOrder}, cases.id ${sortOrder}
     LIMIT :limit`,
    { states: STATES_BY_LIST[list], limit: MODERATION_PAGE_SIZE }
  );
  return rows;
}

export async function listModeratedWaits(
  db: Database,
  ids: string[]
): Promise<ModeratedWaitRow[]> {
  const { rows } = await db.raw(
    `SELECT id, crossing_id AS "crossingId", direction, vehicle, minutes,
            observed_at AS "observedAt", cars_queueing AS "carsQueueing",
            lanes_open AS "lanesOpen", nearby.*
     FROM wait_inputs item
     CROSS JOIN LATERAL (
       SELECT count(*)::int AS "nearbyCount",
              round(percentile_cont(0.5) WITHIN GROUP (ORDER BY other.minutes)::numeric)::int
                AS "nearbyMedianMinutes"
       FROM wait_inputs other
       WHERE (other.crossing_id, other.direction, other.vehicle)
             = (item.crossing_id, item.direction, item.vehicle)
         AND other.effective_at BETWEEN item.effective_at - interval '3 hours'
                                    AND item.effective_at + interval '3 hours'
         AND other.status = 'active' AND other.id <> item.id
     ) nearby
     WHERE item.id = ANY(?)`,
    [ids]
  );
  return rows;
}
