/** Returns an audio record's files in playback order, each with its `startMs` in the recording. */
export const listChunks = audio => {
  let startMs = 0;
  return [...audio.files]
    .sort((first, second) => first.chunkIndex - second.chunkIndex)
    .map(({chunkIndex, durationMs}) => {
      const chunk = {chunkIndex, startMs, durationMs};
      startMs += durationMs;
      return chunk;
    });
};

/** Returns the chunk that contains `positionMs`. A boundary belongs to the later chunk. */
export const findChunk = (chunks, positionMs) =>
  chunks.find(chunk => positionMs < chunk.startMs + chunk.durationMs) ??
  chunks.at(-1);
