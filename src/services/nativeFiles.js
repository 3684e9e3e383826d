// File operations on absolute paths, shared by the adapters. The native
// libraries take bare paths, while the pickers return percent-encoded URIs.
import {
  DocumentDirectoryPath,
  exists,
  read,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';

const FILE_SCHEME = 'file://';

export const resolveDocumentPath = path => `${DocumentDirectoryPath}/${path}`;

export const convertPathToUri = absolutePath =>
  FILE_SCHEME + encodeURI(absolutePath);

export const convertUriToPath = uri =>
  decodeURIComponent(uri.replace(FILE_SCHEME, ''));

export const getFileSize = async absolutePath =>
  (await exists(absolutePath)) ? (await stat(absolutePath)).size : null;

export const readLeadingBytes = async (absolutePath, byteCount) => {
  // On Android, `read` rejects for an empty file.
  if ((await getFileSize(absolutePath)) === 0) {
    return new Uint8Array(0);
  }
  return toByteArray(await read(absolutePath, byteCount, 0, 'base64'));
};

export const removeIfExists = async absolutePath => {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
};
