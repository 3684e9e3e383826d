import {canChangeMedia, isCaseOpen} from '@doorstep/domain/caseStatus.js';
import {
  MAX_FILE_BYTES,
  MEDIA_FIELDS,
  MIME_TYPES_BY_KIND,
} from '@doorstep/domain/media.js';
import {pickDefined} from '../collections.js';
import {runPrepared, runTransaction} from '../database/queries.js';
import {errors} from '../errors.js';
import {lockCaseForOfficer} from './caseAccess.js';
import {recordCaseChange} from './caseChanges.js';
import {getUploadProgress, selectFiles} from './mediaFiles.js';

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

const assertSessionInCase = async (transaction, {sessionId, caseId}) => {
  if (
    sessionId &&
    !(await transaction('sessions').where({id: sessionId, caseId}).first('id'))
  ) {
    throw errors.notFound('Session');
  }
};

/** Inserts `file`, with its media record when that is new. For a repeat, returns the stored row. */
const insertFileOnce = async (transaction, officer, input, file) => {
  const loanCase = await lockCaseForOfficer(transaction, officer, input.caseId);
  const storedRows = await runPrepared(
    transaction,
    selectFiles(transaction, input.id),
  );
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

  await assertSessionInCase(transaction, input);
  assertMediaAllowed(loanCase);
  const media = {...pickDefined(input, MEDIA_FIELDS), officerId: officer.id};
  await recordCaseChange(transaction, officer, loanCase, {
    action: 'media.registered',
    details: {
      mediaId: file.mediaId,
      chunkIndex: file.chunkIndex,
      kind: input.kind,
    },
    writes: [
      ...(storedMedia ? [] : [transaction('media').insert(media)]),
      transaction('mediaFiles').insert(file),
    ],
  });
  return null;
};

/** Registers one file of a media record. A repeat returns the upload's progress. */
export const registerMedia = async ({database, mediaStore}, officer, input) => {
  const file = parseFile(input);
  const storedFile = await runTransaction(database, transaction =>
    insertFileOnce(transaction, officer, input, file),
  );
  const progress = storedFile
    ? await getUploadProgress(mediaStore, storedFile)
    : {remoteKey: null, receivedBytes: 0};
  return {id: file.mediaId, chunkIndex: file.chunkIndex, ...progress};
};
