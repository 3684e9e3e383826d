import {Buffer} from 'node:buffer';
import {createNetworkError} from './httpTransport';

export const dropRequest = async () => {
  throw createNetworkError();
};

export const loseResponse = async ({send}) => {
  await send();
  throw createNetworkError();
};

/** Answers in place of the server. */
export const respondWith =
  (status, json = {}, headers = {}) =>
  async () => ({status, headers, body: Buffer.from(JSON.stringify(json))});

export const showCaptivePortal = async () => ({
  status: 200,
  headers: {'content-type': 'text/html'},
  body: Buffer.from('<html><body>Accept the terms to connect</body></html>'),
});

/** Cuts the connection after `byteCount` bytes of an upload, unless the upload is shorter. */
export const cutAfter =
  byteCount =>
  async ({request, send, sendPart}) => {
    if (request.body.length <= byteCount) {
      return send();
    }
    (await sendPart(byteCount)).cut();
    throw createNetworkError();
  };

/** Faults that make a request wait until `open()`, so that a test can act meanwhile. */
export const createGate = () => {
  let open;
  const opening = new Promise(resolve => (open = resolve));

  const waitForOpening = async cancellation => {
    const isOpen = await Promise.race([opening, cancellation]);
    if (!isOpen) {
      throw createNetworkError();
    }
  };

  return {
    open: () => open(true),

    holdRequest: async ({send, cancellation}) => {
      await waitForOpening(cancellation);
      return send();
    },

    holdResponse: async ({send, cancellation}) => {
      const response = await send();
      await waitForOpening(cancellation);
      return response;
    },

    /** Sends `byteCount` bytes of an upload, and holds the rest. */
    holdAfter:
      byteCount =>
      async ({sendPart, reportProgress, cancellation, track}) => {
        const connection = await sendPart(byteCount);
        reportProgress(byteCount);
        cancellation.then(connection.cut);
        await waitForOpening(cancellation);
        return track(connection.sendRest());
      },

    /** Fails the request on the phone at once, and delivers it to the server on `open()`. */
    deliverLate: async ({send}) => {
      opening.then(() => Promise.allSettled([send()]));
      throw createNetworkError();
    },
  };
};
