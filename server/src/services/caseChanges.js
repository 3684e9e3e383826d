import {getNextStatus} from '@doorstep/domain/caseStatus.js';
import {groupBy} from '../collections.js';
import {runPrepared} from '../database/queries.js';
import {errors} from '../errors.js';
import {writeAuditEntry} from './audit.js';
import {CASE_COLUMNS} from './caseAccess.js';

/*
 * Each officer has a counter, and a changed case takes its next value as `sync_sequence`.
 * The counter's row stays locked until the commit, so an officer's sequence numbers commit
 * in order and a sync cursor never skips a change.
 */
const INCREMENT_COUNTER_SQL = `
  update users set last_sync_sequence = last_sync_sequence + ?
  where id = ?
  returning id, last_sync_sequence`;

const UPSERT_ASSIGNMENTS_SQL = `
  insert into case_assignments (case_id, officer_id, sync_sequence)
  select changed.case_id, counter.id, counter.last_sync_sequence - changed.position + 1
  from counter, unnest(?::uuid[]) with ordinality as changed (case_id, position)
  on conflict (case_id, officer_id) do update set sync_sequence = excluded.sync_sequence`;

/** Starts a statement that also puts `caseIds` into the officer's next sync. */
const withSyncSequence = (transaction, officerId, caseIds) =>
  transaction
    .with(
      'counter',
      transaction.raw(INCREMENT_COUNTER_SQL, [caseIds.length, officerId]),
    )
    .with('assignments', transaction.raw(UPSERT_ASSIGNMENTS_SQL, [caseIds]));

/** Puts `cases` (`{id, officerId}`) into their officers' next sync, and records the assignments. */
export const advanceSyncSequences = async (transaction, cases) => {
  const casesByOfficerId = groupBy(cases, 'officerId');
  // A fixed lock order prevents deadlocks between transactions that involve several officers.
  for (const officerId of [...casesByOfficerId.keys()].sort()) {
    const caseIds = casesByOfficerId.get(officerId).map(({id}) => id);
    await withSyncSequence(transaction, officerId, caseIds).from('counter');
  }
};

/**
 * Records a change to the locked `loanCase` or its evidence, and returns the new case.
 * One statement, and so one round trip, runs the unexecuted Knex queries in `writes`, applies
 * `values`, increments the version, writes the audit entry and marks the case for sync.
 */
export const recordCaseChange = async (
  transaction,
  actor,
  loanCase,
  {action, details, values = {}, writes = []},
) => {
  const {id, officerId, version} = loanCase;
  const statement = withSyncSequence(transaction, officerId, [id]);
  const auditWrite = writeAuditEntry(transaction, actor, {
    action,
    caseId: id,
    details,
  });
  [...writes, auditWrite].forEach((write, index) =>
    statement.with(`write${index}`, write),
  );

  statement
    .table('cases')
    .where({id})
    .update(
      {...values, version: version + 1, updatedAt: transaction.fn.now()},
      CASE_COLUMNS,
    );
  const [changedCase] = await runPrepared(transaction, statement);
  return changedCase;
};

/** Returns the case's status after `event`, or throws `invalid_status`. */
export const requireNextStatus = (loanCase, event) => {
  const status = getNextStatus(loanCase.status, event);
  if (status === null) {
    throw errors.invalidStatus(loanCase.status);
  }
  return status;
};
