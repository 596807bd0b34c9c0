// wait_days: the active inputs of each series, kind and local date, packed into
// two bytes each. Triggers keep it equal to wait_inputs in every transaction.

import type { Knex } from 'knex';

const KEY_COLUMNS = 'crossing_id, direction, vehicle, local_date, kind';

/**
 * `mergeFunction` combines a day's stored waits with those of `inputRows`. The
 * day of an active input always has a row, so a removal never inserts one. Rows
 * are written in key order, so concurrent statements cannot deadlock.
 */
function buildMergeStatement(
  inputRows: string,
  mergeFunction: 'append_packed_waits' | 'remove_packed_waits'
): string {
  return `
    INSERT INTO wait_days (${KEY_COLUMNS}, packed_waits)
    SELECT crossing_id, direction, vehicle,
           (joined_at AT TIME ZONE time_zone)::date, inputs.kind,
           string_agg(pack_wait(joined_at AT TIME ZONE time_zone, minutes), '')
    FROM ${inputRows} AS inputs JOIN crossings ON crossings.id = crossing_id
    WHERE inputs.status = 'active'
    GROUP BY 1, 2, 3, 4, 5
    ORDER BY 1, 2, 3, 4, 5
    ON CONFLICT (${KEY_COLUMNS}) DO UPDATE
    SET packed_waits = ${mergeFunction}(wait_days.packed_waits, excluded.packed_waits)`;
}

const PACKING_FUNCTIONS = `
  -- A big-endian 16-bit integer: the hour in 5 bits, then the minutes in 11.
  CREATE FUNCTION pack_wait(local_time timestamp, minutes smallint)
  RETURNS bytea LANGUAGE sql IMMUTABLE
  RETURN substring(
    int4send((date_part('hour', local_time)::int << 11) | minutes) FROM 3);

  CREATE FUNCTION append_packed_waits(stored bytea, added bytea)
  RETURNS bytea LANGUAGE sql IMMUTABLE
  RETURN stored || added;

  CREATE FUNCTION remove_packed_waits(stored bytea, removed bytea)
  RETURNS bytea LANGUAGE plpgsql IMMUTABLE AS $$
  DECLARE
    kept_length int := length(stored) - length(removed);
  BEGIN
    -- The usual case, which needs no query: undoing the latest append.
    IF substring(stored FROM kept_length + 1) = removed THEN
      RETURN substring(stored FOR kept_length);
    END IF;
    RETURN (
      SELECT coalesce(string_agg(packed_wait, ''), '') FROM (
        SELECT substring(stored FROM byte_index FOR 2) AS packed_wait
        FROM generate_series(1, length(stored), 2) AS byte_index
        EXCEPT ALL
        SELECT substring(removed FROM byte_index FOR 2)
        FROM generate_series(1, length(removed), 2) AS byte_index
      ) AS remaining);
  END $$`;

const INSERT_TRIGGER = `
  CREATE FUNCTION append_to_wait_days() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    ${buildMergeStatement('inserted_rows', 'append_packed_waits')};
    RETURN NULL;
  END $$;

  CREATE TRIGGER append_to_wait_days AFTER INSERT ON wait_inputs
  REFERENCING NEW TABLE AS inserted_rows
  FOR EACH STATEMENT EXECUTE FUNCTION append_to_wait_days()`;

const DELETE_TRIGGER = `
  CREATE FUNCTION remove_from_wait_days() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    ${buildMergeStatement('deleted_rows', 'remove_packed_waits')};
    RETURN NULL;
  END $$;

  CREATE TRIGGER remove_from_wait_days AFTER DELETE ON wait_inputs
  REFERENCING OLD TABLE AS deleted_rows
  FOR EACH STATEMENT EXECUTE FUNCTION remove_from_wait_days()`;

const UPDATE_TRIGGER = `
  CREATE FUNCTION amend_wait_days() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    ${buildMergeStatement('(SELECT OLD.*)', 'remove_packed_waits')};
    ${buildMergeStatement('(SELECT NEW.*)', 'append_packed_waits')};
    RETURN NULL;
  END $$;

  CREATE TRIGGER amend_wait_days
  AFTER UPDATE OF
    status, crossing_id, direction, vehicle, kind, joined_at, minutes
  ON wait_inputs FOR EACH ROW EXECUTE FUNCTION amend_wait_days()`;

const TIME_ZONE_TRIGGER = `
  CREATE FUNCTION rebuild_wait_days() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    LOCK wait_inputs IN SHARE MODE;
    DELETE FROM wait_days WHERE crossing_id = NEW.id;
    ${buildMergeStatement('(SELECT * FROM wait_inputs WHERE crossing_id = NEW.id)', 'append_packed_waits')};
    RETURN NULL;
  END $$;

  CREATE TRIGGER rebuild_wait_days AFTER UPDATE ON crossings
  FOR EACH ROW WHEN (OLD.time_zone <> NEW.time_zone)
  EXECUTE FUNCTION rebuild_wait_days()`;

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('wait_days', table => {
    table.text('crossing_id').notNullable();
    table.text('direction').notNullable();
    table.text('vehicle').notNullable();
    table.date('local_date').notNullable();
    table.text('kind').notNullable();
    table.binary('packed_waits').notNullable();
    table.primary(KEY_COLUMNS.split(', '));
  });
  await db.raw(PACKING_FUNCTIONS);
  await db.raw(INSERT_TRIGGER);
  await db.raw(DELETE_TRIGGER);
  await db.raw(UPDATE_TRIGGER);
  await db.raw(TIME_ZONE_TRIGGER);
}

export async function down(db: Knex): Promise<void> {
  await db.raw(
    `DROP FUNCTION rebuild_wait_days, amend_wait_days, append_to_wait_days,
       remove_from_wait_days, remove_packed_waits, append_packed_waits,
       pack_wait CASCADE`
  );
  await db.schema.dropTable('wait_days');
}
