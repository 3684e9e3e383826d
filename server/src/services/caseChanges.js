import {getNextStatus} from '@doorstep/domain/caseStatus.js';
import {errors} from '../errors.js';
import {createAuditRow} from './audit.js';
import {CASE_COLUMNS} from './caseAccess.js';

/*
 * Each officer has a counter, and a changed case takes its next value as `sync_sequence`.
 * The counter's row stays locked until the commit, so an officer's sequence numbers commit
 * in order and a sync cursor never skips a change.
 */
const ADVANCE_SYNC_SEQUENCE_SQL = `
  with counter as (
    update users set last_sync_sequence = last_sync_sequence + cardinality(:caseIds ::uuid[])
    where id = :officerId
    returning id, last_sync_sequence
  )
  insert into case_assignments (case_id, officer_id, sync_sequence)
  select changed.case_id, counter.id, counter.last_sync_sequence - changed.position + 1
  from counter, unnest(:caseIds ::uuid[]) with ordinality as changed (case_id, position)
  on conflict (case_id, officer_id) do update set sync_sequence = excluded.sync_sequence`;

/** Puts `cases` (`{id, officerId}`) into their officers' next sync, and records the assignments. */
export const advanceSyncSequences = async (transaction, cases) => {
  // A fixed lock order prevents deadlocks between transactions that involve several officers.
  const officerIds = [...new Set(cases.map(({officerId}) => officerId))].sort();
  for (const officerId of officerIds) {
    const caseIds = cases
      .filter(loanCase => loanCase.officerId === officerId)
      .map(({id}) => id);
    await transaction.raw(ADVANCE_SYNC_SEQUENCE_SQL, {officerId, caseIds});
  }
};

/**
 * Records a change to the locked `loanCase` or its evidence: applies `values`, increments
 * the version, writes the audit entry and marks the case for sync. Returns the new case.
 */
export const recordCaseChange = async (
  transaction,
  actor,
  loanCase,
  {action, details, values = {}},
) => {
  const auditRow = createAuditRow(actor, {
    action,
    caseId: loanCase.id,
    details,
  });
  const [changedCase] = await transaction('cases')
    .with('auditEntry', transaction('auditLog').insert(auditRow))
    .where({id: loanCase.id})
    .update(
      {
        ...values,
        version: loanCase.version + 1,
        updatedAt: transaction.fn.now(),
      },
      CASE_COLUMNS,
    );

  const isReassigned = changedCase.officerId !== loanCase.officerId;
  await advanceSyncSequences(
    transaction,
    isReassigned ? [loanCase, changedCase] : [changedCase],
  );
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
