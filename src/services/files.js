import {
  appendFile,
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  readDir,
  write,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import {Platform} from 'react-native';
import {getFreeDiskStorage} from 'react-native-device-info';
import {
  convertPathToUri,
  convertUriToPath,
  getFileSize,
  readLeadingBytes,
  removeIfExists,
  resolveDocumentPath,
} from './nativeFiles';

const moveIn = async (sourceUri, path) => {
  const sourcePath = convertUriToPath(sourceUri);
  const targetPath = resolveDocumentPath(path);
  // Checked first, so that a repeated move cannot remove the only copy.
  if (!(await exists(sourcePath))) {
    throw new Error(`Cannot move ${sourceUri} to ${path}: source is missing`);
  }
  await mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
  // On iOS, `moveFile` rejects when the target exists.
  await removeIfExists(targetPath);
  await moveFile(sourcePath, targetPath);
};

const listFiles = async directoryPath => {
  const absolutePath = resolveDocumentPath(directoryPath);
  if (!(await exists(absolutePath))) {
    return [];
  }
  const entries = await readDir(absolutePath);
  // `entry.path` is unusable: iOS prefixes it with /private.
  const pathsByEntry = await Promise.all(
    entries.map(entry => {
      const path = `${directoryPath}/${entry.name}`;
      return entry.isDirectory() ? listFiles(path) : [path];
    }),
  );
  return pathsByEntry.flat();
};

const getFreeBytes = async () => {
  const {freeSpace} = await getFSInfo();
  // Both Android values are upper bounds: the first includes the blocks reserved
  // for the system, and the second the read-only system partition.
  return Platform.OS === 'android'
    ? Math.min(freeSpace, await getFreeDiskStorage())
    : freeSpace;
};

export const files = {
  getUri: async path => convertPathToUri(resolveDocumentPath(path)),
  moveIn,
  discard: uri => removeIfExists(convertUriToPath(uri)),
  getSize: path => getFileSize(resolveDocumentPath(path)),
  calculateSha256: path => hash(resolveDocumentPath(path), 'sha256'),
  readHeader: (uri, byteCount) =>
    readLeadingBytes(convertUriToPath(uri), byteCount),
  appendBytes: (path, bytes) =>
    appendFile(resolveDocumentPath(path), fromByteArray(bytes), 'base64'),
  writeBytes: (path, bytes, offset) =>
    write(resolveDocumentPath(path), fromByteArray(bytes), offset, 'base64'),
  list: listFiles,
  remove: path => removeIfExists(resolveDocumentPath(path)),
  getFreeBytes,
};
