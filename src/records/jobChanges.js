import {v4 as createUuid} from 'uuid';
import {listMissingEvidence} from '@domain/caseStatus';
import {putRecord, removeRecord} from './changes';
import {markMediaDeleted} from './mediaRecords';
import {getEvidence, listCaseJobs} from './queries';

const RECORD_TYPES = {
  editCase: 'case',
  completeCase: 'case',
  forwardCase: 'forward',
  startSession: 'session',
  endSession: 'session',
  uploadFile: 'media',
  deleteMedia: 'media',
};

/** The fields of a job that has not been attempted. */
export const UNATTEMPTED = {
  state: 'pending',
  attempts: 0,
  lastError: null,
  isRefused: false,
};

export const removeJobs = jobs => jobs.map(job => removeRecord('jobs', job));

/**
 * Returns the changes that append one job for each `{action, …}` in `descriptions`.
 * New work also withdraws a refused forward, so that its retry cannot close the case before that work is sent.
 */
export const enqueueJobs = (records, caseId, descriptions) => {
  const lastSequence = Object.values(records.jobs).reduce(
    (largest, job) => Math.max(largest, job.sequence),
    0,
  );
  const refusedForwards = listCaseJobs(records, caseId).filter(
    job => job.action === 'forwardCase' && job.isRefused,
  );
  return [
    ...removeJobs(refusedForwards),
    ...descriptions.map((description, index) =>
      putRecord('jobs', {
        id: createUuid(),
        sequence: lastSequence + 1 + index,
        recordType: RECORD_TYPES[description.action],
        caseId,
        sessionId: null,
        mediaId: null,
        ...UNATTEMPTED,
        ...description,
      }),
    ),
  ];
};

export const describeUploadJob = (media, file) => ({
  action: 'uploadFile',
  sessionId: media.sessionId,
  mediaId: media.id,
  chunkIndex: file.chunkIndex,
  receivedBytes: 0,
});

export const describeDeleteJob = media => ({
  action: 'deleteMedia',
  mediaId: media.id,
});

/**
 * Returns the changes that delete media on this phone and cancel their jobs, with an
 * unsent completion that the server would refuse without them.
 */
export const deleteMediaLocally = (records, caseId, mediaItems) => {
  const mediaIds = mediaItems.map(media => media.id);
  const {sessions, media} = getEvidence(records, caseId);
  const remainingMedia = media.filter(item => !mediaIds.includes(item.id));
  const isEvidenceMissing =
    listMissingEvidence({sessions, media: remainingMedia}).length > 0;
  const cancelledJobs = listCaseJobs(records, caseId).filter(
    job =>
      mediaIds.includes(job.mediaId) ||
      (job.action === 'completeCase' && isEvidenceMissing),
  );
  return [
    ...mediaItems.map(item => putRecord('media', markMediaDeleted(item))),
    ...removeJobs(cancelledJobs),
  ];
};

/** Returns the changes that delete media on this phone, and then on the server. */
export const deleteMediaEverywhere = (records, caseId, mediaItems) => [
  ...deleteMediaLocally(records, caseId, mediaItems),
  ...enqueueJobs(records, caseId, mediaItems.map(describeDeleteJob)),
];
