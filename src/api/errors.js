import {AppError} from '@utils/AppError';

/** A request that failed. `status` is null when our server did not respond. */
export class ApiError extends AppError {
  constructor(code, message, {status = null, details} = {}) {
    super(code, message, {details});
    this.name = 'ApiError';
    this.status = status;
  }
}

const NETWORK_AUTHENTICATION_REQUIRED = 511;

/** The axios error is not kept as `cause`, because it contains the bearer token. */
export const createNetworkError = error =>
  new ApiError('offline', `No response: ${error.message}`);

export const createCaptivePortalError = status =>
  new ApiError(
    'captive_portal',
    `Response with status ${status} is not from the Doorstep API`,
  );

const parseRetryAfterSeconds = header => {
  if (!header) {
    return null;
  }
  const seconds = /^\d+$/.test(header)
    ? Number(header)
    : Math.ceil((Date.parse(header) - Date.now()) / 1000);
  return seconds >= 0 ? seconds : null;
};

const isJsonObject = data => typeof data === 'object' && data !== null;

/** Returns the ApiError that an HTTP response represents, or null for a success. */
export const getResponseError = ({status, headers, data, config}) => {
  const hasExpectedBody = config.expectedMime
    ? headers['content-type']?.startsWith(config.expectedMime)
    : isJsonObject(data);
  if (status === 204 || (status === 200 && hasExpectedBody)) {
    return null;
  }

  const {code, message, ...details} = isJsonObject(data) ? data : {};
  const isIntercepted =
    status < 400 ||
    status === NETWORK_AUTHENTICATION_REQUIRED ||
    (status === 401 && !code);
  if (isIntercepted) {
    return createCaptivePortalError(status);
  }
  return new ApiError(
    code ?? (status >= 500 ? 'server_error' : 'request_refused'),
    message ?? `Request failed with status ${status}`,
    {
      status,
      details: {
        ...details,
        retryAfterSeconds: parseRetryAfterSeconds(headers['retry-after']),
      },
    },
  );
};
