import compression from 'compression';
import cookieParser from 'cookie-parser';
import express, {Router} from 'express';
import {errors} from '../errors.js';
import {
  createContentHandler,
  createThumbnailHandler,
} from '../http/sendMedia.js';
import {createAssetRouter} from './assets.js';
import {handlePageError} from './errorPage.js';
import {createCaseImportRouter, parseImportFile} from './routes/caseImport.js';
import {createCaseListRouter} from './routes/caseList.js';
import {createLocationRouter} from './routes/location.js';
import {createNewCaseRouter} from './routes/newCase.js';
import {createReportRouter} from './routes/report.js';
import {createSignInRouter} from './routes/signIn.js';
import {createUserRouter} from './routes/users.js';
import {
  createCsrfProtection,
  deriveSecret,
  setContentSecurityPolicy,
} from './security.js';
import {
  authenticateSession,
  loadViewer,
  requireAdministrator,
  requireSignIn,
} from './session.js';

/** Returns the back office's pages. Their links assume that it is mounted at `/office`. */
export const createOfficeRouter = context => {
  const router = Router();
  router.use(setContentSecurityPolicy, compression());
  router.use('/assets', createAssetRouter());

  router.use(cookieParser(deriveSecret(context, 'cookies')));
  router.use(authenticateSession(context), requireSignIn);
  router.get('/media/:id/content', createContentHandler(context));
  router.get('/media/:id/thumbnail', createThumbnailHandler(context));

  router.use(loadViewer(context));

  // The CSRF token is a form field, so both body parsers come before its check.
  router.use(express.urlencoded());
  router.post('/import', requireAdministrator, parseImportFile);
  router.use(createCsrfProtection(context));

  router.use(createSignInRouter(context), createCaseListRouter(context));
  router.use(
    ['/officers', '/staff', '/import', '/cases/new', '/cases/:id/location'],
    requireAdministrator,
  );
  router.use('/cases/new', createNewCaseRouter(context));
  router.use('/cases/:id/location', createLocationRouter(context));
  router.use('/cases', createReportRouter(context));
  router.use('/import', createCaseImportRouter(context));
  router.use('/officers', createUserRouter(context, 'officer'));
  router.use('/staff', createUserRouter(context, 'staff'));

  router.use((_request, _response, next) => next(errors.notFound('Page')));
  router.use(handlePageError);
  return router;
};
