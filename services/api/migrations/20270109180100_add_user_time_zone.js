export async function up(knex) {
  await knex.schema.alterTable('users', (table) => {
    table
      .text('time_zone')
      .notNullable()
      .defaultTo('UTC')
      .comment('Given at onboarding; the default for requests that name none');
  });
}

export async function down(knex) {
  await knex.schema.alterTable('users', (table) => table.dropColumn('time_zone'));
}
