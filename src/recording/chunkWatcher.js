import {listUnsavedChunks, saveChunk} from './chunks';
import {encodePcm} from './pcm';
import {appendRecoveryAudio} from './recoveryFile';

/**
 * Follows the recorder's directory, since rotation emits no event. A chunk is complete
 * once a later one exists. File names carry the wall clock, which can jump, so "later"
 * means first seen later.
 */
export const createChunkWatcher = context => {
  const {files} = context.services;
  const unsavedPaths = [];
  let pendingBuffers = [];

  const findNewChunks = async () => {
    const {visit} = context.recordStore.getRecords().meta;
    const paths = await listUnsavedChunks(files, visit);
    unsavedPaths.push(...paths.filter(path => !unsavedPaths.includes(path)));
  };

  const saveChunksExceptLast = async keptCount => {
    while (unsavedPaths.length > keptCount) {
      await saveChunk(context, unsavedPaths[0]);
      unsavedPaths.shift();
    }
  };

  const appendPendingAudio = async () => {
    const openPath = unsavedPaths[unsavedPaths.length - 1];
    if (openPath && pendingBuffers.length > 0) {
      const pcmBytes = encodePcm(pendingBuffers);
      pendingBuffers = [];
      await appendRecoveryAudio(files, openPath, pcmBytes);
    }
  };

  return {
    addBuffer: buffer => {
      pendingBuffers.push(buffer);
    },

    /** Appends the pending audio to the recovery file, and queues each complete chunk. */
    flush: async () => {
      await findNewChunks();
      await appendPendingAudio();
      await saveChunksExceptLast(1);
    },

    /** Queues every chunk, after the recorder has stopped. */
    finish: async () => {
      await findNewChunks();
      await saveChunksExceptLast(0);
    },
  };
};
