export async function up(knex) {
  await knex.schema.createTable('pockets', (table) => {
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.text('name').notNullable();
    table.text('city').notNullable().defaultTo('').comment('Name of the place at lat and lng');
    table.double('lat').notNullable().index();
    table.double('lng').notNullable();
    table.integer('radius_km').notNullable();
    table.timestamp('created_at').notNullable().defaultTo(knex.fn.now());
  });

  await knex.schema.createTable('pocket_members', (table) => {
    table.uuid('pocket_id').notNullable().references('pockets.id').onDelete('CASCADE');
    table.uuid('user_id').notNullable().index().references('users.id').onDelete('CASCADE');
    table.timestamp('joined_at').notNullable().defaultTo(knex.fn.now());
    table.primary(['pocket_id', 'user_id']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('pocket_members').dropTable('pockets');
}
