import {detectMimeType} from '@domain/media';

import {nodeHost} from '../../dev/fakes/nodeHost';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

const isImage = bytes =>
  detectMimeType(bytes)?.startsWith('image/') ||
  String.fromCharCode(...bytes.slice(0, 4)) === '<svg';

/**
 * The fake device's host under fake timers. sharp encodes on another thread in real time, during
 * which a wait would time out, so this only marks the bytes as a JPEG. test/faults uses sharp.
 */
export const fakeTimerHost = {
  ...nodeHost,
  encodeJpeg: async imageBytes => {
    if (!isImage(imageBytes)) {
      throw new Error('imageBytes is not an image');
    }
    return Uint8Array.from([...JPEG_SIGNATURE, ...imageBytes]);
  },
};
