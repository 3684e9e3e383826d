import {MAX_FILE_BYTES} from '@doorstep/domain/media.js';
import {prepareStatement} from '../database/queries.js';
import {errors} from '../errors.js';
import {prepareCaseChange} from './caseChanges.js';
import {createFileVerifier} from './fileVerifier.js';
import {getFileKey, getUploadProgress} from './mediaFiles.js';

const selectOwnFile = prepareStatement(`
  select media_id, chunk_index, size_bytes, sha256, mime, remote_key, deleted,
    case_id, cases.officer_id as assignee_id, cases.version as case_version
  from media_files
  join media on media.id = media_files.media_id
  join cases on cases.id = media.case_id
  where media_id = :mediaId and chunk_index = :chunkIndex and media.officer_id = :officerId`);

const recordStoredFile = prepareCaseChange([
  `update media_files set remote_key = :remoteKey
  where media_id = :mediaId and chunk_index = :chunkIndex and exists (select from changed)`,
]);

/** Returns the file's current row. If its media was deleted, removes what an upload wrote since. */
const getOwnFile = async (
  {database, mediaStore},
  officer,
  {mediaId, chunkIndex},
) => {
  const [file] = await selectOwnFile(database, {
    mediaId,
    chunkIndex,
    officerId: officer.id,
  });
  if (!file) {
    throw errors.notFound('Media file');
  }
  if (file.deleted) {
    await mediaStore.remove(getFileKey(file));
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

/** Sets the file's `remoteKey`, unless it was stored or deleted meanwhile. Returns its row. */
const markFileStored = async (context, officer, file) => {
  const {mediaId, chunkIndex, sizeBytes, sha256} = file;
  const remoteKey = getFileKey(file);
  const changedCase = await recordStoredFile(
    context.database,
    officer,
    {id: file.caseId, officerId: file.assigneeId, version: file.caseVersion},
    {
      action: 'media.uploaded',
      details: {mediaId, chunkIndex, sizeBytes, sha256},
      bindings: {mediaId, chunkIndex, remoteKey},
    },
  );
  if (changedCase) {
    return {...file, remoteKey};
  }
  const currentFile = await getOwnFile(context, officer, file);
  return currentFile.remoteKey
    ? currentFile
    : markFileStored(context, officer, currentFile);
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
  const {mediaStore} = context;
  const file = await getOwnFile(context, officer, upload);
  if (file.remoteKey) {
    return getUploadProgress(mediaStore, file);
  }

  const isCommitted = await receiveFile(mediaStore, file, upload).catch(
    async error => {
      // A deletion removes the partial file under a running upload.
      await getOwnFile(context, officer, file);
      throw error;
    },
  );
  const currentFile = isCommitted
    ? await markFileStored(context, officer, file)
    : await getOwnFile(context, officer, file);
  return getUploadProgress(mediaStore, currentFile);
};
