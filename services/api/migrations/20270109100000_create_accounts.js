export async function up(knex) {
  await knex.schema.createTable('users', (table) => {
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.text('auth_id').unique().comment('Subject of the Apple identity token');
    table.text('apple_refresh_token').comment('Encrypted with a key derived from AUTH_SECRET');
    table.text('email').unique();
    table.text('display_name').comment('Null until onboarding is complete');
    table.enum('role', ['member', 'staff']).notNullable().defaultTo('member');
    table.text('city');
    table.double('home_lat');
    table.double('home_lng');
    table.integer('xp_total').notNullable().defaultTo(0);
    table.timestamp('premium_until');
    table.timestamp('subscription_expires_at').comment('End of the active store subscription');
    table.boolean('free_year_granted').notNullable().defaultTo(false);
    table.bigInteger('sync_version').notNullable().defaultTo(1).comment('Version of this row');
    table
      .bigInteger('last_sync_version')
      .notNullable()
      .defaultTo(1)
      .comment('Highest version among all synced rows of this user');
    table.timestamps({ useTimestamps: true, defaultToNow: true });
    table.check('xp_total >= 0');
  });

  await knex.schema.createTable('sessions', (table) => {
    table.text('token_hash').primary();
    table.uuid('user_id').notNullable().index().references('users.id').onDelete('CASCADE');
    table.timestamp('expires_at').notNullable();
  });

  await knex.schema.createTable('email_codes', (table) => {
    table.text('email_hash').primary();
    table.text('code_hash');
    table.integer('attempt_count').notNullable().defaultTo(0);
    table.timestamp('sent_at');
    table.timestamp('expires_at');
    table.integer('send_count').notNullable().defaultTo(0);
    table.timestamp('window_ends_at').comment('End of the period that send_count covers');
  });

  await knex.schema.createTable('apple_nonces', (table) => {
    table.text('nonce').primary();
    table.timestamp('expires_at').notNullable();
  });
}

export async function down(knex) {
  await knex.schema
    .dropTable('apple_nonces')
    .dropTable('email_codes')
    .dropTable('sessions')
    .dropTable('users');
}
