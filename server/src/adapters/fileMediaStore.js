import {randomUUID} from 'node:crypto';
import {
  constants,
  createReadStream,
  createWriteStream,
  mkdirSync,
} from 'node:fs';
import {access, mkdir, open, readdir, rename, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';

/**
 * Holds stored files and the partial files of uploads. A `key` is a relative path with
 * one directory and a unique file name. Every method is asynchronous.
 *
 * @typedef {object} MediaStore
 * @property {(key: string, chunks: AsyncIterable<Buffer> | Buffer[]) => Promise<{commit: Function, discard: Function}>} writePartial
 *   Writes a new partial file from byte 0, which no other call writes to. `commit()` makes it
 *   the durable file at `key`. Both `commit()` and `discard()` also remove the earlier partial files.
 * @property {(key: string) => Promise<number>} getPartialSize
 *   The size of the longest partial file, also while it is being written, or 0.
 * @property {(key: string, byteCount: number) => Promise<AsyncIterable<Buffer>>} readPartial
 *   The first `byteCount` bytes of the longest partial file.
 * @property {(key: string, range?: {start: number, end: number}) => Promise<import('node:stream').Readable | null>} read
 *   The committed file, or null when there is none. `end` is inclusive.
 * @property {(key: string) => Promise<void>} remove
 *   Removes the committed file and the partial files, if any.
 * @property {(cutoff: Date) => Promise<void>} removePartialsBefore
 *   Removes the partial files that were last written before `cutoff`.
 * @property {() => Promise<void>} checkHealth
 *   Rejects when files cannot be written.
 */

const DIRECTORY_OPTIONS = {recursive: true, mode: 0o700};
const WRITE_OPTIONS = {mode: 0o600, flush: true, highWaterMark: 512 * 1024};

const resolveNullIfMissing = promise =>
  promise.catch(error => {
    if (error.code !== 'ENOENT') {
      throw error;
    }
    return null;
  });

const removeFiles = files =>
  Promise.all(files.map(({filePath}) => rm(filePath, {force: true})));

/** Opens the file on the first read: a stream's error with no consumer yet would end the process. */
async function* readLeadingBytes(filePath, byteCount) {
  yield* createReadStream(filePath, {end: byteCount - 1});
}

const syncDirectory = async directoryPath => {
  const handle = await open(directoryPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
};

/** @returns {MediaStore} A store on `rootDirectory`, which several instances can share. */
export const createFileMediaStore = rootDirectory => {
  const partialDirectory = path.join(rootDirectory, 'partial');
  mkdirSync(partialDirectory, DIRECTORY_OPTIONS);

  /** The partial files that this instance's requests are writing or committing. */
  const pathsInUse = new Set();

  const runWithPathInUse = (filePath, operation) => {
    pathsInUse.add(filePath);
    return operation().finally(() => pathsInUse.delete(filePath));
  };

  const getPartialPrefix = key => `${path.basename(key)}.`;

  /** Returns the partial files whose names start with `namePrefix`, longest first. */
  const listPartials = async namePrefix => {
    const partials = [];
    for (const name of await readdir(partialDirectory)) {
      if (name.startsWith(namePrefix)) {
        const filePath = path.join(partialDirectory, name);
        const stats = await resolveNullIfMissing(stat(filePath));
        if (stats) {
          partials.push({filePath, size: stats.size, modifiedAt: stats.mtime});
        }
      }
    }
    return partials.sort((first, second) => second.size - first.size);
  };

  const commitPartial = async (partialPath, key) => {
    const storedPath = path.join(rootDirectory, key);
    if (await mkdir(path.dirname(storedPath), DIRECTORY_OPTIONS)) {
      await syncDirectory(rootDirectory);
    }
    try {
      await rename(partialPath, storedPath);
    } catch (error) {
      // A concurrent upload of the same content can commit first and remove this partial file.
      if (!(await resolveNullIfMissing(stat(storedPath)))) {
        throw error;
      }
    }
    await syncDirectory(path.dirname(storedPath));
  };

  return {
    async writePartial(key, chunks) {
      const namePrefix = getPartialPrefix(key);
      const earlierPartials = await listPartials(namePrefix);
      // The longest one stays, since this attempt can be aborted before it gets as far.
      await removeFiles(
        earlierPartials
          .slice(1)
          .filter(({filePath}) => !pathsInUse.has(filePath)),
      );

      const filePath = path.join(partialDirectory, namePrefix + randomUUID());
      await runWithPathInUse(filePath, () =>
        pipeline(chunks, createWriteStream(filePath, WRITE_OPTIONS)),
      );
      return {
        commit: async () => {
          await runWithPathInUse(filePath, () => commitPartial(filePath, key));
          await removeFiles(earlierPartials);
        },
        discard: () => removeFiles([{filePath}, ...earlierPartials]),
      };
    },

    async getPartialSize(key) {
      const [longest] = await listPartials(getPartialPrefix(key));
      return longest?.size ?? 0;
    },

    async readPartial(key, byteCount) {
      const [longest] = await listPartials(getPartialPrefix(key));
      if (!longest || longest.size < byteCount) {
        throw new Error(`No partial file of ${key} has ${byteCount} bytes`);
      }
      return readLeadingBytes(longest.filePath, byteCount);
    },

    async read(key, range) {
      const handle = await resolveNullIfMissing(
        open(path.join(rootDirectory, key)),
      );
      return handle?.createReadStream(range) ?? null;
    },

    async remove(key) {
      await removeFiles(await listPartials(getPartialPrefix(key)));
      await rm(path.join(rootDirectory, key), {force: true});
    },

    async removePartialsBefore(cutoff) {
      const partials = await listPartials('');
      await removeFiles(partials.filter(({modifiedAt}) => modifiedAt < cutoff));
    },

    checkHealth: () => access(partialDirectory, constants.W_OK),
  };
};
