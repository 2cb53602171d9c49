export async function up(knex) {
  await knex.schema.createTable('subscriptions', (table) => {
    table.enum('store', ['appStore', 'googlePlay']).notNullable();
    table
      .text('original_transaction_id')
      .notNullable()
      .comment('On Google Play, the purchase token');
    table.uuid('user_id').notNullable().index().references('users.id').onDelete('CASCADE');
    table.text('product_id').notNullable();
    table.enum('status', ['active', 'expired', 'revoked']).notNullable();
    table.timestamp('expires_at').comment('Includes any grace period');
    table.boolean('is_auto_renewing').notNullable();
    table.primary(['store', 'original_transaction_id']);
  });

  await knex.schema.alterTable('users', (table) => {
    table.timestamp('subscription_check_due_at').comment('Null without a subscription');
  });
}

export async function down(knex) {
  await knex.schema.alterTable('users', (table) => table.dropColumn('subscription_check_due_at'));
  await knex.schema.dropTable('subscriptions');
}
