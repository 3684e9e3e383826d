import {Buffer} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import sharp from 'sharp';

/** The operations that Node and the browser implement differently. */
export const nodeHost = {
  createUri: (bytes, name) => `file:///${randomUUID()}/${name}`,
  releaseUri: () => {},
  encodeJpeg: async (imageBytes, longEdgePx) =>
    new Uint8Array(
      await sharp(Buffer.from(imageBytes))
        .rotate()
        .resize(longEdgePx, longEdgePx, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .jpeg()
        .toBuffer(),
    ),
  waitForNextTask: () => setImmediate(),
};
