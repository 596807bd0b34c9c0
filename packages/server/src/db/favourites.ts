// Queries on the favourites table.

import type { Favourite } from '@wayover/shared';

import type { Database } from './connection';

const FAVOURITE_SELECTION = [
  'crossing_id as crossingId',
  'alerts_on as alertsOn',
  'alert_threshold_min as alertThresholdMin',
  'alert_direction as alertDirection',
  'alert_vehicle as alertVehicle',
];

export function listFavourites(
  db: Database,
  userId: string
): Promise<Favourite[]> {
  return db('favourites')
    .where({ user_id: userId })
    .orderBy(['created_at', 'crossing_id'])
    .select(FAVOURITE_SELECTION);
}

export function findFavourite(
  db: Database,
  userId: string,
  crossingId: string
): Promise<Favourite | undefined> {
  return db('favourites')
    .where({ user_id: userId, crossing_id: crossingId })
    .first(FAVOURITE_SELECTION);
}

export async function upsertFavourite(
  db: Database,
  userId: string,
  favourite: Favourite,
  now: Date
): Promise<void> {
  const alertColumns = {
    alerts_on: favourite.alertsOn,
    alert_threshold_min: favourite.alertThresholdMin,
    alert_direction: favourite.alertDirection,
    alert_vehicle: favourite.alertVehicle,
  };
  await db('favourites')
    .insert({
      user_id: userId,
      crossing_id: favourite.crossingId,
      created_at: now,
      ...alertColumns,
    })
    .onConflict(['user_id', 'crossing_id'])
    .merge(alertColumns);
}

export async function deleteFavourite(
  db: Database,
  userId: string,
  crossingId: string
): Promise<void> {
  await db('favourites')
    .where({ user_id: userId, crossing_id: crossingId })
    .delete();
}
