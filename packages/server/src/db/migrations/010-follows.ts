// The series that each sign-in follows on its lock screen.

import type { Knex } from 'knex';

import { addUserReference } from './columns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('follows', table => {
    table
      .uuid('session_id')
      .primary()
      .references('sessions.id')
      .onDelete('CASCADE');
    table.uuid('id').notNullable();
    addUserReference(table).index();
    table.text('crossing_id').notNullable().references('crossings.id');
    table.enum('direction', ['AtoB', 'BtoA']).notNullable();
    table.enum('vehicle', ['car', 'truck', 'bus']).notNullable();
    table.timestamp('started_at').notNullable();
    table.text('time_zone').notNullable();
    table.text('activity_token');
    // Identifies the state that was last pushed. Null before the first push.
    table.text('sent_state_key');
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.dropTable('follows');
}
