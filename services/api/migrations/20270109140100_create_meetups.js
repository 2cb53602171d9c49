export async function up(knex) {
  await knex.schema.createTable('meetups', (table) => {
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table
      .uuid('pocket_id')
      .index()
      .references('pockets.id')
      .onDelete('SET NULL')
      .comment('Null once the Pocket is deleted');
    table.text('title').notNullable();
    table.text('description').notNullable().defaultTo('');
    table.timestamp('starts_at').notNullable().index();
    table.text('time_zone').notNullable().comment('IANA time zone of the venue');
    table.text('venue_name').notNullable();
    table.text('venue_address').notNullable().defaultTo('');
    table.double('lat').notNullable();
    table.double('lng').notNullable();
    table.integer('capacity').notNullable();
    table.timestamp('cancelled_at');
    table.uuid('created_by').index().references('users.id').onDelete('SET NULL');
  });

  await knex.schema.createTable('rsvps', (table) => {
    table.uuid('meetup_id').notNullable().references('meetups.id').onDelete('CASCADE');
    table.uuid('user_id').notNullable().index().references('users.id').onDelete('CASCADE');
    table.enum('status', ['going', 'not']).notNullable();
    table.timestamp('responded_at').notNullable().defaultTo(knex.fn.now());
    table.primary(['meetup_id', 'user_id']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('rsvps').dropTable('meetups');
}
