export async function up(knex) {
  await knex.schema.alterTable('mutation_results', (table) => {
    table.timestamp('created_at').notNullable().defaultTo(knex.fn.now()).index();
  });
}

export async function down(knex) {
  await knex.schema.alterTable('mutation_results', (table) => table.dropColumn('created_at'));
}
