import {fileURLToPath} from 'node:url';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import helmet from 'helmet';
import {createOfficeRouter} from './backOfficePages/createOfficeRouter.js';
import {requireApiKey, requireOfficer} from './http/authentication.js';
import {handleError} from './http/errorHandler.js';
import {
  disableCaching,
  logRequests,
  parseJsonBody,
  rejectUnknownRoute,
  requireHttps,
} from './http/middleware.js';
import {DEFAULT_LIMITS} from './limits.js';
import {createLogger} from './logger.js';
import {createBackOfficeRouter} from './routes/backOffice.js';
import {createOfficerRouter} from './routes/officer.js';
import {createPublicRouter} from './routes/public.js';
import {generateSecureOtpCode} from './services/otp.js';

const OPENAPI_PATH = fileURLToPath(new URL('../openapi.yaml', import.meta.url));

/**
 * Returns the Express application. Service functions take the resulting `context` first.
 *
 * @param {object} options
 * @param {import('knex').Knex} options.database From `connectDatabase`.
 * @param {import('./adapters/fileMediaStore.js').MediaStore} options.mediaStore
 * @param {{send: (message: {phone: string, text: string}) => Promise<void>}} options.smsGateway
 * @param {string} options.otpSecret The key of the sign-in codes' hashes.
 * @param {(phone: string) => string} [options.generateOtpCode]
 * @param {Partial<typeof DEFAULT_LIMITS>} [options.limits] Positive integers.
 * @param {string | false} [options.trustProxy] Express's `trust proxy` setting.
 * @param {import('pino').Logger} [options.logger] From `createLogger`.
 */
export const createApp = ({
  database,
  mediaStore,
  smsGateway,
  otpSecret,
  generateOtpCode = generateSecureOtpCode,
  limits = {},
  trustProxy = false,
  logger = createLogger(),
}) => {
  const context = {
    database,
    mediaStore,
    smsGateway,
    otpSecret,
    generateOtpCode,
    limits: {...DEFAULT_LIMITS, ...limits},
    logger,
  };

  const app = express();
  app.set('trust proxy', trustProxy);
  app.set('etag', false);
  app.use(logRequests(logger), helmet(), disableCaching, requireHttps);
  app.use('/office', createOfficeRouter(context));

  app.use(['/cases', '/sessions', '/media'], requireOfficer(context));
  app.use('/back-office', requireApiKey(context));
  app.use(parseJsonBody);
  app.use(
    OpenApiValidator.middleware({
      apiSpec: OPENAPI_PATH,
      // The middleware above authenticates, before a body is read.
      validateSecurity: false,
      fileUploader: false,
    }),
  );
  app.use(createOfficerRouter(context), createPublicRouter(context));
  app.use('/back-office', createBackOfficeRouter(context));

  app.use(rejectUnknownRoute, handleError);
  return app;
};
