import {putRecord, removeRecord} from '@records/changes';
import {listObsoleteRecords} from '@records/cleanup';
import {UNATTEMPTED} from '@records/jobChanges';
import {sortJobs} from '@records/queries';
import {JOB_HANDLERS} from './jobHandlers';
import {applyFailure, calculateRetryDelayMs} from './retryPolicy';
import {findNextJob} from './scheduling';

/**
 * Sends an officer's jobs, one at a time.
 *
 * Which job is uploading, and which are in backoff, is not stored: after a restart every
 * unfailed job is pending and due. Backoff uses timers, so a wrong clock cannot extend it.
 *
 * `listener` is `{onJobStart, onProgress, onJobEnd, onBackoffChange}`.
 */
export const createUploadQueue = ({
  api,
  services,
  recordStore,
  isConnected,
  listener,
}) => {
  const {clock} = services;
  const backoffTimers = new Map();
  let activeRun = null;
  let isStopped = false;

  const endBackoff = jobId => {
    const cancelTimer = backoffTimers.get(jobId);
    if (cancelTimer) {
      cancelTimer();
      backoffTimers.delete(jobId);
      listener.onBackoffChange(jobId, null);
    }
  };

  const startBackoff = (jobId, delayMs) => {
    backoffTimers.set(
      jobId,
      clock.setTimer(() => runNow([jobId]), delayMs),
    );
    const nextAttemptAt = new Date(clock.getTimeMs() + delayMs).toISOString();
    listener.onBackoffChange(jobId, nextAttemptAt);
  };

  const sendJob = async (job, signal) => {
    const listChanges = await JOB_HANDLERS[job.action](job, {
      api,
      services,
      recordStore,
      signal,
      onProgress: sentBytes => !isStopped && listener.onProgress(sentBytes),
    });
    await recordStore.update(records =>
      records.cases[job.caseId]
        ? [...listChanges(records), removeRecord('jobs', job)]
        : [],
    );
    await recordStore.update(records =>
      listObsoleteRecords(records, job.caseId),
    );
  };

  const recordFailure = async (jobId, error) => {
    // When storage is failing too, the job keeps its count and still gets a backoff.
    await recordStore
      .update(({jobs: {[jobId]: job}}) =>
        job ? [putRecord('jobs', applyFailure(job, error, isConnected()))] : [],
      )
      .catch(() => {});
    const job = !isStopped && recordStore.getRecords().jobs[jobId];
    if (job?.state === 'pending') {
      startBackoff(jobId, calculateRetryDelayMs(job.attempts, error));
    }
  };

  const runJob = async job => {
    const abortController = new AbortController();
    activeRun = {jobId: job.id, abortController};
    listener.onJobStart(job);
    try {
      await sendJob(job, abortController.signal);
    } catch (error) {
      if (!abortController.signal.aborted) {
        await recordFailure(job.id, error);
      }
    }
    activeRun = null;
    if (!isStopped) {
      listener.onJobEnd(job);
      advance();
    }
  };

  /** Starts the next job, or cancels the running transfer when its job was removed. */
  const advance = () => {
    if (isStopped) {
      return;
    }
    const {jobs} = recordStore.getRecords();
    if (activeRun) {
      if (!jobs[activeRun.jobId]) {
        activeRun.abortController.abort();
      }
    } else if (isConnected()) {
      const job = findNextJob(sortJobs(jobs), ({id}) => backoffTimers.has(id));
      if (job) {
        runJob(job);
      }
    }
  };

  /** Ends the backoff of `jobIds`, or of every job. */
  const runNow = (jobIds = [...backoffTimers.keys()]) => {
    jobIds.forEach(endBackoff);
    advance();
  };

  /** The network status lags, so attempts that got no response before an outage was reported were part of it. */
  const resetOfflineAttempts = () =>
    recordStore
      .update(({jobs}) =>
        Object.values(jobs)
          .filter(job => job.lastError === 'offline')
          .map(job => putRecord('jobs', {...job, ...UNATTEMPTED})),
      )
      // The jobs then keep their counts, and can be retried manually.
      .catch(() => {});

  const stop = () => {
    isStopped = true;
    activeRun?.abortController.abort();
    [...backoffTimers.keys()].forEach(endBackoff);
    listener.onJobEnd();
  };

  return {advance, runNow, resetOfflineAttempts, stop};
};
