import {createHash} from 'node:crypto';
import {detectMimeType, FILE_HEADER_BYTES} from '@doorstep/domain/media.js';
import {errors} from '../errors.js';

/** Measures a file while it streams, for comparison with its registered `sha256` and `mime`. */
export const createFileVerifier = file => {
  const hash = createHash('sha256');
  let header = Buffer.alloc(0);
  let byteCount = 0;

  return {
    /** Yields the chunks of each of `sources` in turn, and stops once they exceed `maxBytes`. */
    async *measure(sources, maxBytes) {
      for (const source of sources) {
        for await (const chunk of source) {
          byteCount += chunk.length;
          if (byteCount > maxBytes) {
            return;
          }
          if (header.length < FILE_HEADER_BYTES) {
            header = Buffer.concat([
              header,
              chunk.subarray(0, FILE_HEADER_BYTES - header.length),
            ]);
          }
          hash.update(chunk);
          yield chunk;
        }
      }
    },

    getByteCount: () => byteCount,

    /** Returns the error for the first property that differs, or null. */
    findMismatch() {
      if (byteCount !== file.sizeBytes) {
        return errors.hashMismatch('Received size', byteCount, file.sizeBytes);
      }
      const sha256 = hash.digest('hex');
      if (sha256 !== file.sha256) {
        return errors.hashMismatch('SHA-256', sha256, file.sha256);
      }
      const mime = detectMimeType(header);
      return mime === file.mime
        ? null
        : errors.fileTypeMismatch(mime, [file.mime]);
    },
  };
};
