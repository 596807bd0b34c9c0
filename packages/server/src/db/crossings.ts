// Queries on crossings, their operator corrections and their throughputs.

import type {
  Crossing,
  CrossingStatus,
  ListedHours,
  Vehicle,
} from '@wayover/shared';

import type { Database } from './connection';

/** Null restores the shipped value, and undefined leaves a field unchanged. */
export interface CrossingCorrection {
  status?: CrossingStatus | null;
  hours?: ListedHours | null;
}

/** Writes the shipped values only, so corrections survive. */
export async function upsertCrossings(
  db: Database,
  crossings: Crossing[]
): Promise<void> {
  const rows = crossings.map(crossing => ({
    id: crossing.id,
    name: crossing.name,
    alt_names: crossing.altNames,
    country_a: crossing.countryA,
    country_b: crossing.countryB,
    lat: crossing.lat,
    lng: crossing.lng,
    vehicle_types: crossing.vehicleTypes,
    time_zone: crossing.timeZone,
    kind: crossing.kind,
    status: crossing.status,
    hours: crossing.hours,
  }));
  // Merging `id` would lock each row against every foreign key check.
  const mergedColumns = Object.keys(rows[0]!).filter(name => name !== 'id');
  await db('crossings').insert(rows).onConflict('id').merge(mergedColumns);
}

export function listCrossings(db: Database): Promise<Crossing[]> {
  return db('crossings')
    .orderBy('id')
    .select(
      'id',
      'name',
      'alt_names as altNames',
      'country_a as countryA',
      'country_b as countryB',
      'lat',
      'lng',
      'vehicle_types as vehicleTypes',
      'time_zone as timeZone',
      'kind',
      db.raw(`kind = 'internal' AS "schengenInternal"`),
      db.raw('coalesce(corrected_status, status) AS status'),
      db.raw('coalesce(corrected_hours, hours) AS hours'),
      db.raw(
        `(SELECT coalesce(jsonb_object_agg(vehicle, throughput), '{}')
          FROM crossing_throughputs WHERE crossing_id = crossings.id) AS throughput`
      )
    );
}

export async function updateCorrection(
  db: Database,
  crossingId: string,
  { status, hours }: CrossingCorrection
): Promise<void> {
  await db('crossings')
    .where({ id: crossingId })
    .update({ corrected_status: status, corrected_hours: hours });
}

/** A null `throughput` restores the default. */
export async function updateThroughput(
  db: Database,
  crossingId: string,
  vehicle: Vehicle,
  throughput: number | null
): Promise<void> {
  const key = { crossing_id: crossingId, vehicle };
  if (throughput === null) {
    await db('crossing_throughputs').where(key).delete();
    return;
  }
  await db('crossing_throughputs')
    .insert({ ...key, throughput })
    .onConflict(['crossing_id', 'vehicle'])
    .merge();
}
