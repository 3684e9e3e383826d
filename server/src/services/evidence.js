import {groupBy, sumBy} from '../collections.js';

const listSessions = (database, caseIds) =>
  database('sessions').whereIn('caseId', caseIds).orderBy(['startedAt', 'id']);

/** Returns the media of `caseIds` in the API's shape, oldest first, deleted records included. */
export const listMedia = async (database, caseIds) => {
  const rows = await database('media')
    .join('mediaFiles', 'mediaFiles.mediaId', 'media.id')
    .whereIn('caseId', caseIds)
    .orderBy(['capturedAt', 'id', 'chunkIndex']);

  return [...groupBy(rows, 'id').values()].map(fileRows => {
    const {mediaId, chunkIndex, sha256, ...record} = fileRows[0];
    return {
      ...record,
      sizeBytes: sumBy(fileRows, 'sizeBytes'),
      durationMs:
        record.kind === 'audio' ? sumBy(fileRows, 'durationMs') : null,
      files: fileRows.map(row => ({
        chunkIndex: row.chunkIndex,
        sizeBytes: row.sizeBytes,
        sha256: row.sha256,
        mime: row.mime,
        durationMs: row.durationMs,
        remoteKey: row.remoteKey,
      })),
    };
  });
};

/** Returns `cases` with their `sessions`, and with `media` where `needsMedia(loanCase)`. */
export const attachEvidence = async (
  database,
  cases,
  needsMedia = () => true,
) => {
  if (cases.length === 0) {
    return [];
  }
  const sessions = await listSessions(
    database,
    cases.map(({id}) => id),
  );
  const media = await listMedia(
    database,
    cases.filter(needsMedia).map(({id}) => id),
  );
  const sessionsByCaseId = groupBy(sessions, 'caseId');
  const mediaByCaseId = groupBy(media, 'caseId');
  return cases.map(loanCase => ({
    ...loanCase,
    sessions: sessionsByCaseId.get(loanCase.id) ?? [],
    media: mediaByCaseId.get(loanCase.id) ?? [],
  }));
};
