export const up = async knex => {
  await knex.schema.createTable('sessions', table => {
    table.uuid('id').primary();
    table.uuid('case_id').notNullable().references('cases.id').index();
    table.uuid('officer_id').notNullable().references('users.id');
    table.timestamp('started_at').notNullable();
    table.double('start_lat').notNullable();
    table.double('start_lng').notNullable();
    table.double('start_accuracy_m').notNullable();
    table.timestamp('ended_at');
    table.double('end_lat');
    table.double('end_lng');
    table.double('end_accuracy_m');
    table.double('duration_ms');
    table.double('distance_start_m').notNullable();
    table.enu('location_check', ['pass', 'warn', 'fail']).notNullable();
    // No foreign key: a session can arrive before its audio.
    table.uuid('audio_media_id');
    table.integer('audio_chunk_count').notNullable();
    table.jsonb('audio_gaps').notNullable();
    table.timestamp('consent_confirmed_at');
    table.text('notes');
    table.boolean('is_location_mocked').notNullable();
    table.boolean('was_interrupted').notNullable();
    table.double('clock_skew_ms').notNullable();
  });

  await knex.schema.createTable('media', table => {
    table.uuid('id').primary();
    table.uuid('case_id').notNullable().references('cases.id').index();
    table.uuid('session_id').references('sessions.id');
    table.uuid('officer_id').notNullable().references('users.id');
    table.enu('kind', ['audio', 'photo', 'document']).notNullable();
    table
      .enu('section', ['business', 'residence', 'mortgage', 'other', 'none'])
      .notNullable();
    table.boolean('collateral').notNullable();
    table
      .enu('source', ['camera', 'gallery', 'file', 'recorder'])
      .notNullable();
    table.double('lat');
    table.double('lng');
    table.double('accuracy_m');
    table.boolean('is_location_mocked').notNullable().defaultTo(false);
    table.timestamp('location_fixed_at');
    table.timestamp('captured_at').notNullable();
    table.text('title');
    table.boolean('deleted').notNullable().defaultTo(false);
  });

  await knex.schema.createTable('media_files', table => {
    table.uuid('media_id').references('media.id');
    table.integer('chunk_index');
    table.integer('size_bytes').notNullable();
    table.text('sha256').notNullable().index();
    table.text('mime').notNullable();
    table.double('duration_ms');
    table.text('remote_key');
    table.primary(['media_id', 'chunk_index']);
  });

  // Deleted media whose files the periodic clean-up removes a second time.
  await knex.schema.createTable('pending_file_removals', table => {
    table.uuid('media_id').primary().references('media.id');
    table.timestamp('created_at').notNullable().defaultTo(knex.fn.now());
  });
};

export const down = knex =>
  knex.raw('drop table pending_file_removals, media_files, media, sessions');
