import {Buffer} from 'node:buffer';
import {Readable} from 'node:stream';

const createStream = bytes => Readable.from([bytes], {objectMode: false});

/** Returns the server's MediaStore (see server/src/adapters/fileMediaStore.js) in memory. */
export const createMemoryMediaStore = () => {
  const files = new Map();
  let partials = [];

  const readLongestPartial = key =>
    partials
      .filter(partial => partial.key === key)
      .map(partial => Buffer.concat(partial.chunks))
      .sort((first, second) => second.length - first.length)[0] ??
    Buffer.alloc(0);

  const removePartials = key => {
    partials = partials.filter(partial => partial.key !== key);
  };

  return {
    async writePartial(key, chunks) {
      const partial = {key, chunks: [], modifiedAt: new Date()};
      partials.push(partial);
      for await (const chunk of chunks) {
        partial.chunks.push(chunk);
        partial.modifiedAt = new Date();
      }
      return {
        commit: async () => {
          files.set(key, Buffer.concat(partial.chunks));
          removePartials(key);
        },
        discard: async () => removePartials(key),
      };
    },

    getPartialSize: async key => readLongestPartial(key).length,

    readPartial: async (key, byteCount) =>
      createStream(readLongestPartial(key).subarray(0, byteCount)),

    read: async (key, {start = 0, end = Infinity} = {}) =>
      files.has(key)
        ? createStream(files.get(key).subarray(start, end + 1))
        : null,

    async remove(key) {
      removePartials(key);
      files.delete(key);
    },

    async removePartialsBefore(cutoff) {
      partials = partials.filter(({modifiedAt}) => modifiedAt >= cutoff);
    },

    checkHealth: async () => {},
  };
};
