import {putRecord} from '@records/changes';
import {describeUploadJob, enqueueJobs} from '@records/jobChanges';
import {createMediaRecord, describeFile} from '@records/mediaRecords';
import {findMedia} from '@records/queries';
import {finalizeRecoveryAudio, removeRecoveryAudio} from './recoveryFile';

/** Lists the recorder's files that the visit's audio record does not include yet. */
export const listUnsavedChunks = async (files, visit) => {
  const paths = await files.list(visit.directoryPath);
  return paths
    .filter(path => path.endsWith('.m4a'))
    .filter(path => !visit.savedChunkPaths.includes(path))
    .sort();
};

const describeChunk = async ({files, recorder}, chunkPath) => {
  const durationMs = await recorder.getDurationMs(chunkPath);
  if (!durationMs) {
    return finalizeRecoveryAudio(files, chunkPath);
  }
  const file = await describeFile(files, chunkPath, 'audio/mp4');
  await removeRecoveryAudio(files, chunkPath);
  return [{...file, durationMs: Math.round(durationMs)}];
};

const listChunkChanges = (records, chunkPath, newFiles) => {
  const {visit} = records.meta;
  const savedChunkPaths = [...visit.savedChunkPaths, chunkPath];
  const visitChange = putRecord('meta', {...visit, savedChunkPaths});
  if (newFiles.length === 0) {
    return [visitChange];
  }

  const media =
    findMedia(records, visit.caseId, visit.audio.id) ??
    createMediaRecord(visit.audio);
  const indexedFiles = newFiles.map((file, index) => ({
    ...file,
    chunkIndex: media.files.length + index,
  }));
  const jobs = indexedFiles.map(file => describeUploadJob(media, file));
  return [
    visitChange,
    putRecord('media', {...media, files: [...media.files, ...indexedFiles]}),
    ...enqueueJobs(records, visit.caseId, jobs),
  ];
};

/** Adds a closed chunk, or its recovery audio, to the visit's audio record and queues it. */
export const saveChunk = async ({services, recordStore}, chunkPath) => {
  const newFiles = await describeChunk(services, chunkPath);
  await recordStore.update(records =>
    listChunkChanges(records, chunkPath, newFiles),
  );
};

/** Saves what a stopped or killed recorder left. The chunk that was open goes last. */
export const saveRemainingChunks = async context => {
  const {files, recorder} = context.services;
  const {visit} = context.recordStore.getRecords().meta;
  const closedPaths = [];
  const openPaths = [];
  for (const path of await listUnsavedChunks(files, visit)) {
    const isClosed = Boolean(await recorder.getDurationMs(path));
    (isClosed ? closedPaths : openPaths).push(path);
  }
  for (const path of [...closedPaths, ...openPaths]) {
    await saveChunk(context, path);
  }
};
