// Queries on alert subscriptions and their state.

import type { AlertSettings, Direction, Series } from '@wayover/shared';

import type { Database } from './connection';

/** Subscribers whose settings and state are equal, and so get the same alert. */
export interface SubscriberGroup extends Omit<AlertSettings, 'alertsOn'> {
  crossingId: string;
  aboveDirections: Direction[];
  isInCooldown: boolean;
  hasActivePlan: boolean;
  userIds: string[];
}

export interface MinutesChange {
  series: Series;
  previousMinutes: number | null;
  minutes: number | null;
}

/** Returns the crossings where a change passed some subscriber's threshold. */
export async function listCrossingsWithPassedThreshold(
  db: Database,
  changes: MinutesChange[]
): Promise<string[]> {
  const ranges = changes.map(({ series, previousMinutes, minutes }) => ({
    ...series,
    low: Math.min(previousMinutes ?? 0, minutes ?? 0),
    high: Math.max(previousMinutes ?? 0, minutes ?? 0),
  }));
  const { rows } = await db.raw<{ rows: { crossingId: string }[] }>(
    `SELECT DISTINCT "crossingId"
     FROM jsonb_to_recordset(?) AS change("crossingId" text, vehicle text, low int, high int),
     LATERAL (
       SELECT FROM favourites
       WHERE alerts_on AND crossing_id = "crossingId" AND alert_vehicle = vehicle
         AND alert_threshold_min >= low AND alert_threshold_min < high
       LIMIT 1) AS subscriber`,
    [JSON.stringify(ranges)]
  );
  return rows.map(row => row.crossingId);
}

/** Covers every crossing when `crossingId` is omitted. */
export function listSubscriberGroups(
  db: Database,
  now: Date,
  cooldownStart: Date,
  crossingId?: string
): Promise<SubscriberGroup[]> {
  return db('favourites')
    .joinRaw('LEFT JOIN alert_states USING (crossing_id, user_id)')
    .joinRaw('LEFT JOIN entitlements USING (user_id)')
    .where({ alerts_on: true, ...(crossingId && { crossing_id: crossingId }) })
    .select(
      'crossing_id as crossingId',
      'alert_threshold_min as alertThresholdMin',
      'alert_direction as alertDirection',
      'alert_vehicle as alertVehicle',
      db.raw(`COALESCE(above_directions, '{}') AS "aboveDirections"`),
      db.raw('COALESCE(notified_at > ?, false) AS "isInCooldown"', [
        cooldownStart,
      ]),
      db.raw('COALESCE(expires_at > ?, false) AS "hasActivePlan"', [now]),
      db.raw('json_agg(user_id) AS "userIds"')
    )
    .groupByRaw('1, 2, 3, 4, 5, 6, 7');
}

/** A null `notifiedAt` keeps the stored one. */
export async function saveAlertStates(
  db: Database,
  crossingId: string,
  userIds: string[],
  aboveDirections: Direction[],
  notifiedAt: Date | null
): Promise<void> {
  await db.raw(
    `INSERT INTO alert_states (crossing_id, user_id, above_directions, notified_at)
     SELECT ?, unnest(?::uuid[]), ?, ?
     ON CONFLICT (crossing_id, user_id) DO UPDATE SET
       above_directions = excluded.above_directions,
       notified_at = COALESCE(excluded.notified_at, alert_states.notified_at)`,
    [crossingId, userIds, aboveDirections, notifiedAt]
  );
}
