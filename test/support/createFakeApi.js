import {AxiosHeaders, CanceledError} from 'axios';

export const CONFIG = {
  minVersion: '1.0.0',
  latestVersion: '1.0.0',
  matchRadiusM: 200,
  warnRadiusM: 500,
  currencyCode: 'INR',
  androidStoreUrl: 'https://store.doorstep.test/android',
  iosStoreUrl: 'https://store.doorstep.test/ios',
};

export const respondWith =
  (data, status = 200, headers = {}) =>
  () => ({status, data, headers});

export const respondWithError = (status, code, details = {}, headers = {}) =>
  respondWith({code, message: code, ...details}, status, headers);

/** Responds to `GET /cases`. A case can carry its `sessions` and `media`. */
export const respondWithCases = cases =>
  respondWith({
    cases: cases.map(loanCase => ({sessions: [], media: [], ...loanCase})),
    removedCaseIds: [],
    nextSince: 'cursor',
    hasMore: false,
  });

export const neverRespond = () => new Promise(() => {});

const rejectOnAbort = signal =>
  new Promise((resolve, reject) =>
    signal.addEventListener('abort', () => reject(new CanceledError())),
  );

/**
 * An axios adapter with canned responses. `routes` maps 'METHOD /path' to a function from
 * the request body to `{status, data, headers}`, and can be changed during a test.
 * A request without a route gets no response, so its job stays in the queue.
 */
export const createFakeApi = initialRoutes => {
  const routes = {
    'GET /config': respondWith(CONFIG),
    'GET /cases': respondWithCases([]),
    ...initialRoutes,
  };
  const requests = [];

  const sendRequest = async config => {
    const {pathname} = new URL(config.url, config.baseURL);
    const route = `${config.method.toUpperCase()} ${pathname}`;
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : null;
    requests.push({route, body});
    const {status, data, headers} = await Promise.race([
      (routes[route] ?? neverRespond)(body),
      rejectOnAbort(config.signal),
    ]);
    return {status, data, headers: AxiosHeaders.from(headers), config};
  };

  return {
    routes,
    sendRequest,
    listRequestBodies: route =>
      requests.filter(request => request.route === route).map(({body}) => body),
  };
};
