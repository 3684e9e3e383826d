import {toByteArray} from 'base64-js';
import {detectMimeType, FILE_HEADER_BYTES} from '../../src/domain/media.js';

// Browsers detect raster formats from their content, but SVG only from its type.
const createBlob = bytes =>
  new Blob([bytes], {
    type:
      detectMimeType(bytes.subarray(0, FILE_HEADER_BYTES)) ?? 'image/svg+xml',
  });

const decodeImage = async imageBytes => {
  const image = new Image();
  image.src = URL.createObjectURL(createBlob(imageBytes));
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  return image;
};

/** The operations that Node and the browser implement differently. */
export const browserHost = {
  createUri: bytes => URL.createObjectURL(createBlob(bytes)),
  releaseUri: uri => URL.revokeObjectURL(uri),
  encodeJpeg: async (imageBytes, longEdgePx) => {
    const image = await decodeImage(imageBytes);
    const scale = Math.min(1, longEdgePx / Math.max(image.width, image.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(image.width * scale);
    canvas.height = Math.round(image.height * scale);
    canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
    // toBlob encodes only in idle time, which a running visit's animations use up.
    const [, base64] = canvas.toDataURL('image/jpeg', 0.85).split(',');
    return toByteArray(base64);
  },
  // Nested setTimeout calls take at least 4 ms each; a message has no minimum delay.
  waitForNextTask: () =>
    new Promise(resolve => {
      const {port1, port2} = new MessageChannel();
      port1.onmessage = resolve;
      port2.postMessage(null);
    }),
};
