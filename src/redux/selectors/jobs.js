import {createSelector} from '@reduxjs/toolkit';
import {findFile} from '@records/mediaRecords';
import {sortJobs} from '@records/queries';

const NO_JOBS = [];

export const selectJobs = createSelector(
  [state => state.records.jobs],
  sortJobs,
);

export const groupJobsByCase = jobs => {
  const jobsByCase = {};
  jobs.forEach(job => (jobsByCase[job.caseId] ??= []).push(job));
  return jobsByCase;
};

export const selectJobsByCase = createSelector([selectJobs], groupJobsByCase);

export const selectCaseJobs = (state, caseId) =>
  selectJobsByCase(state)[caseId] ?? NO_JOBS;

/** The number of jobs that are not done, failed ones included. */
export const selectUnsentJobCount = state => selectJobs(state).length;

export const countJobs = jobs => {
  const failedCount = jobs.filter(job => job.state === 'failed').length;
  return {pendingCount: jobs.length - failedCount, failedCount};
};

export const selectJobCounts = createSelector([selectJobs], countJobs);

/** `{pendingCount, failedCount}` for a session and its media. */
export const selectSessionJobCounts = createSelector(
  [selectCaseJobs, (state, caseId, sessionId) => sessionId],
  (jobs, sessionId) =>
    countJobs(jobs.filter(job => job.sessionId === sessionId)),
);

/** Returns 'failed', 'pending' or 'uploaded'. */
export const selectMediaUploadState = (state, media) => {
  const jobs = selectCaseJobs(state, media.caseId).filter(
    job => job.mediaId === media.id,
  );
  if (jobs.some(job => job.state === 'failed')) {
    return 'failed';
  }
  return media.files.every(file => file.remoteKey) ? 'uploaded' : 'pending';
};

/**
 * The unsent jobs, oldest first, for the upload queue screen. Each has its `loanCase`,
 * and its `media` and `file` or null. `state` is 'pending', 'uploading' or 'failed'.
 */
export const selectQueueItems = createSelector(
  [
    selectJobs,
    state => state.records.cases,
    state => state.records.media,
    state => state.live.activeJobId,
    state => state.live.nextAttemptTimes,
  ],
  (jobs, cases, mediaByCase, activeJobId, nextAttemptTimes) =>
    jobs.map(job => {
      const media = mediaByCase[job.caseId]?.[job.mediaId] ?? null;
      return {
        ...job,
        state: job.id === activeJobId ? 'uploading' : job.state,
        nextAttemptAt: nextAttemptTimes[job.id] ?? null,
        loanCase: cases[job.caseId],
        media,
        file: (media && findFile(media, job.chunkIndex)) ?? null,
      };
    }),
);

/** How much of the uploading job's file has been sent. It changes several times a second. */
export const selectSentBytes = state => state.live.sentBytes;
