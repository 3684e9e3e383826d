import {FRAME_DURATION_MS, getAacFrame, muxM4a} from './samples/createM4a.js';

const FLUSH_FRAME_COUNT = 64;

const createFileName = timeMs => {
  const timestamp = new Date(timeMs).toISOString().slice(0, 19);
  return `recording_${timestamp.replace(/[-:]/g, '').replace('T', '_')}.m4a`;
};

// The native recorder reports no write errors while it rotates files.
const ignoreWriteError = () => {};

/** Writes M4A files of `chunkDurationMs`. The open file grows, but holds bare frames until it is closed. */
export const createChunkWriter = (
  {fileSystem, clock, state},
  directoryPath,
) => {
  let chunk;
  let lastWrite = Promise.resolve();

  const enqueueWrite = write => {
    lastWrite = lastWrite.then(write).catch(ignoreWriteError);
    return lastWrite;
  };

  const open = () => {
    const path = `${directoryPath}/${createFileName(clock.getTimeMs())}`;
    chunk = {path, frames: [], durationMs: 0};
    return enqueueWrite(() => fileSystem.save(path, new Uint8Array()));
  };

  const close = () => {
    const {path, frames} = chunk;
    return enqueueWrite(async () =>
      fileSystem.save(path, await muxM4a(frames)),
    );
  };

  const flushFrames = ({path, frames}) => {
    const bytes = frames.slice(-FLUSH_FRAME_COUNT).flatMap(frame => [...frame]);
    enqueueWrite(() => fileSystem.append(path, Uint8Array.from(bytes)));
  };

  const write = (durationMs, isSilent) => {
    const {frames} = chunk;
    chunk.durationMs += durationMs;
    while (frames.length < Math.round(chunk.durationMs / FRAME_DURATION_MS)) {
      frames.push(getAacFrame(frames.length, isSilent));
      if (frames.length % FLUSH_FRAME_COUNT === 0) {
        flushFrames(chunk);
      }
    }
    if (chunk.durationMs >= state.get().chunkDurationMs) {
      close();
      open();
    }
  };

  return {open, write, close};
};
