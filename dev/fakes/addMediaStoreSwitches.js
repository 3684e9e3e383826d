import {setTimeout} from 'node:timers/promises';
import {ApiError, errors} from '../../server/src/errors.js';

const SLOW_BYTES_PER_MS = 20;

/**
 * Wraps a MediaStore and returns `{mediaStore, switches}`. Assign to `switches` at any time:
 * `isSlow` writes at 20 kB/s, `isOffline` answers 503, and `isRefusing` answers a write with 400.
 */
export const addMediaStoreSwitches = innerStore => {
  const switches = {isSlow: false, isOffline: false, isRefusing: false};

  async function* throttleChunks(chunks) {
    for await (const chunk of chunks) {
      if (switches.isSlow) {
        await setTimeout(chunk.length / SLOW_BYTES_PER_MS);
      }
      yield chunk;
    }
  }

  const writePartial = (key, chunks) => {
    if (switches.isRefusing) {
      throw new ApiError(
        400,
        'request_refused',
        'The isRefusing switch is on.',
      );
    }
    return innerStore.writePartial(key, throttleChunks(chunks));
  };

  const mediaStore = Object.fromEntries(
    Object.entries({...innerStore, writePartial}).map(([name, operation]) => [
      name,
      async (...args) => {
        if (switches.isOffline) {
          throw errors.unavailable('media store');
        }
        return operation(...args);
      },
    ]),
  );

  return {mediaStore, switches};
};
