import http from 'node:http';
import {json} from 'node:stream/consumers';
import {expect} from 'vitest';
import {PROXY_HEADERS} from './client.js';
import {getUploadUrl, registerFile} from './media.js';

/**
 * Starts a PUT of `file` to `url`, and resolves once the server holds its first `byteCount`
 * bytes. `finish(bytes)` sends the rest and resolves the response; `abort()` destroys the connection.
 */
export const openUpload = async (url, officer, file, byteCount) => {
  const request = http.request(url + getUploadUrl(file), {
    method: 'PUT',
    headers: {
      ...PROXY_HEADERS,
      Authorization: `Bearer ${officer.token}`,
      'Content-Type': 'application/octet-stream',
      'Content-Length': file.bytes.length,
    },
  });
  const result = new Promise(resolve => {
    request.on('error', error => resolve({error}));
    request.on('response', async response =>
      resolve({status: response.statusCode, body: await json(response)}),
    );
  });

  request.write(file.bytes.subarray(0, byteCount));
  await expect
    .poll(async () => (await registerFile(officer, file)).receivedBytes, {
      interval: 5,
      timeout: 10_000,
    })
    .toBe(byteCount);

  return {
    result,
    finish: (bytes = file.bytes.subarray(byteCount)) => {
      request.end(bytes);
      return result;
    },
    abort: () => request.destroy(),
  };
};
