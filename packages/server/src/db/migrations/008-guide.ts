// Country facts with their corrections, fuel prices, rates and feed statuses.

import type { Knex } from 'knex';

const ORIGINS = ['release', 'feed', 'operator'];

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('countries', table => {
    table.text('iso2').primary();
    table.json('facts').notNullable();
    table.date('compiled_on').notNullable();
  });

  await db.schema.createTable('country_corrections', table => {
    table.text('iso2').notNullable().references('countries.iso2');
    table.text('section').notNullable();
    table.text('field').notNullable();
    table.json('value').notNullable();
    table.text('source').notNullable();
    table.date('date').notNullable();
    table.primary(['iso2', 'section', 'field']);
  });

  await db.schema.createTable('fuel_prices', table => {
    table.text('iso2').notNullable().references('countries.iso2');
    table.text('fuel').notNullable();
    table.decimal('price', null).notNullable().checkPositive();
    table.text('currency').notNullable();
    table.text('unit').notNullable();
    table.date('date').notNullable();
    table.text('kind').notNullable();
    table.text('source').notNullable();
    table.enum('origin', ORIGINS).notNullable();
    table.primary(['iso2', 'fuel']);
  });

  await db.schema.createTable('rates', table => {
    table.text('base').notNullable();
    table.text('quote').primary();
    table.decimal('rate', null).notNullable().checkPositive();
    table.date('date').notNullable();
    table.text('source').notNullable();
    table.enum('origin', ORIGINS).notNullable();
  });

  await db.schema.createTable('feed_statuses', table => {
    table.text('feed').primary();
    table.timestamp('attempted_at').notNullable();
    table.timestamp('succeeded_at');
    table.text('error');
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema
    .dropTable('feed_statuses')
    .dropTable('rates')
    .dropTable('fuel_prices')
    .dropTable('country_corrections')
    .dropTable('countries');
}
