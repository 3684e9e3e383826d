import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';
import {files} from './files';
import {
  convertPathToUri,
  getFileSize,
  removeIfExists,
  resolveDocumentPath,
} from './nativeFiles';

const REQUEST_OPTIONS = {followRedirect: false};

/**
 * Runs `run({temporaryPath, send})` and returns `{promise, cancel}`.
 * `send(createRequest)` awaits a blob-util request, which `cancel` aborts.
 */
const startTransfer = run => {
  const temporaryPath = `${CachesDirectoryPath}/transfer-${createUuid()}`;
  let isCancelled = false;
  let request = null;

  const send = async createRequest => {
    if (isCancelled) {
      throw new Error('Transfer was cancelled before its request started');
    }
    // Only this original promise has `cancel`.
    request = createRequest();
    const response = await request;
    const {status, headers = {}} = response.info();
    // Android resolves a network failure whose exception has no message.
    if (!status) {
      throw new Error('Transfer ended without an HTTP response');
    }
    const lowercaseHeaders = Object.fromEntries(
      Object.entries(headers).map(([name, value]) => [
        name.toLowerCase(),
        value,
      ]),
    );
    return {response, status, headers: lowercaseHeaders};
  };

  return {
    promise: run({temporaryPath, send}).finally(() =>
      removeIfExists(temporaryPath),
    ),
    cancel: () => {
      isCancelled = true;
      request?.cancel();
    },
  };
};

/** On iOS, blob-util ignores write errors, so a full disk truncates its output. */
const assertFileSize = async (absolutePath, expectedBytes) => {
  const sizeBytes = await getFileSize(absolutePath);
  if (sizeBytes !== expectedBytes) {
    throw new Error(
      `${absolutePath} has ${sizeBytes} bytes, expected ${expectedBytes}`,
    );
  }
};

const upload = ({url, headers, path, offset, onProgress}) =>
  startTransfer(async ({temporaryPath, send}) => {
    let bodyPath = resolveDocumentPath(path);
    const sizeBytes = await getFileSize(bodyPath);
    // blob-util would send an empty body, and Android would create the file.
    if (sizeBytes === null) {
      throw new Error(`Cannot upload ${path}: file is missing`);
    }
    if (offset > 0) {
      await BlobUtil.fs.slice(bodyPath, temporaryPath, offset, sizeBytes);
      await assertFileSize(temporaryPath, sizeBytes - offset);
      bodyPath = temporaryPath;
    }

    const {response, ...head} = await send(() =>
      BlobUtil.config(REQUEST_OPTIONS)
        .fetch('PUT', url, headers, BlobUtil.wrap(bodyPath))
        .uploadProgress(byteCount => onProgress(byteCount)),
    );
    return {...head, body: response.text()};
  });

const download = ({url, headers, path, onProgress}) =>
  startTransfer(async ({temporaryPath, send}) => {
    // blob-util writes the body of every response, errors included.
    const {status, headers: responseHeaders} = await send(() =>
      BlobUtil.config({...REQUEST_OPTIONS, path: temporaryPath})
        .fetch('GET', url, headers)
        .progress(byteCount => onProgress(byteCount)),
    );
    if (status === 200) {
      const contentLength = responseHeaders['content-length'];
      if (contentLength) {
        await assertFileSize(temporaryPath, Number(contentLength));
      }
      await files.moveIn(convertPathToUri(temporaryPath), path);
    }
    return {status, headers: responseHeaders, body: ''};
  });

export const transfer = {upload, download};
