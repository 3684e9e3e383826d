const MEBIBYTE = 1024 * 1024;

const LOW_BYTES = 300 * MEBIBYTE;
const MIN_START_BYTES = 50 * MEBIBYTE;

/** Enough to close the open chunk and write the session. */
const MIN_RECORDING_BYTES = 10 * MEBIBYTE;

/** Resolves 'ok', 'low' (warn), 'tooLow' (start no visit) or 'full' (end the visit). */
export const readStorageLevel = async files => {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < MIN_RECORDING_BYTES) {
    return 'full';
  }
  if (freeBytes < MIN_START_BYTES) {
    return 'tooLow';
  }
  return freeBytes < LOW_BYTES ? 'low' : 'ok';
};
