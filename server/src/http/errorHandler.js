import {ApiError, errors} from '../errors.js';

/** SQLSTATE class 22: a value that passes the schema, but that PostgreSQL cannot represent. */
const DATA_EXCEPTION_PATTERN = /^22[0-9A-Z]{3}$/;

/** Maps the errors of the body parser, the OpenAPI validator and PostgreSQL to the catalogue. */
export const toApiError = error => {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.type === 'entity.too.large') {
    return errors.bodyTooLarge(error.limit);
  }
  if (error.status === 404) {
    return errors.notFound('Route');
  }
  if (error.status >= 400 && error.status < 500) {
    return errors.invalidRequest(error.message, error.status);
  }
  if (DATA_EXCEPTION_PATTERN.test(error.code)) {
    return errors.invalidRequest('A value in the request is out of range.');
  }
  return errors.internal();
};

// eslint-disable-next-line no-unused-vars -- Express identifies error handlers by their four parameters.
export const handleError = (error, request, response, _next) => {
  if (response.headersSent) {
    request.log.error({err: error}, 'response failed after its headers');
    response.destroy();
    return;
  }

  const {status, code, message, details} = toApiError(error);
  if (status >= 500) {
    // pino-http logs this property with the request.
    response.err = error;
  }
  if (details.retryAfterSeconds) {
    response.set('Retry-After', details.retryAfterSeconds);
  }
  if (status === 413) {
    response.set('Connection', 'close');
  }
  // A phone reads the response only after it has sent its whole body.
  request.resume();
  response.status(status).json({code, message, ...details});
};
