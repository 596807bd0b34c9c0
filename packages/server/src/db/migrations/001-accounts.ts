// Users, their sign-in codes, sessions and entitlements.

import type { Knex } from 'knex';

import { addUserReference } from './columns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('users', table => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.text('email').notNullable().unique();
    table.text('display_name').notNullable().defaultTo('');
    table.text('home_currency').notNullable().defaultTo('EUR');
    table
      .enum('passport_type', ['schengen', 'other'])
      .notNullable()
      .defaultTo('other');
    table.smallint('reminder_lead_days').notNullable().defaultTo(7);
    table.text('time_zone').notNullable().defaultTo('Europe/Brussels');
    table.enum('role', ['user', 'moderator']).notNullable().defaultTo('user');
    table.timestamp('suspended_at');
    table.timestamp('created_at').notNullable();
  });

  // The addresses of accounts that were deleted while suspended.
  await db.schema.createTable('suspended_addresses', table => {
    table.text('address_hash').primary();
    table.timestamp('expires_at').notNullable();
  });

  await db.schema.createTable('sign_in_codes', table => {
    table.bigIncrements('id');
    table.text('email').notNullable().index();
    table.text('code_hash').notNullable();
    table.smallint('attempts_left').notNullable();
    table.timestamp('created_at').notNullable();
  });

  await db.schema.createTable('sessions', table => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    addUserReference(table).index();
    table.timestamp('created_at').notNullable();
    table.timestamp('expires_at').notNullable();
  });

  await db.schema.createTable('entitlements', table => {
    addUserReference(table).primary();
    table.enum('plan', ['weekend', 'trip', 'monthly', 'yearly']).notNullable();
    table.timestamp('expires_at').notNullable();
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema
    .dropTable('entitlements')
    .dropTable('sessions')
    .dropTable('sign_in_codes')
    .dropTable('suspended_addresses')
    .dropTable('users');
}
