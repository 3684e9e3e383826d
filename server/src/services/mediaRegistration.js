import {canChangeMedia, isCaseOpen} from '@doorstep/domain/caseStatus.js';
import {MAX_FILE_BYTES, MIME_TYPES_BY_KIND} from '@doorstep/domain/media.js';
import {pickDefined} from '../collections.js';
import {runTransaction} from '../database/queries.js';
import {errors} from '../errors.js';
import {lockCaseForOfficer} from './caseAccess.js';
import {recordCaseChange} from './caseChanges.js';
import {getUploadProgress} from './mediaFiles.js';

const MEDIA_FIELDS = [
  'id',
  'caseId',
  'sessionId',
  'kind',
  'section',
  'collateral',
  'source',
  'lat',
  'lng',
  'accuracyM',
  'isLocationMocked',
  'locationFixedAt',
  'capturedAt',
  'title',
];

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

const insertMedia = async (transaction, officer, input) => {
  const {sessionId, caseId} = input;
  if (
    sessionId &&
    !(await transaction('sessions').where({id: sessionId, caseId}).first('id'))
  ) {
    throw errors.notFound('Session');
  }
  await transaction('media').insert({
    ...pickDefined(input, MEDIA_FIELDS),
    officerId: officer.id,
  });
};

/** Returns the stored row for `file`, after inserting it and its media record where they are new. */
const findOrInsertFile = async (transaction, officer, input, file) => {
  const loanCase = await lockCaseForOfficer(transaction, officer, input.caseId);
  const storedRows = await transaction('media')
    .join('mediaFiles', 'mediaFiles.mediaId', 'media.id')
    .where({id: input.id});
  const [storedMedia] = storedRows;
  const storedFile = storedRows.find(row => row.chunkIndex === file.chunkIndex);

  if (storedMedia) {
    assertSameValues(storedMedia, {
      caseId: loanCase.id,
      officerId: officer.id,
      kind: input.kind,
    });
    if (storedMedia.deleted) {
      throw errors.mediaDeleted();
    }
  }
  if (storedFile) {
    assertSameValues(
      storedFile,
      pickDefined(file, ['sha256', 'sizeBytes', 'mime']),
    );
    return storedFile;
  }

  if (!storedMedia) {
    await insertMedia(transaction, officer, input);
  }
  assertMediaAllowed(loanCase);
  await transaction('mediaFiles').insert(file);
  await recordCaseChange(transaction, officer, loanCase, {
    action: 'media.registered',
    details: {
      mediaId: file.mediaId,
      chunkIndex: file.chunkIndex,
      kind: input.kind,
    },
  });
  return file;
};

/** Registers one file of a media record. A repeat returns the upload's progress. */
export const registerMedia = async ({database, mediaStore}, officer, input) => {
  const parsedFile = parseFile(input);
  const file = await runTransaction(database, transaction =>
    findOrInsertFile(transaction, officer, input, parsedFile),
  );
  return {
    id: file.mediaId,
    chunkIndex: file.chunkIndex,
    ...(await getUploadProgress(mediaStore, file)),
  };
};
