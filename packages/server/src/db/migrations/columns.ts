// Columns that several migrations add. A change here alters applied migrations.

import type { Knex } from 'knex';

/** The row is deleted with its user. */
export function addUserReference(
  table: Knex.CreateTableBuilder,
  column = 'user_id'
): Knex.ColumnBuilder {
  const builder = table.uuid(column).notNullable();
  table.foreign(column).references('users.id').onDelete('CASCADE');
  return builder;
}
