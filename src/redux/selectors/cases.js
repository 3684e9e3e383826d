import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {canChangeMedia} from '@domain/caseStatus';
import {
  applyUnsentChanges,
  getLockReason,
  hasRunningVisit,
  isCaseChange,
} from '@records/queries';
import {compareStrings} from '@utils/collections';
import {selectEvidenceSummary} from './evidence';
import {
  countJobs,
  groupJobsByCase,
  selectCaseJobs,
  selectJobs,
  selectJobsByCase,
} from './jobs';

/** The case with its unsent changes, or undefined once it has left this phone. */
export const selectCase = createSelector(
  [(state, caseId) => state.records.cases[caseId], selectCaseJobs],
  (snapshot, jobs) => snapshot && applyUnsentChanges(snapshot, jobs),
);

/** Each job is an argument of its own, so that an equal list of jobs returns the cached cases. */
const listCases = weakMapMemoize((snapshots, ...jobs) => {
  const jobsByCase = groupJobsByCase(jobs);
  return Object.values(snapshots).map(snapshot =>
    applyUnsentChanges(snapshot, jobsByCase[snapshot.id] ?? []),
  );
});

/** Upload jobs are left out, so that saving or sending a file does not sort the tabs again. */
export const selectCases = createSelector(
  [state => state.records.cases, selectJobs],
  (snapshots, jobs) => listCases(snapshots, ...jobs.filter(isCaseChange)),
);

const createTabSelector = (statuses, compareCases) =>
  createSelector([selectCases], cases =>
    statuses.flatMap(status =>
      cases.filter(loanCase => loanCase.status === status).sort(compareCases),
    ),
  );

/** Rework first. Within a status the order is by deal number, so uploads do not move cards. */
export const selectAssignedCases = createTabSelector(
  ['rework', 'in_progress', 'assigned'],
  (first, second) => compareStrings(first.dealNumber, second.dealNumber),
);

export const selectCompletedCases = createTabSelector(
  ['completed', 'forwarded', 'accepted'],
  (first, second) =>
    compareStrings(second.forwardedAt ?? '', first.forwardedAt ?? '') ||
    compareStrings(first.dealNumber, second.dealNumber),
);

/** A case whose forward is queued is locked, and needs nothing more from the officer. */
export const selectUnforwardedCount = createSelector(
  [selectCompletedCases, selectJobsByCase],
  (cases, jobsByCase) =>
    cases.filter(
      loanCase =>
        loanCase.status === 'completed' &&
        !getLockReason(loanCase, jobsByCase[loanCase.id] ?? []),
    ).length,
);

/** Returns 'reassigned', 'forwarded', 'accepted', 'forwardQueued', or null when editable. */
export const selectLockReason = (state, caseId) => {
  const loanCase = selectCase(state, caseId);
  return loanCase
    ? getLockReason(loanCase, selectCaseJobs(state, caseId))
    : 'reassigned';
};

export const selectCanChangeMedia = (state, caseId) =>
  hasRunningVisit(state.records, caseId) ||
  (selectLockReason(state, caseId) === null &&
    canChangeMedia(selectCase(state, caseId).status));

const getForwardStatus = ({jobs, forwardJob, missingEvidence, isVisiting}) => {
  if (forwardJob) {
    return forwardJob.state === 'failed' ? 'failed' : 'queued';
  }
  if (isVisiting) {
    return 'visitRunning';
  }
  if (missingEvidence.length > 0) {
    return 'evidenceMissing';
  }
  return jobs.length > 0 ? 'uploadsPending' : 'ready';
};

/**
 * For a completed case: `{status, forwardJob, missingEvidence, pendingCount, failedCount}`.
 * `status` is 'ready', 'uploadsPending', 'evidenceMissing', 'visitRunning', 'queued' or 'failed'.
 */
export const selectForwardState = createSelector(
  [
    selectCaseJobs,
    selectEvidenceSummary,
    (state, caseId) => hasRunningVisit(state.records, caseId),
  ],
  (jobs, {missingEvidence}, isVisiting) => {
    const forwardJob = jobs.find(job => job.action === 'forwardCase') ?? null;
    return {
      status: getForwardStatus({jobs, forwardJob, missingEvidence, isVisiting}),
      forwardJob,
      missingEvidence,
      ...countJobs(jobs),
    };
  },
);
