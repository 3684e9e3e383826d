import compression from 'compression';
import {Router} from 'express';
import {
  createContentHandler,
  createThumbnailHandler,
} from '../http/sendMedia.js';
import {assignCase, createCase} from '../services/caseAssignment.js';
import {acceptCase, returnCaseForRework} from '../services/caseDecisions.js';
import {getVisitReport, listCases} from '../services/caseReports.js';
import {correctLocation} from '../services/expectedLocation.js';
import {
  createOfficer,
  createStaff,
  listOfficers,
  listStaff,
  updateOfficer,
  updateStaff,
} from '../services/users.js';

export const createBackOfficeRouter = context => {
  const router = Router();
  router.use(compression());

  router.get('/officers', async ({actor, query}, response) => {
    response.json(await listOfficers(context, actor, query));
  });

  router.post('/officers', async ({actor, body}, response) => {
    response.status(201).json(await createOfficer(context, actor, body));
  });

  router.patch('/officers/:id', async ({actor, params, body}, response) => {
    response.json(await updateOfficer(context, actor, params.id, body));
  });

  router.get('/staff', async ({actor, query}, response) => {
    response.json(await listStaff(context, actor, query));
  });

  router.post('/staff', async ({actor, body}, response) => {
    response.status(201).json(await createStaff(context, actor, body));
  });

  router.patch('/staff/:id', async ({actor, params, body}, response) => {
    response.json(await updateStaff(context, actor, params.id, body));
  });

  router.get('/cases', async ({actor, query}, response) => {
    response.json(await listCases(context, actor, query));
  });

  router.post('/cases', async ({actor, body}, response) => {
    response.status(201).json(await createCase(context, actor, body));
  });

  router.patch('/cases/:id', async ({actor, params, body}, response) => {
    response.json(await correctLocation(context, actor, params.id, body));
  });

  router.post('/cases/:id/assign', async ({actor, params, body}, response) => {
    response.json(await assignCase(context, actor, params.id, body));
  });

  router.post('/cases/:id/accept', async ({actor, params, body}, response) => {
    response.json(await acceptCase(context, actor, params.id, body));
  });

  router.post('/cases/:id/rework', async ({actor, params, body}, response) => {
    response.json(await returnCaseForRework(context, actor, params.id, body));
  });

  router.get('/cases/:id/report', async ({actor, params}, response) => {
    response.json(await getVisitReport(context, actor, params.id));
  });

  router.get('/media/:id/content', createContentHandler(context));
  router.get('/media/:id/thumbnail', createThumbnailHandler(context));

  return router;
};
