import {createServer} from 'node:http';
import {calculateDistanceM} from '../../../src/domain/location.js';
import {detectMimeType} from '../../../src/domain/media.js';
import {createFakeDevice} from '../createFakeDevice.js';

const MINUTE_MS = 60_000;

let services;
let controls;

const launch = options => {
  ({services, controls} = createFakeDevice(options));
};

const relaunch = () => {
  controls.kill();
  launch({backing: controls.backing});
};

const startRecording = async (onBuffer = () => {}) =>
  services.recorder.start({
    directoryPath: 'audio',
    onBuffer,
    onInterruption: () => {},
  });

const listDurationsS = async () => {
  const paths = await services.files.list('audio');
  const durationsMs = await Promise.all(
    paths.sort().map(services.recorder.getDurationMs),
  );
  return durationsMs.map(
    durationMs => durationMs && Math.round(durationMs / 1000),
  );
};

beforeEach(() => launch());
afterEach(() => controls.kill());

describe('storage and files', () => {
  test('a record survives a relaunch', async () => {
    await services.storage.open('officer').setMany({key: 'value'});

    relaunch();

    const entries = await services.storage
      .open('officer')
      .getMany(['key', 'missing']);
    expect(entries).toEqual({key: 'value', missing: null});
  });

  test('an overwrite across a page boundary keeps the surrounding bytes', async () => {
    await services.files.appendBytes('file', new Uint8Array(65_535).fill(1));
    await services.files.appendBytes('file', Uint8Array.of(2, 3, 4));

    await services.files.writeBytes('file', Uint8Array.of(8, 9), 65_535);

    const bytes = controls.fileSystem.read('file');
    expect([...bytes.slice(65_534)]).toEqual([1, 8, 9, 4]);
  });

  test('a write larger than freeBytes rejects', async () => {
    await controls.update({freeBytes: 1});

    await expect(
      services.files.appendBytes('file', Uint8Array.of(1, 2)),
    ).rejects.toThrow('ENOSPC');
  });
});

describe('recorder', () => {
  test('rotates its file after 10 minutes', async () => {
    await startRecording();
    await controls.advance(12 * MINUTE_MS);
    await services.recorder.stop();

    expect(await listDurationsS()).toEqual([600, 120]);
  });

  test('leaves the open file unplayable after a kill', async () => {
    await startRecording();
    await controls.advance(MINUTE_MS);

    relaunch();

    expect(await listDurationsS()).toEqual([null]);
  });

  test.each([
    ['android', [true]],
    ['ios', []],
  ])(
    'delivers no sound during a call on %s',
    async (platform, expectedSilence) => {
      const silence = new Set();
      await controls.update({platform});
      await startRecording(({samples}) =>
        silence.add(samples.every(sample => sample === 0)),
      );

      await controls.update({isCallActive: true});
      await controls.advance(1000);

      expect([...silence]).toEqual(expectedSilence);
    },
  );
});

test('the camera produces a JPEG', async () => {
  const uri = await controls.capturePhoto();

  expect(detectMimeType(await services.files.readHeader(uri, 16))).toBe(
    'image/jpeg',
  );
});

test('moveTo sets the position at the given distance', async () => {
  const origin = {lat: 12.9, lng: 77.5};

  await controls.moveTo(origin, 150);

  expect(calculateDistanceM(origin, controls.getState().position)).toBeCloseTo(
    150,
    1,
  );
});

describe('transfer', () => {
  const echoServer = createServer((request, response) =>
    request.pipe(response),
  );

  const uploadFile = async offset => {
    await services.files.appendBytes(
      'file',
      new TextEncoder().encode('abcdef'),
    );
    const url = `http://127.0.0.1:${echoServer.address().port}`;
    const headers = {'Content-Type': 'application/octet-stream'};
    return services.transfer.upload({
      url,
      headers,
      path: 'file',
      offset,
      onProgress: () => {},
    }).promise;
  };

  beforeAll(
    () => new Promise(resolve => echoServer.listen(0, '127.0.0.1', resolve)),
  );
  afterAll(() => new Promise(resolve => echoServer.close(resolve)));

  test('uploads from the offset', async () => {
    expect(await uploadFile(2)).toMatchObject({status: 200, body: 'cdef'});
  });

  test('rejects while disconnected', async () => {
    await controls.update({isConnected: false});

    await expect(uploadFile(0)).rejects.toThrow('Network Error');
  });
});
