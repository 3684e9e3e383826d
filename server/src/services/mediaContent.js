import {buffer} from 'node:stream/consumers';
import sharp from 'sharp';
import {toUuidOrNull} from '../database/queries.js';
import {errors} from '../errors.js';
import {getReadScope} from './caseAccess.js';
import {getThumbnailKey} from './mediaFiles.js';

const THUMBNAIL_EDGE_PX = 480;

/** Returns a completely stored, undeleted file of a case that `actor` reads. */
export const getStoredFile = async ({database}, actor, mediaId, chunkIndex) => {
  const file = await database('mediaFiles')
    .join('media', 'media.id', 'mediaFiles.mediaId')
    .join('cases', 'cases.id', 'media.caseId')
    .where({mediaId: toUuidOrNull(mediaId), chunkIndex, deleted: false})
    .where(getReadScope(actor))
    .whereNotNull('remoteKey')
    .first('mediaFiles.*', 'kind');
  if (!file) {
    throw errors.notFound('Media file');
  }
  return file;
};

export const readStoredFile = async ({mediaStore}, file, range) => {
  const stream = await mediaStore.read(file.remoteKey, range);
  if (!stream) {
    throw new Error(`File ${file.remoteKey} is missing from the media store`);
  }
  return stream;
};

const createThumbnail = async (context, file) => {
  const image = await buffer(await readStoredFile(context, file));
  try {
    return await sharp(image, {autoOrient: true})
      .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({background: 'white'})
      .jpeg()
      .toBuffer();
  } catch (error) {
    context.logger.warn(
      {err: error, mediaId: file.mediaId},
      'image cannot be decoded',
    );
    throw errors.notFound('Thumbnail');
  }
};

/** Returns a JPEG thumbnail, which is made on its first request so that uploads never wait for it. */
export const readThumbnail = async (context, file) => {
  if (!file.mime.startsWith('image/')) {
    throw errors.notFound('Thumbnail');
  }
  const key = getThumbnailKey(file.mediaId);
  const storedThumbnail = await context.mediaStore.read(key);
  if (storedThumbnail) {
    return buffer(storedThumbnail);
  }

  const thumbnail = await createThumbnail(context, file);
  const partial = await context.mediaStore.writePartial(key, [thumbnail]);
  await partial.commit();
  return thumbnail;
};
