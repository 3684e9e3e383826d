import {setUpPhone} from './nativeModules/setUpPhone';

const createNativeError = code => Object.assign(new Error(code), {code});

const setUp = () => ({
  ...setUpPhone('ios'),
  ...require('../pickers'),
  ...require('../documentViewer'),
});

describe('pickImages', () => {
  const pickImages = response => {
    const {pickers, modules} = setUp();
    modules.ImagePicker.launchImageLibrary.mockImplementation(
      (options, callback) => callback(response),
    );
    return pickers.pickImages();
  };

  test.each([
    [
      {assets: [{uri: 'file:///1'}, {uri: 'file:///2'}]},
      ['file:///1', 'file:///2'],
    ],
    [{didCancel: true}, []],
  ])('translates %j', async (response, expected) => {
    expect(await pickImages(response)).toEqual(expected);
  });

  test('rejects when the library resolves an error', async () => {
    await expect(pickImages({errorCode: 'others'})).rejects.toThrow('others');
  });
});

describe('pickDocument', () => {
  const SELECTION = {uri: 'file:///inbox/1', name: null, size: null};

  test('measures the copy, since the provider can omit the size', async () => {
    const {pickers, modules, fileSystem} = setUp();
    const localUri = fileSystem.writeTemporaryFile('a b/document', '%PDF-');
    modules.RNDocumentPicker.pick.mockResolvedValue([SELECTION]);
    modules.RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      {status: 'success', localUri},
    ]);

    expect(await pickers.pickDocument()).toEqual({
      uri: localUri,
      name: null,
      sizeBytes: 5,
    });
  });

  test('rejects when the library resolves a copy error', async () => {
    const {pickers, modules} = setUp();
    modules.RNDocumentPicker.pick.mockResolvedValue([SELECTION]);
    modules.RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      {status: 'error', copyError: 'No space left'},
    ]);

    await expect(pickers.pickDocument()).rejects.toThrow('No space left');
  });

  test('resolves null when cancelled', async () => {
    const {pickers, modules} = setUp();
    modules.RNDocumentPicker.pick.mockRejectedValue(
      createNativeError('OPERATION_CANCELED'),
    );

    expect(await pickers.pickDocument()).toBeNull();
  });

  test('rejects for any other picker error', async () => {
    const {pickers, modules} = setUp();
    modules.RNDocumentPicker.pick.mockRejectedValue(
      createNativeError('NULL_PRESENTER'),
    );

    await expect(pickers.pickDocument()).rejects.toThrow('NULL_PRESENTER');
  });
});

describe('documentViewer', () => {
  const DOCUMENT = {path: '1.pdf', mime: 'application/pdf', title: 'Deed'};

  test('opens a file URI with read access', async () => {
    const {documentViewer, modules, fileSystem} = setUp();

    expect(await documentViewer.open(DOCUMENT)).toBe(true);
    const [callArguments] = modules.RNDocumentViewer.viewDocument.mock.calls;
    expect(callArguments.slice(0, 4)).toEqual([
      `file://${fileSystem.documentDirectory}/1.pdf`,
      'read',
      'application/pdf',
      'Deed',
    ]);
  });

  test('resolves false when no app can open the file', async () => {
    const {documentViewer, modules} = setUp();
    modules.RNDocumentViewer.viewDocument.mockRejectedValue(
      createNativeError('UNABLE_TO_OPEN_FILE_TYPE'),
    );

    expect(await documentViewer.open(DOCUMENT)).toBe(false);
  });

  test('rejects for any other error', async () => {
    const {documentViewer, modules} = setUp();
    modules.RNDocumentViewer.viewDocument.mockRejectedValue(
      createNativeError('NULL_PRESENTER'),
    );

    await expect(documentViewer.open(DOCUMENT)).rejects.toThrow(
      'NULL_PRESENTER',
    );
  });
});
