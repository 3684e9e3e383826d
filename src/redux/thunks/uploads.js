import {putRecord, removeRecord} from '@records/changes';
import {listObsoleteRecords} from '@records/cleanup';
import {
  UNATTEMPTED,
  deleteMediaEverywhere,
  deleteMediaLocally,
} from '@records/jobChanges';
import {findMedia} from '@records/queries';
import {AppError} from '@utils/AppError';
import {updateRecords} from './updateRecords';

/** Runs pending and failed jobs now. Without `jobIds`, it retries all of them. */
export const retryJobs =
  jobIds =>
  async (dispatch, getState, {account}) => {
    await account.recordStore.update(records =>
      Object.values(records.jobs)
        .filter(job => job.state === 'failed')
        .filter(job => !jobIds || jobIds.includes(job.id))
        .map(job => putRecord('jobs', {...job, ...UNATTEMPTED})),
    );
    account.queue.runNow(jobIds);
  };

const listDiscardChanges = (records, job) => {
  if (job.mediaId === records.meta.visit?.audio.id) {
    throw new AppError(
      'visit_running',
      `Media ${job.mediaId} is still being recorded`,
    );
  }
  const media = findMedia(records, job.caseId, job.mediaId);
  if (job.action === 'uploadFile') {
    // The server would refuse the deletion of a closed case's media as well.
    return job.lastError === 'case_closed'
      ? deleteMediaLocally(records, job.caseId, [media])
      : deleteMediaEverywhere(records, job.caseId, [media]);
  }
  const isStillOnServer =
    job.action === 'deleteMedia' && media.files.every(file => file.remoteKey);
  return [
    removeRecord('jobs', job),
    ...(isStillOnServer
      ? [putRecord('media', {...media, deleted: false})]
      : []),
  ];
};

/** Withdraws the change of a refused job. For an upload, that deletes its media. */
export const discardJob = jobId => async (dispatch, getState) => {
  const caseId = getState().records.jobs[jobId]?.caseId;
  await dispatch(
    updateRecords(records => {
      const job = records.jobs[jobId];
      return job?.isRefused ? listDiscardChanges(records, job) : [];
    }),
  );
  await dispatch(
    updateRecords(records => listObsoleteRecords(records, caseId)),
  );
};
