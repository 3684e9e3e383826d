import {createCaptivePortalError} from '@api/errors';
import {MEDIA_FIELDS} from '@domain/media';
import {putRecord} from '@records/changes';
import {deleteMediaLocally} from '@records/jobChanges';
import {findFile, markFileStored} from '@records/mediaRecords';
import {findMedia} from '@records/queries';
import {AppError} from '@utils/AppError';
import {pickFields} from '@utils/collections';
import {isResumable} from './retryPolicy';

const FILE_FIELDS = ['chunkIndex', 'sizeBytes', 'sha256', 'mime', 'durationMs'];

/** The native transfer sends zero bytes for a missing file instead of failing. */
const assertFileIntact = async (files, {localPath, sizeBytes}) => {
  const actualBytes = await files.getSize(localPath);
  if (actualBytes !== sizeBytes) {
    throw new AppError(
      actualBytes === null ? 'file_missing' : 'file_changed',
      `${localPath} has size ${actualBytes}; expected ${sizeBytes}`,
    );
  }
};

/** An offset that has advanced resets the job's attempt count. */
const saveOffset = (recordStore, jobId, receivedBytes) =>
  recordStore.update(({jobs: {[jobId]: job}}) => {
    if (!job || job.receivedBytes === receivedBytes) {
      return [];
    }
    const attempts = receivedBytes > job.receivedBytes ? 0 : job.attempts;
    return [putRecord('jobs', {...job, receivedBytes, attempts})];
  });

/** Resolves the file's `remoteKey`. An aborted transfer resumes at once while it advances. */
const transferFile = async (job, context) => {
  const {api, services, recordStore, signal, onProgress} = context;
  const media = findMedia(recordStore.getRecords(), job.caseId, job.mediaId);
  const file = findFile(media, job.chunkIndex);
  const metadata = {
    ...pickFields(media, MEDIA_FIELDS),
    ...pickFields(file, FILE_FIELDS),
  };

  let interruption = null;
  for (;;) {
    const target = await api.registerFile(metadata, signal);
    if (target.remoteKey) {
      return target.remoteKey;
    }
    const offset = target.receivedBytes;
    await saveOffset(recordStore, job.id, offset);
    if (interruption && offset <= interruption.offset) {
      throw interruption.error;
    }
    await assertFileIntact(services.files, file);
    onProgress(offset);
    try {
      const receipt = await api.uploadFile({
        uploadUrl: target.uploadUrl,
        path: file.localPath,
        sizeBytes: file.sizeBytes,
        offset,
        signal,
        onProgress: byteCount => onProgress(offset + byteCount),
      });
      if (!receipt.remoteKey) {
        throw createCaptivePortalError(200);
      }
      return receipt.remoteKey;
    } catch (error) {
      if (!isResumable(error)) {
        throw error;
      }
      interruption = {error, offset};
    }
  }
};

export const uploadFile = async (job, context) => {
  const getMedia = records => findMedia(records, job.caseId, job.mediaId);
  try {
    const remoteKey = await transferFile(job, context);
    return records => [
      putRecord(
        'media',
        markFileStored(getMedia(records), job.chunkIndex, remoteKey),
      ),
    ];
  } catch (error) {
    if (error.code !== 'media_deleted') {
      throw error;
    }
    return records =>
      deleteMediaLocally(records, job.caseId, [getMedia(records)]);
  }
};
