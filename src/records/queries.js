import {getNextStatus, isCaseOpen} from '@domain/caseStatus';
import {calculateCaseEmi} from '@domain/emi';

export const listSessions = (records, caseId) =>
  Object.values(records.sessions[caseId] ?? {});

export const listMedia = (records, caseId) =>
  Object.values(records.media[caseId] ?? {});

export const findSession = (records, caseId, sessionId) =>
  records.sessions[caseId]?.[sessionId];

export const findMedia = (records, caseId, mediaId) =>
  records.media[caseId]?.[mediaId];

export const getEvidence = (records, caseId) => ({
  sessions: listSessions(records, caseId),
  media: listMedia(records, caseId),
});

/** Sorts the values of `records.jobs`, oldest first. */
export const sortJobs = jobsById =>
  Object.values(jobsById).sort(
    (first, second) => first.sequence - second.sequence,
  );

export const listCaseJobs = (records, caseId) =>
  sortJobs(records.jobs).filter(job => job.caseId === caseId);

export const hasRunningVisit = (records, caseId) =>
  records.meta.visit?.caseId === caseId;

const STATUS_EVENTS = {startSession: 'startVisit', completeCase: 'complete'};

/** Whether `applyUnsentChanges` can show `job` on its case. */
export const isCaseChange = ({action}) =>
  action === 'editCase' || action in STATUS_EVENTS;

const applyJob = (loanCase, job) => {
  if (job.action === 'editCase') {
    const editedCase = {...loanCase, ...job.fields};
    return {...editedCase, emi: calculateCaseEmi(editedCase)};
  }
  const event = STATUS_EVENTS[job.action];
  const status = event && getNextStatus(loanCase.status, event);
  return status ? {...loanCase, status} : loanCase;
};

/** Returns the case as the officer sees it: the server's snapshot plus the unsent changes. */
export const applyUnsentChanges = (snapshot, caseJobs) =>
  caseJobs.reduce(applyJob, snapshot);

export const getCase = (records, caseId) =>
  applyUnsentChanges(records.cases[caseId], listCaseJobs(records, caseId));

/** Returns why a case is read-only: 'reassigned', 'forwarded', 'accepted', 'forwardQueued' or null. */
export const getLockReason = (loanCase, caseJobs) => {
  if (loanCase.isReassigned) {
    return 'reassigned';
  }
  if (!isCaseOpen(loanCase.status)) {
    return loanCase.status;
  }
  // Unless the server refused it, the request may have arrived and lost its response.
  const isForwardQueued = caseJobs.some(
    job => job.action === 'forwardCase' && !job.isRefused,
  );
  return isForwardQueued ? 'forwardQueued' : null;
};
