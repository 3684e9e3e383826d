import compression from 'compression';
import {Router} from 'express';
import {errors} from '../errors.js';
import {
  createContentHandler,
  createThumbnailHandler,
} from '../http/sendMedia.js';
import {deleteMedia} from '../services/mediaDeletion.js';
import {registerMedia} from '../services/mediaRegistration.js';
import {uploadFile} from '../services/mediaUpload.js';
import {
  completeCase,
  editCase,
  forwardCase,
  listCaseMedia,
} from '../services/officerCases.js';
import {saveSession} from '../services/sessions.js';
import {syncCases} from '../services/sync.js';

const parseContentRange = header => {
  if (header === undefined) {
    return undefined;
  }
  const [start, end, total] = header.match(/\d+/g).map(Number);
  if (start > end || end >= total) {
    throw errors.invalidRequest(
      `Content-Range "${header}" is not a range within its total.`,
    );
  }
  return {start, end, total};
};

/** Yields the body. An aborted connection ends it without an error, so that its bytes are kept. */
async function* readBodyUntilAborted(request) {
  try {
    // The request stays open when the consumer fails, so that the error can be sent.
    yield* request.iterator({destroyOnReturn: false});
  } catch (error) {
    if (!request.destroyed) {
      throw error;
    }
  }
}

export const createOfficerRouter = context => {
  const router = Router();

  router.get('/cases', compression(), async ({actor, query}, response) => {
    response.json(await syncCases(context, actor, query.since));
  });

  router.put('/cases/:id', async ({actor, params, body}, response) => {
    response.json(await editCase(context, actor, params.id, body));
  });

  router.post(
    '/cases/:id/complete',
    async ({actor, params, body}, response) => {
      response.json(await completeCase(context, actor, params.id, body));
    },
  );

  router.post('/cases/:id/forward', async ({actor, params, body}, response) => {
    response.json(await forwardCase(context, actor, params.id, body));
  });

  router.get(
    '/cases/:id/media',
    compression(),
    async ({actor, params}, response) => {
      response.json({media: await listCaseMedia(context, actor, params.id)});
    },
  );

  router.post('/sessions', async ({actor, body}, response) => {
    response.json(await saveSession(context, actor, body));
  });

  router.post('/media', async ({actor, body}, response) => {
    const {id, chunkIndex, ...progress} = await registerMedia(
      context,
      actor,
      body,
    );
    response.json({
      id,
      uploadUrl: `/media/${id}/files/${chunkIndex}`,
      ...progress,
    });
  });

  router.put('/media/:id/files/:chunkIndex', async (request, response) => {
    const contentLength = request.get('Content-Length');
    const progress = await uploadFile(context, request.actor, {
      mediaId: request.params.id,
      chunkIndex: Number(request.params.chunkIndex),
      range: parseContentRange(request.get('Content-Range')),
      contentLength: contentLength && Number(contentLength),
      chunks: readBodyUntilAborted(request),
      wasAborted: () => request.readableAborted,
    });
    response.json(progress);
  });

  router.get('/media/:id/content', createContentHandler(context));
  router.get('/media/:id/thumbnail', createThumbnailHandler(context));

  router.delete('/media/:id', async ({actor, params}, response) => {
    await deleteMedia(context, actor, params.id);
    response.sendStatus(204);
  });

  return router;
};
