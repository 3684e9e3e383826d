import {getNextStatus} from '@doorstep/domain/caseStatus.js';
import {groupBy} from '../collections.js';
import {toColumnList, toJsonRow} from '../database/naming.js';
import {prepareStatement} from '../database/queries.js';
import {errors} from '../errors.js';
import {createAuditRow} from './audit.js';
import {CASE_COLUMNS, CASE_VALUE_FIELDS} from './caseAccess.js';

/*
 * Puts the cases in `changed` into the next sync of `:officerId`. Each officer has a counter,
 * and a changed case takes its next value. The counter's row stays locked until the commit, so
 * an officer's sequence numbers commit in order and a sync cursor never skips a change.
 */
const SYNC_SEQUENCE_SQL = `
  counter as (
    update users set last_sync_sequence = last_sync_sequence + (select count(*) from changed)
    where id = :officerId and exists (select from changed)
    returning id, last_sync_sequence
  ),
  assignments as (
    insert into case_assignments (case_id, officer_id, sync_sequence)
    select changed.id, counter.id, counter.last_sync_sequence - row_number() over () + 1
    from counter, changed
    on conflict (case_id, officer_id) do update set sync_sequence = excluded.sync_sequence
  )`;

const advanceOfficerSequence = prepareStatement(`
  with changed as (select unnest(cast(:caseIds as uuid[])) as id), ${SYNC_SEQUENCE_SQL}
  select from counter`);

/** Puts `cases` (`{id, officerId}`) into their officers' next sync, and records the assignments. */
export const advanceSyncSequences = async (transaction, cases) => {
  const casesByOfficerId = groupBy(cases, 'officerId');
  // A fixed lock order prevents deadlocks between transactions that involve several officers.
  for (const officerId of [...casesByOfficerId.keys()].sort()) {
    const caseIds = casesByOfficerId.get(officerId).map(({id}) => id);
    await advanceOfficerSequence(transaction, {officerId, caseIds});
  }
};

/** Returns the SQL of a write that inserts `fields` of the `toJsonRow` binding named `table`. */
export const buildInsertSql = (table, fields) => `
  insert into ${table} (${toColumnList(fields)})
  select ${toColumnList(fields)} from jsonb_populate_record(cast(null as ${table}), :${table})
  where exists (select from changed)`;

const AUDIT_SQL = buildInsertSql('audit_log', [
  'orgId',
  'caseId',
  'actorType',
  'actorId',
  'actorName',
  'action',
  'details',
]);

/**
 * Returns a function that changes a case in one statement: it applies `values`, increments the
 * version, runs `writes`, adds the audit entry and marks the case for sync. It resolves the new
 * case, or undefined, with nothing written, when the case no longer has the version that was read.
 *
 * So rules that were checked on an unlocked read still hold at the write. Uploads rely on that
 * and repeat their read, which takes far fewer round trips than a transaction with a lock.
 *
 * @param {string[]} writes SQL with `:named` bindings, conditional on `exists (select from changed)`.
 */
export const prepareCaseChange = writes => {
  const valueColumns = toColumnList(CASE_VALUE_FIELDS);
  const runStatement = prepareStatement(`
    with changed as (
      update cases set
        (${valueColumns}) = (select ${valueColumns} from jsonb_populate_record(cases, :values)),
        version = version + 1,
        updated_at = now()
      where id = :id and version = :version
      returning ${toColumnList(CASE_COLUMNS)}
    ),
    ${[...writes, AUDIT_SQL].map((sql, index) => `write${index} as (${sql}),`).join('')}
    ${SYNC_SEQUENCE_SQL}
    select * from changed`);

  return async (database, actor, {id, officerId, version}, change) => {
    const {action, details, values = {}, bindings} = change;
    const auditRow = createAuditRow(actor, {action, caseId: id, details});
    const [changedCase] = await runStatement(database, {
      id,
      officerId,
      version,
      values: toJsonRow(values),
      audit_log: toJsonRow(auditRow),
      ...bindings,
    });
    return changedCase;
  };
};

/** Records `{action, details, values}` for a locked case, and resolves the new case. */
export const recordCaseChange = prepareCaseChange([]);

/** Returns the case's status after `event`, or throws `invalid_status`. */
export const requireNextStatus = (loanCase, event) => {
  const status = getNextStatus(loanCase.status, event);
  if (status === null) {
    throw errors.invalidStatus(loanCase.status);
  }
  return status;
};
