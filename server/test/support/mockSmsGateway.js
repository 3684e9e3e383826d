import {startListener} from '../../src/http/listen.js';

/** Starts a local gateway that records each request's path and query. A null `status` never responds. */
export const startMockSmsGateway = async (status = 202) => {
  const requests = [];
  const listener = await startListener((request, response) => {
    const {pathname, searchParams} = new URL(request.url, listener.url);
    requests.push({pathname, ...Object.fromEntries(searchParams)});
    if (status !== null) {
      response.writeHead(status, {Location: '/elsewhere'}).end();
    }
  });
  return {url: listener.url, requests, close: () => listener.close(0)};
};
