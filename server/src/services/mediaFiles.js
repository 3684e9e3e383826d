import {FILE_EXTENSIONS} from '@doorstep/domain/media.js';

/** The first two digits of the id spread the files over 256 directories. */
const getKeyPrefix = mediaId => `${mediaId.slice(0, 2)}/${mediaId}`;

export const getFileKey = ({mediaId, chunkIndex, mime}) =>
  `${getKeyPrefix(mediaId)}-${chunkIndex}.${FILE_EXTENSIONS[mime]}`;

export const getThumbnailKey = mediaId =>
  `${getKeyPrefix(mediaId)}-thumbnail.jpg`;

/** Returns `{remoteKey, receivedBytes}` for `file`. */
export const getUploadProgress = async (mediaStore, file) => {
  if (file.remoteKey) {
    return {remoteKey: file.remoteKey, receivedBytes: file.sizeBytes};
  }
  // A whole but uncommitted partial file still needs a request with a byte in it to finish.
  const partialSize = await mediaStore.getPartialSize(getFileKey(file));
  return {
    remoteKey: null,
    receivedBytes: Math.min(partialSize, file.sizeBytes - 1),
  };
};
