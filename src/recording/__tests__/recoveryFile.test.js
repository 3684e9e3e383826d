import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {
  appendRecoveryAudio,
  finalizeRecoveryAudio,
  removeRecoveryAudio,
} from '../recoveryFile';

const CHUNK_PATH = 'recording/chunk.m4a';
const ONE_SECOND = new Uint8Array(16_000);
const TEN_MINUTES = new Uint8Array(9_600_000);

let device;
let files;

beforeEach(async () => {
  device = createFakeDevice();
  files = device.services.files;
  const uri = await device.controls.createTemporaryFile(
    Uint8Array.of(0),
    'chunk.m4a',
  );
  await files.moveIn(uri, CHUNK_PATH);
});

afterEach(() => device.controls.kill());

test('appended audio becomes one WAV file of its duration', async () => {
  await appendRecoveryAudio(files, CHUNK_PATH, ONE_SECOND);
  await appendRecoveryAudio(files, CHUNK_PATH, ONE_SECOND);

  expect(await finalizeRecoveryAudio(files, CHUNK_PATH)).toMatchObject([
    {mime: 'audio/wav', sizeBytes: 32_044, durationMs: 2000},
  ]);
});

test('audio beyond the upload limit continues in a second file', async () => {
  for (let index = 0; index < 3; index += 1) {
    await appendRecoveryAudio(files, CHUNK_PATH, TEN_MINUTES);
  }

  expect(await finalizeRecoveryAudio(files, CHUNK_PATH)).toMatchObject([
    {durationMs: 1_200_000},
    {durationMs: 600_000},
  ]);
});

test('removing the recovery audio leaves the chunk', async () => {
  await appendRecoveryAudio(files, CHUNK_PATH, ONE_SECOND);

  await removeRecoveryAudio(files, CHUNK_PATH);

  expect(await files.list('recording')).toEqual([CHUNK_PATH]);
});
