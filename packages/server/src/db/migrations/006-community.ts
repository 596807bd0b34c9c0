// Reviews, blocks, flags and moderators' decisions.

import type { Knex } from 'knex';

import { addUserReference } from './columns';

async function createReviewTables(db: Knex): Promise<void> {
  await db.schema.createTable('reviews', table => {
    table.uuid('id').primary();
    // Orders pages. As a cursor it does not reveal `created_at`.
    table.bigIncrements('sequence', { primaryKey: false });
    table.text('crossing_id').notNullable().references('crossings.id');
    addUserReference(table);
    table.smallint('rating').checkBetween([1, 5]);
    table.text('comment').notNullable();
    table.specificType('photo_ids', 'uuid[]').notNullable();
    table.enum('status', ['visible', 'flagged', 'hidden']).notNullable();
    table.text('content_hash').notNullable();
    table.timestamp('created_at').notNullable();
    table.index(['crossing_id', 'sequence']);
    table.index(['user_id', 'crossing_id', 'sequence']);
  });

  // The count and sum of each user's latest visible rating.
  await db.schema.createTable('rating_totals', table => {
    table.text('crossing_id').primary().references('crossings.id');
    table.integer('rating_count').notNullable();
    table.integer('rating_sum').notNullable();
  });

  // Photos that may be in the photo store while no review refers to them.
  await db.schema.createTable('orphaned_photos', table => {
    table.uuid('id').primary();
    table.timestamp('created_at').notNullable();
  });

  await db.schema.createTable('rule_acceptances', table => {
    addUserReference(table).primary();
    table.timestamp('accepted_at').notNullable();
  });

  await db.schema.createTable('user_blocks', table => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    addUserReference(table);
    addUserReference(table, 'blocked_user_id').index();
    table.timestamp('created_at').notNullable();
    table.unique(['user_id', 'blocked_user_id']);
  });
}

async function createModerationTables(db: Knex): Promise<void> {
  // One row for each item that was ever flagged, filtered or decided.
  await db.schema.createTable('moderation_cases', table => {
    table.bigIncrements('id');
    table
      .uuid('review_id')
      .unique()
      .references('reviews.id')
      .onDelete('CASCADE');
    table
      .uuid('wait_input_id')
      .unique()
      .references('wait_inputs.id')
      .onUpdate('CASCADE')
      .onDelete('CASCADE');
    table.enum('state', ['open', 'held', 'kept', 'hidden']).notNullable();
    table.boolean('is_word_filter_match').notNullable().defaultTo(false);
    table.timestamp('updated_at').notNullable();
    table.check('num_nonnulls(review_id, wait_input_id) = 1');
    table.index(['state', 'updated_at']);
  });

  await db.schema.createTable('flags', table => {
    table
      .bigInteger('case_id')
      .references('moderation_cases.id')
      .onDelete('CASCADE');
    addUserReference(table).index();
    table.enum('reason', ['abusive', 'private', 'spam', 'wrong']);
    table.boolean('is_resolved').notNullable().defaultTo(false);
    table.timestamp('created_at').notNullable();
    table.primary(['case_id', 'user_id']);
  });

  await db.schema.createTable('moderation_decisions', table => {
    table.bigIncrements('id');
    table
      .bigInteger('case_id')
      .notNullable()
      .index()
      .references('moderation_cases.id')
      .onDelete('CASCADE');
    table
      .uuid('moderator_id')
      .index()
      .references('users.id')
      .onDelete('SET NULL');
    table.enum('decision', ['hide', 'keep']).notNullable();
    table.timestamp('decided_at').notNullable();
  });
}

export async function up(db: Knex): Promise<void> {
  await createReviewTables(db);
  await createModerationTables(db);
}

export async function down(db: Knex): Promise<void> {
  await db.schema
    .dropTable('moderation_decisions')
    .dropTable('flags')
    .dropTable('moderation_cases')
    .dropTable('user_blocks')
    .dropTable('rule_acceptances')
    .dropTable('orphaned_photos')
    .dropTable('rating_totals')
    .dropTable('reviews');
}
