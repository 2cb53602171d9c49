export async function up(knex) {
  await knex.schema.createTable('mutation_results', (table) => {
    table.uuid('user_id').notNullable().references('users.id').onDelete('CASCADE');
    table.text('id').notNullable();
    table.enum('status', ['applied', 'superseded', 'rejected']).notNullable();
    table.text('code');
    table.primary(['user_id', 'id']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('mutation_results');
}
