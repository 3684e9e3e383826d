import {Buffer} from 'node:buffer';
import axios, {AxiosHeaders, CanceledError} from 'axios';
import {sendPart, sendWhole} from './httpTransport';

const UUID_PATTERN = /[0-9a-f-]{36}/;

export const ANY_ROUTE = '*';
export const REGISTER = 'POST /media';
export const UPLOAD = 'PUT /media/:id/files/:index';

const parseRequest = config => {
  const {pathname, search} = new URL(axios.getUri(config));
  const method = config.method.toUpperCase();
  const headers = config.headers.toJSON(true);
  const template = pathname
    .replace(UUID_PATTERN, ':id')
    .replace(/\/\d+$/, '/:index');
  return {
    route: `${method} ${template}`,
    id: UUID_PATTERN.exec(pathname)?.[0],
    method,
    path: pathname + search,
    headers,
    body: Buffer.from(config.data ?? ''),
    json: typeof config.data === 'string' ? JSON.parse(config.data) : null,
    offset: Number(/\d+/.exec(headers['Content-Range'])?.[0]),
    timeoutMs: config.timeout,
  };
};

/**
 * The network between a phone and the server. It logs each request, and applies faults.
 *
 * A fault is `exchange => Promise<{status, headers, body}>`; see linkFaults.js. A request
 * that has been sent reaches the server even when the phone cancels it.
 */
export const createLink = activity => {
  const requests = [];
  let rules = [];

  const takeFault = ({route}) => {
    const rule = rules.find(
      candidate =>
        candidate.count > 0 && [route, ANY_ROUTE].includes(candidate.route),
    );
    if (!rule) {
      return ({send}) => send();
    }
    rule.count -= 1;
    return rule.fault;
  };

  const sendRequest = async config => {
    const request = parseRequest(config);
    const logEntry = {...request, response: null, isCancelled: false};
    requests.push(logEntry);
    const cancellation = new Promise(resolve =>
      config.signal.addEventListener('abort', () => {
        logEntry.isCancelled = logEntry.response === null;
        resolve();
      }),
    );

    const response = await takeFault(request)({
      request,
      cancellation,
      track: activity.track,
      send: (changes = {}) =>
        activity.track(sendWhole({...request, ...changes})),
      sendPart: byteCount => activity.track(sendPart(request, byteCount)),
      reportProgress: loaded => config.onUploadProgress({loaded}),
    });
    if (config.signal.aborted) {
      throw new CanceledError();
    }
    logEntry.response = response;
    const {status, headers, body} = response;
    return {
      status,
      headers: new AxiosHeaders(headers),
      data: config.responseType === 'arraybuffer' ? body : body.toString(),
      config,
    };
  };

  return {
    sendRequest,

    /** Applies `fault` to the next `count` requests of `route`, such as 'PUT /cases/:id'. */
    addFault: (route, fault, count = 1) => {
      rules.push({route, fault, count});
    },
    clearFaults: () => {
      rules = [];
    },

    /** `response` is null unless the phone received it. */
    listRequests: (route = ANY_ROUTE) =>
      requests.filter(request => [request.route, ANY_ROUTE].includes(route)),
    clearRequests: () => requests.splice(0),
  };
};

export const REFRESH = 'POST /auth/refresh';
