export const up = async knex => {
  await knex.schema.createTable('organizations', table => {
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.text('name').notNullable().unique();
  });

  await knex.schema.createTable('users', table => {
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.uuid('org_id').notNullable().references('organizations.id').index();
    table.enu('role', ['officer', 'administrator', 'reviewer']).notNullable();
    table.text('name').notNullable();
    table.text('phone').notNullable();
    table.boolean('active').notNullable().defaultTo(true);
    table.bigInteger('last_sync_sequence').notNullable().defaultTo(0);
  });
  // A phone number identifies at most one active officer and one active staff member.
  await knex.raw(
    "create unique index users_phone_unique on users (phone, (role = 'officer')) where active",
  );

  await knex.schema.createTable('otp_codes', table => {
    table.uuid('user_id').primary().references('users.id');
    table.text('code_hash').notNullable();
    table.integer('attempt_count').notNullable();
    table.timestamp('expires_at').notNullable();
  });

  // rate-limiter-flexible defines these columns and their order.
  await knex.schema.createTable('rate_limits', table => {
    table.string('key').primary();
    table.integer('points').notNullable().defaultTo(0);
    table.bigInteger('expire');
  });

  await knex.schema.createTable('sign_ins', table => {
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.uuid('user_id').notNullable().references('users.id').index();
  });

  await knex.schema.createTable('tokens', table => {
    table.text('token_hash').primary();
    table
      .uuid('sign_in_id')
      .notNullable()
      .references('sign_ins.id')
      .onDelete('cascade')
      .index();
    table.enu('kind', ['access', 'refresh', 'staff']).notNullable();
    table.integer('generation').notNullable();
    table.timestamp('expires_at').notNullable();
  });

  await knex.schema.createTable('api_keys', table => {
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.uuid('org_id').notNullable().references('organizations.id');
    table.text('name').notNullable();
    table.enu('role', ['administrator', 'reviewer']).notNullable();
    table.text('key_hash').notNullable().unique();
    table.timestamp('created_at').notNullable().defaultTo(knex.fn.now());
    table.timestamp('revoked_at');
  });
};

export const down = knex =>
  knex.raw(
    'drop table api_keys, tokens, sign_ins, rate_limits, otp_codes, users, organizations',
  );
