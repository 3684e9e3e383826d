import {canChangeMedia, isCaseOpen} from '@doorstep/domain/caseStatus.js';
import {
  MAX_FILE_BYTES,
  MEDIA_FIELDS,
  MIME_TYPES_BY_KIND,
} from '@doorstep/domain/media.js';
import {pickDefined} from '../collections.js';
import {toJsonRow} from '../database/naming.js';
import {prepareStatement, rethrowConflict} from '../database/queries.js';
import {errors} from '../errors.js';
import {buildInsertSql, prepareCaseChange} from './caseChanges.js';
import {getUploadProgress} from './mediaFiles.js';

/** A case that is, or once was, the officer's, with the media and the file where they exist. */
const selectRegistrationState = prepareStatement(`
  select cases.id, cases.officer_id, status, version,
    exists (select from sessions where id = :sessionId and case_id = cases.id) as has_session,
    media.case_id as media_case_id, media.officer_id as media_officer_id, kind, deleted,
    media_id, chunk_index, size_bytes, sha256, mime, remote_key
  from cases
  join case_assignments on case_assignments.case_id = cases.id
  left join media on media.id = :mediaId
  left join media_files on media_id = media.id and chunk_index = :chunkIndex
  where cases.id = :caseId and case_assignments.officer_id = :officerId`);

const INSERT_FILE_SQL = buildInsertSql('media_files', [
  'mediaId',
  'chunkIndex',
  'sizeBytes',
  'sha256',
  'mime',
  'durationMs',
]);

const recordNewFile = prepareCaseChange([INSERT_FILE_SQL]);
const recordNewMedia = prepareCaseChange([
  buildInsertSql('media', [...MEDIA_FIELDS, 'officerId']),
  INSERT_FILE_SQL,
]);

const parseFile = ({
  id,
  kind,
  sizeBytes,
  mime,
  sha256,
  chunkIndex = 0,
  durationMs = null,
}) => {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw errors.fileTooLarge(sizeBytes, MAX_FILE_BYTES);
  }
  if (!MIME_TYPES_BY_KIND[kind].includes(mime)) {
    throw errors.fileTypeMismatch(mime, MIME_TYPES_BY_KIND[kind]);
  }
  if (kind !== 'audio' && chunkIndex !== 0) {
    throw errors.invalidRequest(`chunkIndex must be 0 for kind ${kind}.`);
  }
  return {mediaId: id, chunkIndex, sizeBytes, sha256, mime, durationMs};
};

const assertSameValues = (stored, expected) => {
  if (
    Object.entries(expected).some(([field, value]) => stored[field] !== value)
  ) {
    throw errors.mediaConflict();
  }
};

const assertMediaAllowed = ({status}) => {
  if (!canChangeMedia(status)) {
    throw isCaseOpen(status)
      ? errors.invalidStatus(status)
      : errors.caseClosed();
  }
};

const getRegistrationState = async (database, officer, input, file) => {
  const [state] = await selectRegistrationState(database, {
    officerId: officer.id,
    caseId: input.caseId,
    sessionId: input.sessionId ?? null,
    mediaId: file.mediaId,
    chunkIndex: file.chunkIndex,
  });
  if (!state) {
    throw errors.notFound('Case');
  }
  if (state.mediaCaseId) {
    assertSameValues(state, {
      mediaCaseId: state.id,
      mediaOfficerId: officer.id,
      kind: input.kind,
    });
  }
  if (state.deleted) {
    throw errors.mediaDeleted();
  }
  return state;
};

/** Inserts `file`, with its media record when that is new. For a repeat, returns the stored row. */
const insertFileOnce = async (database, officer, input, file) => {
  const state = await getRegistrationState(database, officer, input, file);
  if (state.sha256) {
    assertSameValues(state, pickDefined(file, ['sha256', 'sizeBytes', 'mime']));
    return state;
  }
  if (input.sessionId && !state.hasSession) {
    throw errors.notFound('Session');
  }
  assertMediaAllowed(state);

  const media = {
    isLocationMocked: false,
    ...pickDefined(input, MEDIA_FIELDS),
    officerId: officer.id,
  };
  const recordChange = state.mediaCaseId ? recordNewFile : recordNewMedia;
  const changedCase = await recordChange(database, officer, state, {
    action: 'media.registered',
    details: {
      mediaId: file.mediaId,
      chunkIndex: file.chunkIndex,
      kind: input.kind,
    },
    bindings: {media: toJsonRow(media), media_files: toJsonRow(file)},
  }).catch(rethrowConflict);
  return changedCase ? null : insertFileOnce(database, officer, input, file);
};

/** Registers one file of a media record. A repeat returns the upload's progress. */
export const registerMedia = async ({database, mediaStore}, officer, input) => {
  const file = parseFile(input);
  const storedFile = await insertFileOnce(database, officer, input, file);
  const progress = storedFile
    ? await getUploadProgress(mediaStore, storedFile)
    : {remoteKey: null, receivedBytes: 0};
  return {id: file.mediaId, chunkIndex: file.chunkIndex, ...progress};
};
