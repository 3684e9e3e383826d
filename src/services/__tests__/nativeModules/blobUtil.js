import fs from 'node:fs';

const FILE_PREFIX = 'ReactNativeBlobUtil-file://';

/** The native module of react-native-blob-util. A test answers each request. */
export const createBlobUtilModule = emit => {
  let resolveRequest;
  const firstRequest = new Promise(resolve => {
    resolveRequest = resolve;
  });

  const fetchBlob = (options, taskId, method, url, headers, body, callback) =>
    resolveRequest({
      options,
      taskId,
      method,
      url,
      headers,
      body: body && fs.readFileSync(body.replace(FILE_PREFIX, ''), 'utf8'),
      reportProgress: written =>
        emit(`ReactNativeBlobUtilProgress${body ? '-upload' : ''}`, {
          taskId,
          written,
          total: 10,
        }),
      respond: (status, responseHeaders = {}, text = '') => {
        emit('ReactNativeBlobUtilState', {
          taskId,
          status,
          headers: responseHeaders,
        });
        if (options.path) {
          fs.writeFileSync(options.path, text);
          callback(null, 'path', options.path);
        } else {
          callback(null, 'utf8', text);
        }
      },
      fail: message => callback(message, null, null),
    });

  return {
    waitForRequest: () => firstRequest,
    module: {
      getConstants: () => ({}),
      fetchBlob: jest.fn(fetchBlob),
      fetchBlobForm: jest.fn(),
      cancelRequest: jest.fn(),
      enableProgressReport: jest.fn(),
      enableUploadProgressReport: jest.fn(),
      slice: jest.fn(async (source, target, start, end) =>
        fs.writeFileSync(target, fs.readFileSync(source).subarray(start, end)),
      ),
    },
  };
};
