import {v4 as createUuid} from 'uuid';
import {
  FILE_HEADER_BYTES,
  MAX_FILE_BYTES,
  MIME_TYPES_BY_KIND,
  detectMimeType,
} from '@domain/media';
import {putRecord} from '@records/changes';
import {assertCanChangeMedia} from '@records/guards';
import {describeUploadJob, enqueueJobs} from '@records/jobChanges';
import {createMediaRecord, describeFile, toGeotag} from '@records/mediaRecords';
import {getMediaPath, getThumbnailPath} from '@records/paths';
import {AppError, runWithErrorCode} from '@utils/AppError';
import {getTimestamp} from '@utils/clock';

const PHOTO_LONG_EDGE_PX = 2048;
const THUMBNAIL_LONG_EDGE_PX = 320;

/** Small print in a converted document must stay legible. */
const DOCUMENT_LONG_EDGE_PX = 4096;

const createJpeg = (images, sourceUri, longEdgePx) =>
  runWithErrorCode('image_unreadable', () =>
    images.createJpeg(sourceUri, longEdgePx),
  );

/** Returns the fields that describe when, where and by whom media was captured. */
const describeCapture = async ({account, locationTracker, services}) => {
  const capturedAt = getTimestamp(services.clock);
  // During a visit there is always a known fix, so the shutter never waits.
  const fix = await locationTracker.waitForGeotagFix();
  const {officerId} = account;
  return {id: createUuid(), officerId, capturedAt, ...toGeotag(fix)};
};

/** Moves the file into permanent storage first, and then writes its record with its job. */
const saveMedia = async ({files, account, fields, uri, mime}) => {
  const path = getMediaPath(account.officerId, fields.id, mime);
  try {
    await files.moveIn(uri, path);
    const file = await describeFile(files, path, mime);
    const media = createMediaRecord({...fields, files: [file]});
    await account.recordStore.update(records => {
      assertCanChangeMedia(records, media.caseId);
      return [
        putRecord('media', media),
        ...enqueueJobs(records, media.caseId, [describeUploadJob(media, file)]),
      ];
    });
  } catch (error) {
    // The usual cause is full storage, so the space is freed now and not at the next launch.
    const paths = [path, fields.thumbnailPath].filter(Boolean);
    await Promise.allSettled(paths.map(unusedPath => files.remove(unusedPath)));
    throw error;
  }
  return fields.id;
};

/** `source` is 'camera' or 'gallery'. Resolves the media id once the photo is durable. */
export const savePhoto =
  ({sourceUri, caseId, sessionId, section, collateral, source}) =>
  (dispatch, getState, extra) =>
    runWithErrorCode('save_failed', async () => {
      const {account} = extra;
      const {files, images} = extra.services;
      const capture = await describeCapture(extra);
      const uri = await createJpeg(images, sourceUri, PHOTO_LONG_EDGE_PX);
      const thumbnailPath = getThumbnailPath(account.officerId, capture.id);
      await files.moveIn(
        await createJpeg(images, uri, THUMBNAIL_LONG_EDGE_PX),
        thumbnailPath,
      );
      await files.discard(sourceUri);
      const fields = {
        ...capture,
        caseId,
        sessionId,
        kind: 'photo',
        section,
        collateral,
        source,
        thumbnailPath,
      };
      return saveMedia({files, account, fields, uri, mime: 'image/jpeg'});
    });

const checkDocument = async (files, {uri, sizeBytes}) => {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new AppError(
      'file_too_large',
      `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}`,
    );
  }
  const mime = detectMimeType(await files.readHeader(uri, FILE_HEADER_BYTES));
  if (mime !== 'image/heic' && !MIME_TYPES_BY_KIND.document.includes(mime)) {
    throw new AppError(
      'file_type_mismatch',
      `Detected type ${mime} is not a document type`,
    );
  }
  return mime;
};

/** Resolves a checked `{uri, name, sizeBytes, mime}` for `attachDocument`, or null when cancelled. */
export const pickDocument =
  () =>
  async (dispatch, getState, {services: {files, pickers}}) => {
    const document = await pickers.pickDocument();
    if (!document) {
      return null;
    }
    try {
      return {...document, mime: await checkDocument(files, document)};
    } catch (error) {
      await files.discard(document.uri);
      throw error;
    }
  };

/** Stores the document byte for byte, except HEIC, which reviewers' browsers cannot open. */
export const attachDocument =
  ({document, title, caseId, sessionId}) =>
  (dispatch, getState, extra) =>
    runWithErrorCode('save_failed', async () => {
      const {account} = extra;
      const {files, images} = extra.services;
      const fields = {
        ...(await describeCapture(extra)),
        caseId,
        sessionId,
        kind: 'document',
        source: 'file',
        title,
      };
      if (document.mime !== 'image/heic') {
        const {uri, mime} = document;
        return saveMedia({files, account, fields, uri, mime});
      }
      const uri = await createJpeg(images, document.uri, DOCUMENT_LONG_EDGE_PX);
      await files.discard(document.uri);
      return saveMedia({files, account, fields, uri, mime: 'image/jpeg'});
    });
