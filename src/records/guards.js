import {canChangeMedia, listMissingEvidence} from '@domain/caseStatus';
import {AppError} from '@utils/AppError';
import {
  getCase,
  getEvidence,
  getLockReason,
  hasRunningVisit,
  listCaseJobs,
} from './queries';

export const assertCaseUnlocked = (records, caseId) => {
  const snapshot = records.cases[caseId];
  const lockReason = snapshot
    ? getLockReason(snapshot, listCaseJobs(records, caseId))
    : 'reassigned';
  if (lockReason) {
    throw new AppError(
      lockReason === 'reassigned' ? 'case_reassigned' : 'case_closed',
      `Case ${caseId} is read-only: ${lockReason}`,
    );
  }
};

/** A running visit keeps saving its evidence, whatever a sync reports about its case. */
export const assertCanChangeMedia = (records, caseId) => {
  if (hasRunningVisit(records, caseId)) {
    return;
  }
  assertCaseUnlocked(records, caseId);
  const {status} = getCase(records, caseId);
  if (!canChangeMedia(status)) {
    throw new AppError(
      'visit_required',
      `Case ${caseId} has status ${status}, which allows no media`,
    );
  }
};

export const assertEvidenceComplete = (records, caseId) => {
  if (hasRunningVisit(records, caseId)) {
    throw new AppError('visit_running', `Case ${caseId} has a running visit`);
  }
  const missing = listMissingEvidence(getEvidence(records, caseId));
  if (missing.length > 0) {
    throw new AppError(
      'evidence_missing',
      `Case ${caseId} lacks: ${missing.join(', ')}`,
      {details: {missing}},
    );
  }
};
