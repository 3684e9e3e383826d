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

/** A date is measured from the response's own, since the phone's clock can be wrong. */
const parseRetryAfterSeconds = ({'retry-after': header, date}) => {
  if (!header) {
    return null;
  }
  const seconds = /^\d+$/.test(header)
    ? Number(header)
    : Math.ceil((Date.parse(header) - Date.parse(date)) / 1000);
  return seconds >= 0 ? seconds : null;
};

const isJsonObject = data => typeof data === 'object' && data !== null;

/**
 * A success removes a job, so a proxy's own 2xx must not count as one. A request names
 * the `expectedMime` of its file or an `expectedField` of its JSON.
 */
const isSuccess = ({status, headers, data, config}) => {
  const {expectedMime, expectedField} = config;
  if (expectedMime) {
    return status === 200 && headers['content-type']?.startsWith(expectedMime);
  }
  const isJson = status === 200 && isJsonObject(data);
  return expectedField
    ? isJson && expectedField in data
    : isJson || status === 204;
};

/** Returns the ApiError that an HTTP response represents, or null for a success. */
export const getResponseError = response => {
  if (isSuccess(response)) {
    return null;
  }

  const {status, headers, data} = response;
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
        retryAfterSeconds: parseRetryAfterSeconds(headers),
      },
    },
  );
};
