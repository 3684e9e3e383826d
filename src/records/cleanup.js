import {removeRecord} from './changes';
import {listMediaPaths} from './mediaRecords';
import {getOfficerDirectory, getRecordingDirectory} from './paths';
import {
  hasRunningVisit,
  listCaseJobs,
  listMedia,
  listSessions,
} from './queries';

/** Removes a reassigned case, or an accepted case's media, once none of it is unsent. */
export const listObsoleteRecords = (records, caseId) => {
  const loanCase = records.cases[caseId];
  const isObsolete = loanCase?.isReassigned || loanCase?.status === 'accepted';
  if (
    !isObsolete ||
    hasRunningVisit(records, caseId) ||
    listCaseJobs(records, caseId).length > 0
  ) {
    return [];
  }
  const mediaRemovals = listMedia(records, caseId).map(media =>
    removeRecord('media', media),
  );
  if (!loanCase.isReassigned) {
    return mediaRemovals;
  }
  return [
    ...mediaRemovals,
    ...listSessions(records, caseId).map(session =>
      removeRecord('sessions', session),
    ),
    removeRecord('cases', loanCase),
  ];
};

/** Removes the files that no record refers to. No file may be saved while it runs. */
export const removeOrphanFiles = async ({files, officerId, records}) => {
  const referencedPaths = new Set(
    Object.keys(records.media)
      .flatMap(caseId => listMedia(records, caseId))
      .flatMap(listMediaPaths),
  );
  const {visit} = records.meta;
  const isOfRunningVisit = path =>
    visit && path.startsWith(getRecordingDirectory(officerId, visit.sessionId));

  for (const path of await files.list(getOfficerDirectory(officerId))) {
    if (!referencedPaths.has(path) && !isOfRunningVisit(path)) {
      await files.remove(path);
    }
  }
};
