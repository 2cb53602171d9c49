function addUserColumn(table) {
  table.uuid('user_id').notNullable().references('users.id').onDelete('CASCADE');
}

export async function up(knex) {
  await knex.schema.createTable('ai_messages', (table) => {
    addUserColumn(table);
    table.uuid('id').notNullable().defaultTo(knex.fn.uuid());
    table.bigIncrements('sequence', { primaryKey: false });
    table.enum('role', ['user', 'assistant']).notNullable();
    table.uuid('reply_to_id').comment('On an assistant message, the user message that it answers');
    table.text('content').notNullable();
    table.jsonb('sources');
    table.boolean('is_stopped').notNullable().defaultTo(false);
    table.timestamp('created_at').notNullable();
    table.primary(['user_id', 'id']);
    table.unique(['user_id', 'reply_to_id']);
    table.index(['user_id', 'sequence']);
  });

  await knex.schema.createTable('ai_usage', (table) => {
    table.comment('Replies on the latest day of use; clearing ai_messages leaves it unchanged');
    addUserColumn(table);
    table.date('date').notNullable();
    table.text('time_zone').notNullable();
    table.integer('message_count').notNullable();
    table.primary(['user_id']);
  });

  await knex.schema.createTable('ai_reservations', (table) => {
    table.comment('Quota held by replies in progress');
    addUserColumn(table);
    table.uuid('message_id').notNullable();
    table.timestamp('expires_at').notNullable();
    table.primary(['user_id', 'message_id']);
  });

  await knex.schema.createTable('ai_reports', (table) => {
    table.comment('Copies of reported replies: the only Future Self content that staff can read');
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.bigIncrements('sequence', { primaryKey: false }).index();
    addUserColumn(table);
    table.uuid('exchange_id').notNullable().comment('Id of the user message that was answered');
    table.text('reply').notNullable();
    table.jsonb('sources').notNullable();
    table.text('reason').notNullable();
    table.timestamp('created_at').notNullable().defaultTo(knex.fn.now());
    table.unique(['user_id', 'exchange_id']);
  });
}

export async function down(knex) {
  await knex.schema
    .dropTable('ai_reports')
    .dropTable('ai_reservations')
    .dropTable('ai_usage')
    .dropTable('ai_messages');
}
