import axios, {AxiosError} from 'axios';

const sendWithPlatformAdapter = config =>
  axios.getAdapter(['xhr', 'http', 'fetch'], config)(config);

/** The network status, JSON calls and file transfers. Disconnecting aborts the requests in flight. */
export const createFakeNetwork = ({
  state,
  clock,
  fileSystem,
  sendRequest = sendWithPlatformAdapter,
}) => {
  const requestControllers = new Set();
  const abortRequests = () =>
    requestControllers.forEach(controller => controller.abort());
  state.subscribeToKey('isConnected', abortRequests);

  const httpAdapter = async config => {
    const networkError = new AxiosError(
      'Network Error',
      AxiosError.ERR_NETWORK,
      config,
    );
    if (!state.get().isConnected) {
      throw networkError;
    }
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    config.signal?.addEventListener('abort', abortRequest);
    requestControllers.add(controller);
    try {
      return await sendRequest({...config, signal: controller.signal});
    } catch (error) {
      throw axios.isCancel(error) && !config.signal?.aborted
        ? networkError
        : error;
    } finally {
      requestControllers.delete(controller);
      config.signal?.removeEventListener('abort', abortRequest);
    }
  };

  const client = axios.create({
    adapter: httpAdapter,
    maxRedirects: 0,
    validateStatus: null,
    transformResponse: [],
  });

  const startTransfer = run => {
    const controller = new AbortController();
    const promise = run(controller.signal).then(({status, headers, data}) => ({
      status,
      headers: {...headers.toJSON()},
      body: data,
    }));
    return {promise, cancel: () => controller.abort()};
  };

  const upload = ({url, headers, path, offset, onProgress}) =>
    startTransfer(async signal =>
      client.put(url, fileSystem.read(path).slice(offset).buffer, {
        headers,
        signal,
        responseType: 'text',
        onUploadProgress: ({loaded}) => onProgress?.(loaded),
      }),
    );

  const download = ({url, headers, path, onProgress}) =>
    startTransfer(async signal => {
      const response = await client.get(url, {
        headers,
        signal,
        responseType: 'arraybuffer',
        onDownloadProgress: ({loaded}) => onProgress?.(loaded),
      });
      if (response.status === 200) {
        await fileSystem.save(path, new Uint8Array(response.data));
      }
      return {...response, data: ''};
    });

  const subscribe = listener => {
    const cancelTimer = clock.setTimer(
      () => listener(state.get().isConnected),
      0,
    );
    const unsubscribe = state.subscribeToKey('isConnected', listener);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  };

  return {httpAdapter, transfer: {upload, download}, subscribe, abortRequests};
};
