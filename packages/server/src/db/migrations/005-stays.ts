// Schengen stays, the ids of deleted ones, and each user's reminder state.

import type { Knex } from 'knex';

import { addUserReference } from './columns';

function addSyncColumns(table: Knex.CreateTableBuilder): void {
  addUserReference(table);
  // Increases with each change by one user, across both tables.
  table.integer('change_number').notNullable();
  table.index(['user_id', 'change_number']);
}

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('stays', table => {
    table.uuid('id').primary();
    addSyncColumns(table);
    table.uuid('version').notNullable();
    table.date('entry_date').notNullable();
    table.date('exit_date');
    table.date('confirmed_through').notNullable();
    table.text('entry_crossing_id').references('crossings.id');
    table.text('exit_crossing_id').references('crossings.id');
    table.text('note').notNullable();
    table.boolean('has_permit').notNullable();
    table.enum('source', ['manual', 'report']).notNullable();
    table.check('exit_date >= entry_date');
  });

  await db.schema.createTable('stay_tombstones', table => {
    table.uuid('id').notNullable();
    addSyncColumns(table);
    table.primary(['user_id', 'id']);
  });

  await db.schema.createTable('reminder_states', table => {
    addUserReference(table).primary();
    table.date('last_sent_on');
    table.boolean('was_reminded_outside').notNullable();
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema
    .dropTable('reminder_states')
    .dropTable('stay_tombstones')
    .dropTable('stays');
}
