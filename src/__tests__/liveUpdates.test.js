import {act, screen, waitFor} from '@testing-library/react-native';

import {buildFile, buildJob, buildPhoto} from '../../test/support/buildRecords';
import {
  buildVisitedCase,
  openCase,
  pressWhenEnabled,
} from '../../test/support/caseActions';
import {respondWith} from '../../test/support/createFakeApi';
import {renderApp} from '../../test/support/renderApp';

const PHOTO_BYTES = 4000;

/** A render gives a component's children new props objects, so the outermost change identifies it. */
const listRenderedComponents = update => {
  const listInstances = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Map(
    listInstances().map(instance => [instance, instance.props]),
  );
  act(update);
  const hasNewProps = instance =>
    instance.props !== previousProps.get(instance);
  const parents = listInstances()
    .filter(instance => hasNewProps(instance) && !hasNewProps(instance.parent))
    .map(({parent}) => parent);
  const isInsideAnother = ({parent}) =>
    parent !== null && (parents.includes(parent) || isInsideAnother(parent));
  return [...new Set(parents)]
    .filter(instance => !isInsideAnother(instance))
    .map(({type}) => type.name);
};

const listStorageWrites = async ({controls, advance}, update) => {
  const write = jest.spyOn(controls.backing, 'write');
  act(update);
  await advance(2000);
  return write.mock.calls
    .flatMap(([changes]) => changes.map(([key]) => key))
    .filter(key => key.startsWith('storage:'));
};

/** Resolves the app on the visit screen, and `update`, which delivers a loud buffer. */
const startRecording = async () => {
  const app = await openCase();
  const start = jest.spyOn(app.services.recorder, 'start');
  await app.press('Start visit');
  await pressWhenEnabled(app, 'Borrower agrees, start visit');
  await screen.findByRole('button', {name: 'End visit'});
  const [{onBuffer}] = start.mock.lastCall;
  const samples = new Float32Array(800).fill(0.9);
  return {app, update: () => onBuffer({samples, sampleRate: 8000})};
};

/** Resolves the app on the uploads screen, and `update`, which reports half of the file as sent. */
const startUpload = async () => {
  const localPath = 'photo.jpg';
  const file = buildFile({localPath, remoteKey: null, sizeBytes: PHOTO_BYTES});
  const app = await renderApp({
    records: {
      ...buildVisitedCase(),
      media: [buildPhoto({files: [file]})],
      jobs: [buildJob()],
    },
    deviceState: {isConnected: false},
    routes: {
      'POST /media': respondWith({
        uploadUrl: '/upload',
        receivedBytes: 0,
        remoteKey: null,
      }),
    },
  });
  await app.controls.fileSystem.save(localPath, new Uint8Array(PHOTO_BYTES));
  const upload = jest.spyOn(app.services.transfer, 'upload');
  await app.press(/^Uploads/);
  await app.updateDevice({isConnected: true});
  await app.advance(0);
  await waitFor(() => expect(upload).toHaveBeenCalled());
  const [{onProgress}] = upload.mock.lastCall;
  return {app, update: () => onProgress(PHOTO_BYTES / 2)};
};

test('a level update renders only the level meter', async () => {
  const {update} = await startRecording();

  expect(listRenderedComponents(update)).toEqual(['LevelMeter']);
});

test('a progress update renders only the two components that show bytes', async () => {
  const {update} = await startUpload();

  expect(listRenderedComponents(update)).toEqual([
    'QueueSummary',
    'TransferProgress',
  ]);
});

test.each([
  ['level', startRecording],
  ['progress', startUpload],
])('a %s update writes nothing to storage', async (_name, startActivity) => {
  const {app, update} = await startActivity();

  expect(await listStorageWrites(app, update)).toEqual([]);
});
