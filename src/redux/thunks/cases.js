import {getNextStatus} from '@domain/caseStatus';
import {EDITABLE_FIELDS} from '@domain/loanFields';
import {removeVisitNotice} from '@recording/sessionChanges';
import {assertCaseUnlocked, assertEvidenceComplete} from '@records/guards';
import {enqueueJobs, removeJobs} from '@records/jobChanges';
import {getCase, listCaseJobs} from '@records/queries';
import {AppError} from '@utils/AppError';
import {pickFields} from '@utils/collections';
import {updateRecords} from './updateRecords';

const assertTransition = (records, caseId, event) => {
  const {status} = getCase(records, caseId);
  if (getNextStatus(status, event) === null) {
    throw new AppError(
      'invalid_status',
      `Case ${caseId} has status ${status}, which does not allow ${event}`,
    );
  }
};

/**
 * Saves those of `values` (any of `EDITABLE_FIELDS`, validated) that differ from the case.
 * The job replaces an unsent or failed edit, and takes over its fields.
 */
export const editCase = (caseId, values) =>
  updateRecords(records => {
    assertCaseUnlocked(records, caseId);
    const loanCase = getCase(records, caseId);
    const changedNames = EDITABLE_FIELDS.filter(
      name => name in values && values[name] !== loanCase[name],
    );
    if (changedNames.length === 0) {
      return [];
    }
    const unsentEdits = listCaseJobs(records, caseId).filter(
      job => job.action === 'editCase',
    );
    const fields = {
      ...unsentEdits[0]?.fields,
      ...pickFields(values, changedNames),
    };
    return [
      ...removeJobs(unsentEdits),
      ...enqueueJobs(records, caseId, [{action: 'editCase', fields}]),
    ];
  });

export const completeCase = caseId =>
  updateRecords(records => {
    assertCaseUnlocked(records, caseId);
    if (getCase(records, caseId).status === 'completed') {
      return [];
    }
    assertEvidenceComplete(records, caseId);
    assertTransition(records, caseId, 'complete');
    return [
      ...removeVisitNotice(records, caseId),
      ...enqueueJobs(records, caseId, [{action: 'completeCase'}]),
    ];
  });

/** Queues the forward. Rejects with `uploads_pending` while any other job of the case exists. */
export const forwardCase = caseId =>
  updateRecords(records => {
    const jobs = listCaseJobs(records, caseId);
    if (jobs.some(job => job.action === 'forwardCase' && !job.isRefused)) {
      return [];
    }
    assertCaseUnlocked(records, caseId);
    assertTransition(records, caseId, 'forward');
    assertEvidenceComplete(records, caseId);
    if (jobs.some(job => job.action !== 'forwardCase')) {
      throw new AppError('uploads_pending', `Case ${caseId} has unsent jobs`);
    }
    return enqueueJobs(records, caseId, [{action: 'forwardCase'}]);
  });
