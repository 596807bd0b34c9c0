// What each subscriber was last told about a crossing, and when.

import type { Knex } from 'knex';

import { addUserReference } from './columns';

const THRESHOLD_INDEX = 'favourites_alert_threshold_index';

export async function up(db: Knex): Promise<void> {
  // Separate from favourites, so that removing a star does not reset the cooldown.
  await db.schema.createTable('alert_states', table => {
    table.text('crossing_id').notNullable().references('crossings.id');
    addUserReference(table).index();
    table.specificType('above_directions', 'text[]').notNullable();
    table.timestamp('notified_at');
    table.primary(['crossing_id', 'user_id']);
  });

  await db.schema.alterTable('favourites', table => {
    table.index(
      ['crossing_id', 'alert_vehicle', 'alert_threshold_min'],
      THRESHOLD_INDEX,
      { predicate: db.whereRaw('alerts_on') }
    );
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.alterTable('favourites', table =>
    table.dropIndex([], THRESHOLD_INDEX)
  );
  await db.schema.dropTable('alert_states');
}
