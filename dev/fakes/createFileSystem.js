import {assertFreeSpace} from './assertFreeSpace.js';

// Files are stored in pages, so that an append rewrites one page instead of the file.
const PAGE_BYTES = 64 * 1024;

const SIZE_PREFIX = 'fileSize:';
const DIRECTORY_PREFIX = 'directory:';

const getPageKey = (path, pageIndex) => `filePage:${path}:${pageIndex}`;

const getParentPath = path => path.split('/').slice(0, -1).join('/');

const isWithin = (path, directoryPath) =>
  directoryPath === '' || `${path}/`.startsWith(`${directoryPath}/`);

/** The documents directory, on the backing. Each write is atomic. */
export const createFileSystem = ({backing, state}) => {
  const getSize = path => backing.get(SIZE_PREFIX + path) ?? null;

  const getExistingSize = path => {
    const sizeBytes = getSize(path);
    if (sizeBytes === null) {
      throw new Error(`ENOENT: no file at path "${path}"`);
    }
    return sizeBytes;
  };

  const listWithin = (prefix, directoryPath) =>
    backing.listKeys(prefix).filter(path => isWithin(path, directoryPath));

  const read = path => {
    const bytes = new Uint8Array(getExistingSize(path));
    for (let offset = 0; offset < bytes.length; offset += PAGE_BYTES) {
      const page = backing.get(getPageKey(path, offset / PAGE_BYTES));
      bytes.set(page, offset);
    }
    return bytes;
  };

  const listWriteChanges = (path, bytes, offset, sizeBytes) => {
    assertFreeSpace(state, bytes.length);
    const changes = [[SIZE_PREFIX + path, sizeBytes]];
    const firstPageStart = offset - (offset % PAGE_BYTES);
    for (
      let start = firstPageStart;
      start < offset + bytes.length;
      start += PAGE_BYTES
    ) {
      const key = getPageKey(path, start / PAGE_BYTES);
      const page = new Uint8Array(Math.min(PAGE_BYTES, sizeBytes - start));
      page.set(backing.get(key)?.subarray(0, page.length) ?? []);
      page.set(
        bytes.subarray(
          Math.max(0, start - offset),
          start + PAGE_BYTES - offset,
        ),
        Math.max(0, offset - start),
      );
      changes.push([key, page]);
    }
    return changes;
  };

  const listRemovalChanges = path => [
    [SIZE_PREFIX + path, undefined],
    ...Array.from(
      {length: Math.ceil(getSize(path) / PAGE_BYTES)},
      (_, pageIndex) => [getPageKey(path, pageIndex), undefined],
    ),
  ];

  const listDirectoryChanges = directoryPath =>
    directoryPath === ''
      ? []
      : [
          ...listDirectoryChanges(getParentPath(directoryPath)),
          [DIRECTORY_PREFIX + directoryPath, true],
        ];

  return {
    getSize,
    read,
    list: directoryPath => listWithin(SIZE_PREFIX, directoryPath),

    /** Creates or replaces a file, and creates its parent directories. */
    save: async (path, bytes) =>
      backing.write([
        ...listRemovalChanges(path),
        ...listDirectoryChanges(getParentPath(path)),
        ...listWriteChanges(path, bytes, 0, bytes.length),
      ]),

    append: async (path, bytes) => {
      const parentPath = getParentPath(path);
      if (parentPath !== '' && !backing.get(DIRECTORY_PREFIX + parentPath)) {
        throw new Error(`ENOENT: no directory at path "${parentPath}"`);
      }
      const offset = getSize(path) ?? 0;
      await backing.write(
        listWriteChanges(path, bytes, offset, offset + bytes.length),
      );
    },

    overwrite: async (path, bytes, offset) => {
      const sizeBytes = Math.max(getExistingSize(path), offset + bytes.length);
      await backing.write(listWriteChanges(path, bytes, offset, sizeBytes));
    },

    remove: path =>
      backing.write([
        ...listWithin(SIZE_PREFIX, path).flatMap(listRemovalChanges),
        ...listWithin(DIRECTORY_PREFIX, path).map(directoryPath => [
          DIRECTORY_PREFIX + directoryPath,
          undefined,
        ]),
      ]),
  };
};
