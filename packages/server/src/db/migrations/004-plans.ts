// Confirmed purchases and operator grants, from which entitlements are derived.

import type { Knex } from 'knex';

import { addUserReference } from './columns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('purchases', table => {
    table.text('transaction_id').primary();
    addUserReference(table).index();
    table.enum('plan', ['weekend', 'trip', 'monthly', 'yearly']).notNullable();
    table.timestamp('purchased_at').notNullable();
    table.timestamp('period_ends_at').index();
    // Kept for subscriptions only, to ask the store about renewals.
    table.text('receipt');
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.dropTable('purchases');
}
