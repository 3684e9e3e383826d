import express from 'express';
import pinoHttp from 'pino-http';
import {errors} from '../errors.js';
import {LOG_SERIALIZERS} from '../logger.js';

/** Fits a session with 10,000 audio gaps, which a noise-gated microphone can log in a day. */
const MAX_JSON_BODY_BYTES = 1024 * 1024;

export const logRequests = logger =>
  pinoHttp({
    logger,
    serializers: LOG_SERIALIZERS,
    wrapSerializers: false,
    customLogLevel: (_request, response) =>
      response.statusCode >= 500 ? 'error' : 'info',
  });

export const disableCaching = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export const requireHttps = (request, _response, next) => {
  next(request.secure ? undefined : errors.httpsRequired());
};

/** PostgreSQL cannot store NUL or an unpaired surrogate, and pasted text must not fail a visit. */
export const parseJsonBody = express.json({
  limit: MAX_JSON_BODY_BYTES,
  reviver: (_key, value) =>
    typeof value === 'string'
      ? value.toWellFormed().replaceAll('\0', '')
      : value,
});

export const rejectUnknownRoute = (_request, _response, next) => {
  next(errors.notFound('Route'));
};
