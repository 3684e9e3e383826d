import {setUpPhone} from './nativeModules/setUpPhone';

const REQUEST = {
  url: 'https://doorstep.example/file',
  headers: {Authorization: 'Bearer token'},
  path: 'media/1.jpg',
};

const setUp = () => ({...setUpPhone('android'), ...require('../transfer')});

describe('upload', () => {
  const startUpload = (phone, options) => {
    phone.fileSystem.writeDocument('media/1.jpg', '0123456789');
    return phone.transfer.upload({...REQUEST, offset: 0, ...options});
  };

  test.each([
    [0, '0123456789'],
    [6, '6789'],
  ])('from offset %i PUTs %j', async (offset, body) => {
    const phone = setUp();
    const {promise} = startUpload(phone, {offset});

    const request = await phone.blobUtil.waitForRequest();
    request.respond(200);
    await promise;

    expect(request).toMatchObject({
      method: 'PUT',
      url: 'https://doorstep.example/file',
      headers: {Authorization: 'Bearer token'},
      options: {followRedirect: false},
      body,
    });
  });

  test('resolves an error status with lowercase header names', async () => {
    const phone = setUp();
    const {promise} = startUpload(phone);

    const request = await phone.blobUtil.waitForRequest();
    request.respond(429, {'Retry-After': '30'}, '{"code":"rate_limited"}');

    expect(await promise).toEqual({
      status: 429,
      headers: {'retry-after': '30'},
      body: '{"code":"rate_limited"}',
    });
  });

  test('reports progress', async () => {
    const phone = setUp();
    const onProgress = jest.fn();
    const {promise} = startUpload(phone, {onProgress});

    const request = await phone.blobUtil.waitForRequest();
    request.reportProgress(4);
    request.respond(200);
    await promise;

    expect(onProgress.mock.calls).toEqual([[4]]);
  });

  test.each([
    ['Connection reset', 'Connection reset'],
    [null, 'without an HTTP response'],
  ])('rejects a failure whose message is %j', async (message, expected) => {
    const phone = setUp();
    const {promise} = startUpload(phone);

    (await phone.blobUtil.waitForRequest()).fail(message);

    await expect(promise).rejects.toThrow(expected);
  });

  test('removes the slice and keeps the file after a failure', async () => {
    const phone = setUp();
    const {promise} = startUpload(phone, {offset: 6});

    (await phone.blobUtil.waitForRequest()).fail('Connection reset');
    await promise.catch(() => {});

    expect(phone.fileSystem.listTemporaryFiles()).toEqual([]);
    expect(phone.fileSystem.readDocument('media/1.jpg')).toBe('0123456789');
  });

  test('sends no request for a missing file', async () => {
    const {transfer, modules} = setUp();

    const {promise} = transfer.upload({...REQUEST, offset: 0});

    await expect(promise).rejects.toThrow('file is missing');
    expect(modules.ReactNativeBlobUtil.fetchBlob).not.toHaveBeenCalled();
  });

  test('rejects when a full disk truncates the slice', async () => {
    const phone = setUp();
    phone.modules.ReactNativeBlobUtil.slice.mockImplementation(
      async (source, target) => require('node:fs').writeFileSync(target, '6'),
    );

    const {promise} = startUpload(phone, {offset: 6});

    await expect(promise).rejects.toThrow('has 1 bytes, expected 4');
  });

  test('cancel aborts the native request', async () => {
    const phone = setUp();
    const {promise, cancel} = startUpload(phone);
    const {taskId} = await phone.blobUtil.waitForRequest();

    cancel();

    await expect(promise).rejects.toThrow('canceled');
    expect(phone.blobUtil.module.cancelRequest.mock.calls[0][0]).toBe(taskId);
  });

  test('an immediate cancel sends no request', async () => {
    const phone = setUp();
    const {promise, cancel} = startUpload(phone);

    cancel();

    await expect(promise).rejects.toThrow('cancelled');
    expect(phone.blobUtil.module.fetchBlob).not.toHaveBeenCalled();
  });
});

describe('download', () => {
  const runDownload = async (phone, ...response) => {
    const {promise} = phone.transfer.download(REQUEST);
    (await phone.blobUtil.waitForRequest()).respond(...response);
    return promise;
  };

  test('creates the file for a 200 response', async () => {
    const phone = setUp();

    await runDownload(phone, 200, {'Content-Length': '5'}, 'photo');

    expect(phone.fileSystem.readDocument('media/1.jpg')).toBe('photo');
  });

  test('stores nothing for an error response', async () => {
    const phone = setUp();

    const response = await runDownload(phone, 404, {}, '{"code":"not_found"}');

    expect(response).toEqual({status: 404, headers: {}, body: ''});
    expect(phone.fileSystem.listDocuments()).toEqual([]);
    expect(phone.fileSystem.listTemporaryFiles()).toEqual([]);
  });

  test('stores nothing when a full disk truncates the file', async () => {
    const phone = setUp();

    const promise = runDownload(phone, 200, {'Content-Length': '5'}, 'ph');

    await expect(promise).rejects.toThrow('has 2 bytes, expected 5');
    expect(phone.fileSystem.listDocuments()).toEqual([]);
  });
});
