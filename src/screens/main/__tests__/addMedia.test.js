import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  buildAudio,
  buildDocument,
  buildFile,
} from '../../../../test/support/buildRecords';
import {
  buildVisitedCase,
  listMedia,
  openCase,
  pressWhenEnabled,
  reassignCase,
} from '../../../../test/support/caseActions';

const TEXT_BYTES = [104, 101, 108, 108, 111];

const openCaseWithoutPhotos = deviceState =>
  openCase({
    records: {...buildVisitedCase(), media: [buildAudio()]},
    deviceState,
  });

describe('gallery import', () => {
  const importImages = async (app, images) => {
    app.controls.setNextImages(images);
    await app.press('Choose photos');
  };

  const openGallerySheet = async deviceState => {
    const app = await openCaseWithoutPhotos(deviceState);
    await app.press('Add from gallery');
    return app;
  };

  test('adds tagged and geotagged photos to a finished session', async () => {
    const app = await openGallerySheet();
    await app.press('Residence', 'radio');
    await app.press('Collateral', 'switch');

    await importImages(app, [{}]);
    await screen.findByText('1 photo added.');

    expect(listMedia(app, 'photo')).toMatchObject([
      {
        sessionId: 'session-1',
        section: 'residence',
        collateral: true,
        source: 'gallery',
        lat: 12.9716,
      },
    ]);
  });

  test('reports an unreadable image and keeps the others', async () => {
    const app = await openGallerySheet();

    await importImages(app, [{}, {bytes: TEXT_BYTES}, {}]);

    expect(await screen.findByText(/^Added 2 of 3 photos/)).toBeOnTheScreen();
    expect(
      await screen.findByText(/This picture can't be read/),
    ).toBeOnTheScreen();
    expect(listMedia(app, 'photo')).toHaveLength(2);
  });

  test('leaves no temporary file after an unreadable image', async () => {
    const app = await openGallerySheet();

    await importImages(app, [{bytes: TEXT_BYTES}]);
    await screen.findByText(/This picture can't be read/);

    expect(app.controls.listTemporaryFiles()).toEqual([]);
  });

  test('cancelling the picker leaves the sheet ready for another try', async () => {
    const app = await openGallerySheet();

    await importImages(app, []);

    expect(
      await screen.findByRole('button', {
        name: 'Choose photos',
        disabled: false,
      }),
    ).toBeOnTheScreen();
  });

  test('is offered on a case that already has photos', async () => {
    await openCase({records: buildVisitedCase()});

    expect(
      screen.getByRole('button', {name: 'Add from gallery'}),
    ).toBeOnTheScreen();
  });

  test('reports a photo that was picked after the case moved to another officer', async () => {
    const app = await openCaseWithoutPhotos();
    const {pickers} = app.services;
    app.controls.setNextImages([{}]);
    const sourceUris = await pickers.pickImages();
    let resolvePick;
    pickers.pickImages = () => new Promise(resolve => (resolvePick = resolve));
    await app.press('Add from gallery');
    await app.press('Choose photos');
    await reassignCase(app);
    await screen.findByText('This case has moved');

    resolvePick(sourceUris);

    expect(
      await screen.findByText('This case has moved to another officer.'),
    ).toBeOnTheScreen();
  });

  test('needs the location permission', async () => {
    await openGallerySheet({permissions: {location: 'blocked'}});

    expect(await screen.findByText('Allow location')).toBeOnTheScreen();
  });

  test('holds the location watch only while it is open', async () => {
    const app = await openGallerySheet();
    await screen.findByText('Location found · accurate to 12 m');

    await app.press('Cancel');

    expect(app.store.getState().live.location.status).toBe('idle');
  });
});

describe('attaching a document', () => {
  const chooseFile = async (pick = {}) => {
    const app = await openCaseWithoutPhotos();
    app.controls.setNextDocument(pick);
    await app.press('Attach a document');
    await app.press('Choose file');
    return app;
  };

  const submitSheet = async app =>
    app.user.press(await screen.findByLabelText('Attach', {exact: true}));

  test("suggests the file's name as the title", async () => {
    await chooseFile({name: 'Rent receipt.pdf'});

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
      'Rent receipt',
    );
  });

  test('saves it under the typed title', async () => {
    const app = await chooseFile();
    await app.user.paste(
      await screen.findByLabelText('Title'),
      ' Trade licence ',
    );

    await submitSheet(app);
    await screen.findByText('Document attached.');

    expect(listMedia(app, 'document')).toMatchObject([
      {title: 'Trade licence', mime: 'application/pdf', lat: 12.9716},
    ]);
  });

  test('needs a title', async () => {
    const app = await chooseFile({name: null});

    await submitSheet(app);

    expect(await screen.findByText(/Enter a title/)).toBeOnTheScreen();
  });

  test.each([
    [
      'one byte over 20 MB',
      {sizeBytes: 20 * 1024 * 1024 + 1},
      /larger than 20 MB/,
    ],
    [
      'of another type',
      {name: 'notes.pdf', bytes: TEXT_BYTES},
      /Only PDF files and images/,
    ],
  ])('refuses a file %s', async (_, pick, expectedError) => {
    await chooseFile(pick);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  test('Cancel discards the temporary file', async () => {
    const app = await chooseFile();
    await screen.findByLabelText('Title');

    await pressWhenEnabled(app, 'Cancel');

    await waitFor(() => expect(app.controls.listTemporaryFiles()).toEqual([]));
  });

  test("Android's back button asks before it discards a typed title", async () => {
    const app = await chooseFile();
    await app.user.paste(
      await screen.findByLabelText('Title'),
      'Trade licence',
    );

    fireEvent(screen.getByLabelText('Title'), 'requestClose');
    await app.press('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Trade licence');
  });

  test('the typed title survives a failed save', async () => {
    const app = await chooseFile();
    await app.user.paste(
      await screen.findByLabelText('Title'),
      'Trade licence',
    );
    await app.updateDevice({failingOperations: ['storage.setMany']});
    await submitSheet(app);
    await screen.findByText(/Couldn't save this on your phone/);

    await pressWhenEnabled(app, 'Choose file');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
      'Trade licence',
    );
  });
});

describe('opening a document', () => {
  const pressDocument = async deviceState => {
    const files = [buildFile({mime: 'application/pdf', localPath: 'bill.pdf'})];
    const app = await openCase({
      records: {...buildVisitedCase(), media: [buildDocument({files})]},
      deviceState,
    });
    await app.press(/^Electricity bill/);
    return app;
  };

  test('uses the system viewer', async () => {
    const app = await pressDocument();

    expect(app.controls.history.openedDocuments).toEqual([
      {path: 'bill.pdf', mime: 'application/pdf', title: 'Electricity bill'},
    ]);
  });

  test('says when no app can open it', async () => {
    await pressDocument({canOpenDocuments: false});

    expect(
      await screen.findByText(/No app on this phone can open/),
    ).toBeOnTheScreen();
  });
});
