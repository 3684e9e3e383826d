import {calculateSha256} from '../support/server';

const listValues = byCase => Object.values(byCase).flatMap(Object.values);

const isAcknowledged = (link, {mediaId, chunkIndex}) =>
  link
    .listRequests()
    .filter(({route, response}) => response && route.includes(' /media'))
    .some(({response}) => response.body.includes(`/${mediaId}-${chunkIndex}.`));

/**
 * An independent record of the media that the app has reported as saved. It hashes each
 * file itself, and notes each one that the app removes without an acknowledgement.
 */
export const createLedger = phone => {
  const filesByPath = new Map();
  const sessionsById = new Map();
  /** By media id: 'requested', or 'confirmed' once the app has reported success. */
  const deletions = new Map();
  const prematureRemovals = [];
  let lastRecords = null;

  const addFiles = ({id: mediaId, caseId, files}) => {
    for (const {localPath, chunkIndex} of files) {
      if (localPath && !filesByPath.has(localPath)) {
        const bytes = phone.controls.fileSystem.read(localPath);
        const sha256 = calculateSha256(bytes);
        filesByPath.set(localPath, {caseId, mediaId, chunkIndex, sha256});
      }
    }
  };

  phone.subscribeToState(({records}) => {
    if (records !== lastRecords) {
      lastRecords = records;
      listValues(records.media).forEach(addFiles);
      listValues(records.sessions).forEach(session =>
        sessionsById.set(session.id, session),
      );
    }
  });

  phone.subscribeToWrites((name, [removedPath]) => {
    if (name !== 'files.remove') {
      return;
    }
    for (const [path, file] of filesByPath) {
      if (
        `${path}/`.startsWith(`${removedPath}/`) &&
        !deletions.has(file.mediaId) &&
        !isAcknowledged(phone.link, file)
      ) {
        prematureRemovals.push(path);
      }
    }
  });

  return {
    deletions,
    prematureRemovals,
    listFiles: caseId =>
      [...filesByPath.values()].filter(file => file.caseId === caseId),
    listSessionIds: caseId =>
      [...sessionsById.values()]
        .filter(session => session.caseId === caseId)
        .map(({id}) => id),
  };
};
