import {Buffer} from 'node:buffer';
import {createNetworkError} from './httpTransport';

export const dropRequest = async () => {
  throw createNetworkError();
};

export const loseResponse = async ({send}) => {
  await send();
  throw createNetworkError();
};

/** Responds without sending the request to the server. */
export const respondWith =
  (status, json = {}, headers = {}) =>
  async () => ({status, headers, body: Buffer.from(JSON.stringify(json))});

export const showCaptivePortal = async () => ({
  status: 200,
  headers: {'content-type': 'text/html'},
  body: Buffer.from('<html><body>Accept the terms to connect</body></html>'),
});

/** Aborts the connection after `byteCount` bytes of an upload, unless the upload is shorter. */
export const abortAfter =
  byteCount =>
  async ({request, send, sendPart}) => {
    if (request.body.length <= byteCount) {
      return send();
    }
    (await sendPart(byteCount)).abort();
    throw createNetworkError();
  };

/** Faults that make a request wait until `release()`, so that a test can act meanwhile. */
export const createLatch = () => {
  let resolveRelease;
  const released = new Promise(resolve => (resolveRelease = resolve));

  const waitForRelease = async cancellation => {
    const isReleased = await Promise.race([released, cancellation]);
    if (!isReleased) {
      throw createNetworkError();
    }
  };

  return {
    release: () => resolveRelease(true),

    holdRequest: async ({send, cancellation}) => {
      await waitForRelease(cancellation);
      return send();
    },

    holdResponse: async ({send, cancellation}) => {
      const response = await send();
      await waitForRelease(cancellation);
      return response;
    },

    /** Sends `byteCount` bytes of an upload, and holds the rest. */
    holdAfter:
      byteCount =>
      async ({sendPart, reportProgress, cancellation, track}) => {
        const connection = await sendPart(byteCount);
        reportProgress(byteCount);
        cancellation.then(connection.abort);
        await waitForRelease(cancellation);
        return track(connection.sendRest());
      },

    /** Fails the request on the phone at once, and delivers it to the server on `release()`. */
    deliverLate: async ({send}) => {
      released.then(() => Promise.allSettled([send()]));
      throw createNetworkError();
    },
  };
};
