import {once} from 'node:events';
import http from 'node:http';
import https from 'node:https';
import {SetupError} from '../errors.js';

const INACTIVITY_TIMEOUT_MS = 60_000;
const SHUTDOWN_GRACE_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

const SERVER_OPTIONS = {
  // The default ends any upload after 300 s, however steadily it progresses.
  requestTimeout: 0,
  headersTimeout: 30_000,
  // Longer than a proxy's usual 60 s, so that the proxy closes an idle connection first.
  keepAliveTimeout: 65_000,
};

/**
 * Serves `app` over HTTPS with `tls` (`{key, cert}`), or over HTTP for a trusted proxy.
 * `messageClasses` is the result of `createMessageClasses` for an Express `app`.
 * `close(graceMs)` lets running requests finish, then destroys the remaining connections.
 */
export const startListener = async (
  app,
  {host = '127.0.0.1', port = 0, tls, messageClasses} = {},
) => {
  const options = {...SERVER_OPTIONS, ...messageClasses};
  const server = tls
    ? https.createServer({...options, ...tls}, app)
    : http.createServer(options, app);
  server.setTimeout(INACTIVITY_TIMEOUT_MS);

  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new SetupError(
      `Cannot listen on ${host}:${port} (${error.code}). Free the port or choose another.`,
    );
  }

  const close = async (graceMs = SHUTDOWN_GRACE_MS) => {
    // `server.close` ends only the connections that are idle when it is called.
    const idleTimer = setInterval(
      () => server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
    const graceTimer = setTimeout(() => server.closeAllConnections(), graceMs);
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(graceTimer);
  };

  const boundPort = server.address().port;
  return {
    server,
    port: boundPort,
    url: `${tls ? 'https' : 'http'}://${host}:${boundPort}`,
    close,
  };
};
