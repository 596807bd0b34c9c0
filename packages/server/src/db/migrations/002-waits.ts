// Crossings, wait inputs (reports and readings), estimates and favourites.

import type { Knex } from 'knex';

import { addUserReference } from './columns';

const DIRECTIONS = ['AtoB', 'BtoA'];
const VEHICLES = ['car', 'truck', 'bus'];
const CROSSING_STATUSES = ['open', 'closed', 'unknown'];

// A VOLATILE function takes a new snapshot when it runs. Called after a row lock
// in the same statement, it sees what the lock's previous holder committed.
const LIST_ESTIMATE_INPUTS_FUNCTION = `
  CREATE FUNCTION list_estimate_inputs(
    series estimates, start_time timestamptz, end_time timestamptz)
  RETURNS json LANGUAGE plpgsql VOLATILE AS $$
  BEGIN
    RETURN (
      SELECT coalesce(json_agg(json_build_object(
        'kind', kind, 'minutes', minutes,
        'timeMs', floor(extract(epoch FROM effective_at) * 1000))), '[]')
      FROM wait_inputs
      WHERE (crossing_id, direction, vehicle)
          = (series.crossing_id, series.direction, series.vehicle)
        AND status = 'active' AND effective_at BETWEEN start_time AND end_time);
  END $$`;

function addSeriesColumns(table: Knex.CreateTableBuilder): void {
  table.text('crossing_id').notNullable().references('crossings.id');
  table.enum('direction', DIRECTIONS).notNullable();
  table.enum('vehicle', VEHICLES).notNullable();
}

async function createCrossingTables(db: Knex): Promise<void> {
  await db.schema.createTable('crossings', table => {
    table.text('id').primary();
    table.text('name').notNullable();
    table.specificType('alt_names', 'text[]').notNullable();
    table.text('country_a').notNullable();
    table.text('country_b').notNullable();
    table.double('lat').notNullable();
    table.double('lng').notNullable();
    table.specificType('vehicle_types', 'text[]').notNullable();
    table.text('time_zone').notNullable();
    table.enum('kind', ['external', 'internal', 'non-schengen']).notNullable();
    table.enum('status', CROSSING_STATUSES).notNullable();
    table.jsonb('hours');
    // Set by operators. A deploy overwrites only the columns above.
    table.enum('corrected_status', CROSSING_STATUSES);
    table.jsonb('corrected_hours');
  });

  await db.schema.createTable('crossing_throughputs', table => {
    table.text('crossing_id').notNullable().references('crossings.id');
    table.enum('vehicle', VEHICLES).notNullable();
    table.double('throughput').notNullable().checkPositive();
    table.primary(['crossing_id', 'vehicle']);
  });
}

async function createInputTables(db: Knex): Promise<void> {
  await db.schema.createTable('wait_inputs', table => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.uuid('user_id').references('users.id').onDelete('SET NULL');
    // A reading has its observedAt in both; a report has joinedAt and crossedAt.
    table.timestamp('joined_at').notNullable();
    table.timestamp('observed_at').notNullable();
    table.timestamp('created_at').notNullable();
    table.specificType(
      'effective_at',
      'timestamptz GENERATED ALWAYS AS (LEAST(observed_at, created_at)) STORED'
    );
    table.double('throughput');
    table.smallint('minutes').notNullable().checkBetween([0, 1440]);
    table.smallint('cars_queueing');
    table.smallint('lanes_open');
    table.enum('kind', ['report', 'reading']).notNullable();
    addSeriesColumns(table);
    table
      .enum('status', ['active', 'flagged', 'hidden', 'withdrawn'])
      .notNullable()
      .defaultTo('active');
    table.text('source');
    table.check(
      `num_nonnulls(cars_queueing, lanes_open, throughput)
         = CASE kind WHEN 'reading' THEN 3 ELSE 0 END`,
      [],
      'wait_inputs_reading_columns_check'
    );

    table.index('effective_at');
    table.index(
      ['crossing_id', 'direction', 'vehicle', 'effective_at'],
      'wait_inputs_series_effective_at_index'
    );
    table.index(['user_id', 'created_at'], 'wait_inputs_author_index', {
      predicate: db.whereNotNull('user_id'),
    });
  });

  await db.schema.createTable('wait_imports', table => {
    table.text('content_hash').primary();
    table.text('source').notNullable();
  });
}

export async function up(db: Knex): Promise<void> {
  await createCrossingTables(db);
  await createInputTables(db);

  // Every series has a row from the start, so that writers can lock it.
  await db.schema.createTable('estimates', table => {
    addSeriesColumns(table);
    table.smallint('minutes');
    table.primary(['crossing_id', 'direction', 'vehicle']);
  });
  await db.raw(LIST_ESTIMATE_INPUTS_FUNCTION);

  await db.schema.createTable('favourites', table => {
    addUserReference(table);
    table.text('crossing_id').notNullable().references('crossings.id');
    table.boolean('alerts_on').notNullable().defaultTo(false);
    table.smallint('alert_threshold_min').notNullable().defaultTo(30);
    table.enum('alert_direction', DIRECTIONS);
    table.enum('alert_vehicle', VEHICLES).notNullable().defaultTo('car');
    table.timestamp('created_at').notNullable();
    table.primary(['user_id', 'crossing_id']);
  });
}

export async function down(db: Knex): Promise<void> {
  await db.raw('DROP FUNCTION list_estimate_inputs');
  await db.schema
    .dropTable('favourites')
    .dropTable('estimates')
    .dropTable('wait_imports')
    .dropTable('wait_inputs')
    .dropTable('crossing_throughputs')
    .dropTable('crossings');
}
