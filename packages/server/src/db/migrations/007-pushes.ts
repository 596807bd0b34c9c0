// Push tokens, and the pushes that wait for delivery or were recently sent.

import type { Knex } from 'knex';

import { addUserReference } from './columns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('devices', table => {
    table.text('token').primary();
    addUserReference(table).index();
    table
      .uuid('session_id')
      .notNullable()
      .unique()
      .references('sessions.id')
      .onDelete('CASCADE');
  });

  await db.schema.createTable('pushes', table => {
    table.bigIncrements('id');
    addUserReference(table).index();
    table.text('title').notNullable();
    table.text('body').notNullable();
    table.jsonb('data').notNullable();
    table
      .enum('status', ['pending', 'sent', 'dropped'])
      .notNullable()
      .defaultTo('pending');
    table.timestamp('created_at').notNullable();
    table.timestamp('expires_at').notNullable();
    table.index('id', 'pushes_pending_index', {
      predicate: db.whereRaw("status = 'pending'"),
    });
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.dropTable('pushes').dropTable('devices');
}
