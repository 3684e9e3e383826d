import {pipeline} from 'node:stream/promises';
import {errors} from '../errors.js';
import {
  getStoredFile,
  readStoredFile,
  readThumbnail,
} from '../services/mediaContent.js';

/** With `attachment` and helmet's `nosniff`, this keeps a browser from running a stored file. */
const FILE_SECURITY_POLICY = "default-src 'none'; sandbox";

const UNSATISFIABLE_RANGE = -1;

/** Returns the one requested byte range, or undefined to send the whole file. */
const parseRange = (request, response, sizeBytes) => {
  const ranges = request.range(sizeBytes, {combine: true});
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw errors.rangeNotSatisfiable(sizeBytes);
  }
  return ranges?.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
};

/** Returns a handler that sends the file `params.id`, `query.chunkIndex` to `request.actor`. */
export const createContentHandler = context => async (request, response) => {
  const file = await getStoredFile(
    context,
    request.actor,
    request.params.id,
    Number(request.query.chunkIndex ?? 0),
  );
  const range = parseRange(request, response, file.sizeBytes);
  const stream = await readStoredFile(context, file, range);

  response.attachment(file.remoteKey).set({
    'Accept-Ranges': 'bytes',
    'Content-Length': range ? range.end - range.start + 1 : file.sizeBytes,
    'Content-Security-Policy': FILE_SECURITY_POLICY,
    'Content-Type': file.mime,
  });
  if (range) {
    response
      .status(206)
      .set(
        'Content-Range',
        `bytes ${range.start}-${range.end}/${file.sizeBytes}`,
      );
  }

  try {
    await pipeline(stream, response);
  } catch (error) {
    // Audio players routinely disconnect before the end of a response.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  }
};

/** Returns a handler that sends the thumbnail of `params.id` to `request.actor`. */
export const createThumbnailHandler = context => async (request, response) => {
  const file = await getStoredFile(
    context,
    request.actor,
    request.params.id,
    0,
  );
  const thumbnail = await readThumbnail(context, file);
  response
    .type('image/jpeg')
    .set('Content-Security-Policy', FILE_SECURITY_POLICY)
    .send(thumbnail);
};
