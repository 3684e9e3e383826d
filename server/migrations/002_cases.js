export const up = async knex => {
  await knex.schema.createTable('cases', table => {
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.uuid('org_id').notNullable().references('organizations.id');
    table.uuid('officer_id').notNullable().references('users.id').index();
    table.text('deal_number').notNullable();
    table
      .enu('status', [
        'assigned',
        'in_progress',
        'completed',
        'forwarded',
        'rework',
        'accepted',
      ])
      .notNullable()
      .defaultTo('assigned');
    table.text('rework_notes');
    table.double('expected_lat').notNullable();
    table.double('expected_lng').notNullable();
    table.text('expected_address').notNullable();
    table.text('borrower_name').notNullable();
    table.text('borrower_phone').notNullable();
    // Without a fixed scale, PostgreSQL returns a decimal as it was written.
    table.decimal('loan_amount', null).notNullable();
    table.decimal('rate_pct', null).notNullable();
    table.integer('tenure_months').notNullable();
    table.decimal('emi', null).notNullable();
    table.timestamp('forwarded_at');
    table.timestamp('created_at').notNullable().defaultTo(knex.fn.now());
    table.timestamp('updated_at').notNullable().defaultTo(knex.fn.now());
    table.integer('version').notNullable().defaultTo(1);
    table.unique(['org_id', 'deal_number'], {
      indexName: 'cases_deal_number_unique',
    });
    table.index(['org_id', 'status', 'forwarded_at']);
    table.index(['org_id', 'created_at']);
  });

  // One row for each current or former assignee of a case.
  await knex.schema.createTable('case_assignments', table => {
    table.uuid('case_id').references('cases.id');
    table.uuid('officer_id').references('users.id');
    table.bigInteger('sync_sequence').notNullable();
    table.primary(['case_id', 'officer_id']);
    table.index(['officer_id', 'sync_sequence']);
  });

  // The idempotency keys of complete and forward requests.
  await knex.schema.createTable('case_operations', table => {
    table.uuid('case_id').references('cases.id');
    table.uuid('operation_id');
    table.primary(['case_id', 'operation_id']);
  });

  await knex.schema.createTable('app_config', table => {
    table.text('min_version').notNullable();
    table.text('latest_version').notNullable();
    table.integer('match_radius_m').notNullable();
    table.integer('warn_radius_m').notNullable();
    table.text('currency_code').notNullable();
    table.text('android_store_url');
    table.text('ios_store_url');
  });
  await knex('app_config').insert({
    min_version: '1.0.0',
    latest_version: '1.0.0',
    match_radius_m: 200,
    warn_radius_m: 500,
    currency_code: 'INR',
  });
};

export const down = knex =>
  knex.raw('drop table app_config, case_operations, case_assignments, cases');
