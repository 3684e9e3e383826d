export const up = async knex => {
  await knex.schema.createTable('audit_log', table => {
    table.bigIncrements('id');
    table.uuid('org_id');
    table.uuid('case_id').index();
    table
      .enu('actor_type', ['officer', 'staff', 'api_key', 'cli'])
      .notNullable();
    table.uuid('actor_id');
    table.text('actor_name').notNullable();
    table.text('action').notNullable();
    table.jsonb('details').notNullable();
    table.timestamp('created_at').notNullable().defaultTo(knex.fn.now());
  });

  await knex.raw(`
    create function reject_audit_log_change() returns trigger language plpgsql as $$
    begin
      raise exception 'audit_log is append-only: % is not allowed', tg_op;
    end $$;

    create trigger audit_log_append_only
      before update or delete or truncate on audit_log
      execute function reject_audit_log_change();
  `);
};

export const down = knex =>
  knex.raw('drop table audit_log; drop function reject_audit_log_change');
