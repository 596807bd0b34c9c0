// What must hold after the faults. Each recount is plain SQL on the raw rows.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DIRECTIONS, getSeriesKey } from '@wayover/shared';

import { createApiClient } from '../support/apiClient';
import { CROSSING_IDS } from './workload';

const indexMinutes = rows =>
  Object.fromEntries(rows.map(row => [getSeriesKey(row), row.minutes]));

export async function assertWritesStoredOnce(
  db,
  { acknowledged, withdrawnIds }
) {
  for (const [table, ids] of Object.entries(acknowledged)) {
    assert.deepEqual((await db(table).pluck('id')).sort(), ids.toSorted());
  }
  assert.deepEqual(
    (await db('wait_inputs').where({ status: 'withdrawn' }).pluck('id')).sort(),
    withdrawnIds.toSorted()
  );
}

export async function assertEstimatesEqualRecount(db, url) {
  const { rows } = await db.raw(`
    SELECT crossing_id AS "crossingId", direction, vehicle,
           round(round(sum(weight * minutes) / sum(weight), 6))::int AS minutes
    FROM wait_inputs, exp(extract(epoch FROM effective_at - now()) / 3600) AS weight
    WHERE status = 'active'
    GROUP BY 1, 2, 3`);
  const { body } = await createApiClient(url).get('/v1/estimates').expect(200);
  assert.deepEqual(indexMinutes(body.estimates), indexMinutes(rows));
}

export async function assertTrendsEqualRecount(db, url, token) {
  for (const crossingId of CROSSING_IDS) {
    for (const direction of DIRECTIONS) {
      const { rows } = await db.raw(
        `SELECT extract(hour FROM joined_at AT TIME ZONE time_zone)::int AS key,
                count(*)::int AS count, round(avg(minutes), 2)::float8 AS "meanMinutes"
         FROM wait_inputs JOIN crossings ON crossings.id = crossing_id
         WHERE wait_inputs.status = 'active' AND crossing_id = ? AND direction = ?
         GROUP BY 1 ORDER BY 1`,
        [crossingId, direction]
      );
      // The workload asks for 7 days, so this answer cannot be a cached one.
      const { body } = await createApiClient(url, token)
        .get(`/v1/crossings/${crossingId}/trends`)
        .query({ direction, vehicle: 'car', range: 30, groupBy: 'hour' })
        .expect(200);
      const buckets = body.buckets
        .filter(bucket => bucket.count > 0)
        .map(({ key, count, meanMinutes }) => ({ key, count, meanMinutes }));
      assert.deepEqual(buckets, rows);
    }
  }
}

export async function computeTableChecksums(db) {
  const checksums = {};
  for (const table of await db('pg_tables')
    .where({ schemaname: 'public' })
    .pluck('tablename')) {
    const { rows } = await db.raw(
      `SELECT md5(string_agg(t::text, '' ORDER BY t::text)) FROM ?? t`,
      [table]
    );
    checksums[table] = rows[0].md5;
  }
  return checksums;
}

/** Runs the commands of docs/production.md between two environments. */
export async function backUpAndRestore(source, target) {
  const cwd = await mkdtemp(path.join(tmpdir(), 'wayover-backup-'));
  const runCommand = (command, ...args) => execFileSync(command, args, { cwd });
  runCommand(
    'pg_dump',
    '--format=custom',
    '--file=wayover.dump',
    source.DATABASE_URL
  );
  runCommand('tar', '-cf', 'photos.tar', '-C', source.PHOTO_DIRECTORY, '.');
  await mkdir(target.PHOTO_DIRECTORY);
  runCommand(
    'pg_restore',
    '--no-owner',
    '--exit-on-error',
    `--dbname=${target.DATABASE_URL}`,
    'wayover.dump'
  );
  runCommand('tar', '-xf', 'photos.tar', '-C', target.PHOTO_DIRECTORY);
  await rm(cwd, { recursive: true });
}

export async function assertListedPhotosAreServed(url) {
  const api = createApiClient(url);
  const photos = [];
  for (const crossingId of CROSSING_IDS) {
    const { body } = await api
      .get(`/v1/crossings/${crossingId}/reviews`)
      .expect(200);
    photos.push(...body.reviews.flatMap(review => review.photoUrls));
  }
  assert(photos.length > 0, 'No listed review has a photo');
  for (const photoUrl of photos) await api.get(photoUrl).expect(200);
}
