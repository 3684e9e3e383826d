import {MAX_FILE_BYTES} from '@doorstep/domain/media.js';
import {runPrepared} from '../database/queries.js';
import {errors} from '../errors.js';
import {lockCaseForOfficer} from './caseAccess.js';
import {recordCaseChange} from './caseChanges.js';
import {createFileVerifier} from './fileVerifier.js';
import {getFileKey, getUploadProgress, selectFile} from './mediaFiles.js';

const getOwnFile = async (database, officer, {mediaId, chunkIndex}) => {
  const [file] = await runPrepared(
    database,
    selectFile(database, mediaId, chunkIndex).where({
      officerId: officer.id,
    }),
  );
  if (!file) {
    throw errors.notFound('Media file');
  }
  if (file.deleted) {
    throw errors.mediaDeleted();
  }
  return file;
};

/** Returns the byte range of the body, after checking the headers against the registered size. */
const checkRange = ({sizeBytes}, {range, contentLength}) => {
  const {start, end, total} = range ?? {
    start: 0,
    end: sizeBytes - 1,
    total: sizeBytes,
  };
  if (contentLength > MAX_FILE_BYTES) {
    throw errors.fileTooLarge(contentLength, MAX_FILE_BYTES);
  }
  if (total !== sizeBytes) {
    throw errors.hashMismatch('Content-Range total', total, sizeBytes);
  }
  if (contentLength !== undefined && contentLength !== end - start + 1) {
    throw errors.hashMismatch('Content-Length', contentLength, end - start + 1);
  }
  return {start, end};
};

const readReceivedBytes = async (mediaStore, file, byteCount) => {
  if (byteCount === 0) {
    return [];
  }
  const {receivedBytes} = await getUploadProgress(mediaStore, file);
  if (byteCount > receivedBytes) {
    throw errors.offsetMismatch(byteCount, receivedBytes);
  }
  return mediaStore.readPartial(getFileKey(file), byteCount);
};

/**
 * Writes the earlier bytes and the body to a partial file of this request's own, so that a
 * stale request cannot alter what was verified. Returns whether the whole file is committed.
 */
const receiveFile = async (mediaStore, file, upload) => {
  const {start, end} = checkRange(file, upload);
  const earlierChunks = await readReceivedBytes(mediaStore, file, start);
  const verifier = createFileVerifier(file);
  const partial = await mediaStore.writePartial(
    getFileKey(file),
    verifier.measure([earlierChunks, upload.chunks], end + 1),
  );

  const byteCount = verifier.getByteCount();
  if (
    byteCount < file.sizeBytes &&
    (upload.wasAborted() || byteCount === end + 1)
  ) {
    return false;
  }
  const mismatch = verifier.findMismatch();
  if (mismatch) {
    await partial.discard();
    throw mismatch;
  }
  await partial.commit();
  return true;
};

/** Sets the file's `remoteKey`, unless it was stored or deleted meanwhile. Returns whether it did. */
const markFileStored = (database, officer, file) =>
  database.transaction(async transaction => {
    const {mediaId, chunkIndex, sizeBytes, sha256} = file;
    const loanCase = await lockCaseForOfficer(
      transaction,
      officer,
      file.caseId,
    );
    const update = transaction('mediaFiles')
      .where({mediaId, chunkIndex, remoteKey: null})
      .whereExists(transaction('media').where({id: mediaId, deleted: false}))
      .update({remoteKey: getFileKey(file)}, ['mediaId']);
    const updatedRows = await runPrepared(transaction, update);
    if (updatedRows.length === 0) {
      return false;
    }
    await recordCaseChange(transaction, officer, loanCase, {
      action: 'media.uploaded',
      details: {mediaId, chunkIndex, sizeBytes, sha256},
    });
    return true;
  });

/** Returns the file's current row. If its media was deleted during the upload, removes what was written. */
const reloadFile = async ({database, mediaStore}, {mediaId, chunkIndex}) => {
  const file = await selectFile(database, mediaId, chunkIndex);
  if (file.deleted) {
    await mediaStore.remove(getFileKey(file));
    throw errors.mediaDeleted();
  }
  return file;
};

/**
 * Receives a registered file, or part of it, and returns `{remoteKey, receivedBytes}`.
 *
 * @param {object} upload
 * @param {string} upload.mediaId
 * @param {number} upload.chunkIndex
 * @param {{start: number, end: number, total: number}} [upload.range] `end` is inclusive.
 * @param {number} [upload.contentLength]
 * @param {AsyncIterable<Buffer>} upload.chunks
 * @param {() => boolean} upload.wasAborted Whether `chunks` ended because the connection closed.
 */
export const uploadFile = async (context, officer, upload) => {
  const {database, mediaStore} = context;
  const file = await getOwnFile(database, officer, upload);
  if (file.remoteKey) {
    return getUploadProgress(mediaStore, file);
  }

  const isCommitted = await receiveFile(mediaStore, file, upload).catch(
    async error => {
      // A deletion removes the partial file under a running upload.
      await reloadFile(context, file);
      throw error;
    },
  );
  if (isCommitted && (await markFileStored(database, officer, file))) {
    return {remoteKey: getFileKey(file), receivedBytes: file.sizeBytes};
  }
  return getUploadProgress(mediaStore, await reloadFile(context, file));
};
