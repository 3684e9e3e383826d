import {Buffer} from 'node:buffer';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';
import {AxiosError} from 'axios';
import {waitUntil} from './activity';
import {PROXY_HEADERS, listPartialSizes, server} from './server';

export const createNetworkError = () =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK);

const openRequest = ({method, path, headers, body}) => {
  const serverUrl = server.getUrl();
  if (serverUrl === null) {
    throw createNetworkError();
  }
  const outgoing = http.request(serverUrl + path, {
    method,
    headers: {...headers, ...PROXY_HEADERS, 'Content-Length': body.length},
    agent: false,
  });
  const response = new Promise((resolve, reject) => {
    outgoing.on('response', resolve).on('error', reject);
  })
    .then(async incoming => ({
      status: incoming.statusCode,
      headers: {...incoming.headers},
      body: await buffer(incoming),
    }))
    .catch(() => Promise.reject(createNetworkError()));
  return {outgoing, response};
};

/** Resolves the server's `{status, headers, body}`. */
export const sendWhole = async request => {
  const {outgoing, response} = openRequest(request);
  outgoing.end(request.body);
  return response;
};

/**
 * Sends the first `byteCount` bytes of an upload, and resolves once they are on the
 * server's disk or the server has answered. The connection stays open.
 */
export const sendPart = async (request, byteCount) => {
  const {outgoing, response} = openRequest(request);
  let hasEnded = false;
  Promise.allSettled([response]).then(() => (hasEnded = true));

  outgoing.write(request.body.subarray(0, byteCount));
  const expectedBytes = request.offset + byteCount;
  await waitUntil(
    () => hasEnded || listPartialSizes(request.id).includes(expectedBytes),
  );
  return {
    abort: () => outgoing.destroy(),
    sendRest: () => {
      outgoing.end(Buffer.from(request.body.subarray(byteCount)));
      return response;
    },
  };
};
