import {canChangeMedia} from '@domain/caseStatus';
import {putRecord} from './changes';
import {deleteMediaLocally, describeDeleteJob, enqueueJobs} from './jobChanges';
import {findFile, toMediaRecord} from './mediaRecords';
import {findMedia, findSession, listCaseJobs} from './queries';

// Responses arrive in any order, so each merge moves a record in one direction only:
// to a higher version, from running to ended, from unsent to stored, or to deleted.

const chooseLatestSnapshot = (localCase, remoteCase) =>
  localCase?.version > remoteCase.version ? localCase : remoteCase;

/** Merges the Case that a write returned. Only a sync changes `isReassigned`. */
export const mergeCase = (records, remoteCase) => {
  const localCase = records.cases[remoteCase.id];
  if (!localCase) {
    return [];
  }
  return [
    putRecord('cases', {
      ...chooseLatestSnapshot(localCase, remoteCase),
      isReassigned: localCase.isReassigned,
    }),
  ];
};

export const mergeSession = (records, remoteSession) => {
  const {caseId, id, endedAt} = remoteSession;
  const isStale = findSession(records, caseId, id)?.endedAt && !endedAt;
  return isStale ? [] : [putRecord('sessions', remoteSession)];
};

/** A file that is still on this phone is released only by its own job's acknowledgement. */
const mergeFiles = (localMedia, remoteMedia) => {
  const localFiles = localMedia.files.filter(
    file => file.localPath !== null || file.remoteKey !== null,
  );
  const otherFiles = remoteMedia.files.filter(
    file => !findFile({files: localFiles}, file.chunkIndex),
  );
  return [...localFiles, ...otherFiles].sort(
    (first, second) => first.chunkIndex - second.chunkIndex,
  );
};

const mergeMedia = (records, remoteCase, remoteItems) => {
  const changes = [];
  const deletedOnServer = [];
  const deletedOnPhone = [];
  for (const remote of remoteItems.map(toMediaRecord)) {
    const local = findMedia(records, remoteCase.id, remote.id);
    if (!local) {
      changes.push(putRecord('media', remote));
    } else if (!local.deleted && !remote.deleted) {
      const files = mergeFiles(local, remote);
      changes.push(putRecord('media', {...local, files}));
    } else if (!local.deleted) {
      deletedOnServer.push(local);
    } else if (!remote.deleted) {
      deletedOnPhone.push(local);
    }
  }
  if (deletedOnServer.length > 0) {
    changes.push(
      ...deleteMediaLocally(records, remoteCase.id, deletedOnServer),
    );
  }

  // A registration that timed out can reach the server after the deletion did.
  const unsentDeletions = deletedOnPhone.filter(
    media =>
      !listCaseJobs(records, remoteCase.id).some(
        job => job.mediaId === media.id,
      ),
  );
  if (unsentDeletions.length > 0 && canChangeMedia(remoteCase.status)) {
    const deleteJobs = unsentDeletions.map(describeDeleteJob);
    changes.push(...enqueueJobs(records, remoteCase.id, deleteJobs));
  }
  return changes;
};

const mergeSyncedCase = (records, {sessions, media, ...remoteCase}) => [
  putRecord('cases', {
    ...chooseLatestSnapshot(records.cases[remoteCase.id], remoteCase),
    isReassigned: false,
  }),
  ...sessions.flatMap(session => mergeSession(records, session)),
  ...mergeMedia(records, remoteCase, media),
];

/**
 * Returns the changes that merge one page of `GET /cases` and advance its cursor.
 * A page can exceed one transaction, so the cursor goes last: a kill repeats the page.
 */
export const mergeSyncPage = (records, page, syncedAt) => [
  ...page.cases.flatMap(syncedCase => mergeSyncedCase(records, syncedCase)),
  ...page.removedCaseIds
    .filter(caseId => records.cases[caseId])
    .map(caseId =>
      putRecord('cases', {...records.cases[caseId], isReassigned: true}),
    ),
  putRecord('meta', {id: 'sync', since: page.nextSince, syncedAt}),
];
