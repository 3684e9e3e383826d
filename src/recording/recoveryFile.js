import {MAX_FILE_BYTES} from '@domain/media';
import {describeFile} from '@records/mediaRecords';
import {WAV_HEADER_BYTES, calculatePcmDurationMs, createWavHeader} from './pcm';

// An M4A chunk is unplayable until it is closed. So its audio is also appended to
// `<chunk path>.<part index>.wav`, which replaces the chunk after a crash.

const getPartPath = (chunkPath, partIndex) => `${chunkPath}.${partIndex}.wav`;

const listParts = async (files, chunkPath) => {
  const parts = [];
  for (;;) {
    const path = getPartPath(chunkPath, parts.length);
    const sizeBytes = await files.getSize(path);
    if (sizeBytes === null) {
      return parts;
    }
    parts.push({path, dataBytes: sizeBytes - WAV_HEADER_BYTES});
  }
};

/**
 * Chunks rotate by size, so a quiet one can outlast 10 minutes.
 * A new part begins before the current one would exceed the upload limit.
 */
export const appendRecoveryAudio = async (files, chunkPath, pcmBytes) => {
  const parts = await listParts(files, chunkPath);
  const lastPart = parts[parts.length - 1];
  const hasSpace =
    lastPart?.dataBytes >= 0 &&
    WAV_HEADER_BYTES + lastPart.dataBytes + pcmBytes.length <= MAX_FILE_BYTES;
  const path = hasSpace ? lastPart.path : getPartPath(chunkPath, parts.length);
  if (!hasSpace) {
    await files.appendBytes(path, createWavHeader(0));
  }
  await files.appendBytes(path, pcmBytes);
};

/** Completes the WAV headers of a chunk's recovery parts, and describes those with audio. */
export const finalizeRecoveryAudio = async (files, chunkPath) => {
  const descriptions = [];
  for (const {path, dataBytes} of await listParts(files, chunkPath)) {
    if (dataBytes > 0) {
      await files.writeBytes(path, createWavHeader(dataBytes), 0);
      descriptions.push({
        ...(await describeFile(files, path, 'audio/wav')),
        durationMs: calculatePcmDurationMs(dataBytes),
      });
    }
  }
  return descriptions;
};

export const removeRecoveryAudio = async (files, chunkPath) => {
  // Last part first: `listParts` stops at the first missing index.
  for (const {path} of (await listParts(files, chunkPath)).reverse()) {
    await files.remove(path);
  }
};
