import pino from 'pino';

/**
 * Returns a JSON logger whose serializers list the properties to keep: headers hold
 * tokens, and query strings and a database error's `detail` hold borrower data.
 */
export const createLogger = (level = 'info', destination = undefined) =>
  pino({level, serializers: LOG_SERIALIZERS}, destination);

export const LOG_SERIALIZERS = {
  req: request => ({
    id: request.id,
    method: request.method,
    path: request.originalUrl.split('?')[0],
  }),
  res: response => ({statusCode: response.statusCode}),
  err: error => ({
    code: error.code,
    message: error.message,
    stack: error.stack,
  }),
};
