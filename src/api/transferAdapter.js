import {AxiosError} from 'axios';

/**
 * Returns an axios adapter that sends a request through the native file transfer,
 * so that transfers share the client's token refresh and error classification.
 * For a transfer, `config.timeout` limits inactivity instead of total time.
 */
export const createTransferAdapter =
  ({clock, startTransfer, onProgress}) =>
  async config => {
    let cancelTimer = null;
    const restartTimer = () => {
      cancelTimer?.();
      cancelTimer = clock.setTimer(cancelTransfer, config.timeout);
    };
    const transfer = startTransfer({
      url: config.baseURL + config.url,
      headers: config.headers.toJSON(true),
      onProgress: byteCount => {
        restartTimer();
        onProgress?.(byteCount);
      },
    });
    const cancelTransfer = () => transfer.cancel();

    restartTimer();
    config.signal?.addEventListener('abort', cancelTransfer);
    try {
      const {status, headers, body} = await transfer.promise;
      return {status, headers, data: body, config};
    } catch (error) {
      throw new AxiosError(error.message, AxiosError.ERR_NETWORK);
    } finally {
      cancelTimer();
      config.signal?.removeEventListener('abort', cancelTransfer);
    }
  };
