import {mergeCase, mergeSession} from '@records/merge';
import {findSession, listMedia} from '@records/queries';
import {getTimestamp} from '@utils/clock';
import {pickFields} from '@utils/collections';
import {uploadFile} from './uploadFile';

const SESSION_FIELDS = [
  'id',
  'caseId',
  'startedAt',
  'startLat',
  'startLng',
  'startAccuracyM',
  'endedAt',
  'endLat',
  'endLng',
  'endAccuracyM',
  'durationMs',
  'audioMediaId',
  'audioChunkCount',
  'audioGaps',
  'consentConfirmedAt',
  'notes',
  'isLocationMocked',
  'wasInterrupted',
];

/** Resolves null when `request` fails with `errorCode`. */
const ignoreError = (errorCode, request) =>
  request.catch(error => {
    if (error.code !== errorCode) {
      throw error;
    }
    return null;
  });

/** A former assignee's status change has no meaning any more, so its job is done. */
const changeStatus = async request => {
  const remoteCase = await ignoreError('case_reassigned', request);
  return records => (remoteCase ? mergeCase(records, remoteCase) : []);
};

const editCase = async (job, {api}) => {
  const remoteCase = await api.editCase(job.caseId, job.fields);
  return records => mergeCase(records, remoteCase);
};

const completeCase = (job, {api}) =>
  changeStatus(api.completeCase(job.caseId, job.id));

const forwardCase = (job, {api, recordStore}) => {
  const mediaIds = listMedia(recordStore.getRecords(), job.caseId)
    .filter(media => !media.deleted)
    .map(media => media.id);
  return changeStatus(api.forwardCase(job.caseId, job.id, mediaIds));
};

const saveSession = async (job, {api, recordStore, services}) => {
  const {caseId, sessionId} = job;
  const session = findSession(recordStore.getRecords(), caseId, sessionId);
  const saved = await api.saveSession({
    ...pickFields(session, SESSION_FIELDS),
    deviceTime: getTimestamp(services.clock),
  });
  return records => [
    ...mergeSession(records, saved.session),
    ...mergeCase(records, saved.case),
  ];
};

const deleteMedia = async (job, {api}) => {
  // The media is unknown to the server when it was deleted before its upload.
  await ignoreError('not_found', api.deleteMedia(job.mediaId));
  return () => [];
};

/**
 * By job action: `handler(job, context)` sends the job, and resolves a function that
 * lists the record changes to store together with the job's removal.
 */
export const JOB_HANDLERS = {
  editCase,
  completeCase,
  forwardCase,
  startSession: saveSession,
  endSession: saveSession,
  uploadFile,
  deleteMedia,
};
