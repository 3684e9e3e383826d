import {setUpPhone} from './nativeModules/setUpPhone';

const setUp = platform => ({...setUpPhone(platform), ...require('../files')});

describe.each(['android', 'ios'])('on %s', platform => {
  test('moveIn decodes the URI and creates the parent directories', async () => {
    const {files, fileSystem} = setUp(platform);
    const uri = fileSystem.writeTemporaryFile('Sale deed 100%.pdf', 'deed');

    await files.moveIn(uri, 'officer/media/1.pdf');

    expect(fileSystem.readDocument('officer/media/1.pdf')).toBe('deed');
    expect(fileSystem.listTemporaryFiles()).toEqual([]);
  });

  test('moveIn replaces an existing file', async () => {
    const {files, fileSystem} = setUp(platform);
    fileSystem.writeDocument('1.jpg', 'old');

    await files.moveIn(fileSystem.writeTemporaryFile('a', 'new'), '1.jpg');

    expect(fileSystem.readDocument('1.jpg')).toBe('new');
  });

  test('a repeated moveIn rejects and keeps the moved file', async () => {
    const {files, fileSystem} = setUp(platform);
    const uri = fileSystem.writeTemporaryFile('a', 'photo');
    await files.moveIn(uri, '1.jpg');

    await expect(files.moveIn(uri, '1.jpg')).rejects.toThrow('is missing');
    expect(fileSystem.readDocument('1.jpg')).toBe('photo');
  });

  test('list returns relative paths at any depth', async () => {
    const {files, fileSystem} = setUp(platform);
    fileSystem.writeDocument('officer/1.jpg', '');
    fileSystem.writeDocument('officer/audio/2.m4a', '');

    expect(await files.list('officer')).toEqual([
      'officer/1.jpg',
      'officer/audio/2.m4a',
    ]);
  });

  test.each([
    ['%PDF-1.7', [0x25, 0x50, 0x44]],
    ['%', [0x25]],
    ['', []],
  ])('readHeader reads at most 3 bytes of %j', async (content, expected) => {
    const {files, fileSystem} = setUp(platform);
    const uri = fileSystem.writeTemporaryFile('a', content);

    expect([...(await files.readHeader(uri, 3))]).toEqual(expected);
  });
});

test.each([
  ['getSize', 'missing', null],
  ['list', 'missing', []],
  ['remove', 'missing', undefined],
  ['discard', 'file:///missing', undefined],
])('%s accepts a missing path', async (name, path, expected) => {
  const {files} = setUp('ios');

  expect(await files[name](path)).toEqual(expected);
});

test('getUri resolves against the current documents directory', async () => {
  const {files, fileSystem} = setUp('ios');

  expect(await files.getUri('1.jpg')).toBe(
    `file://${fileSystem.documentDirectory}/1.jpg`,
  );
});

test('calculateSha256 returns lowercase hexadecimal', async () => {
  const {files, fileSystem} = setUp('ios');
  fileSystem.writeDocument('a', 'abc');

  expect(await files.calculateSha256('a')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('appendBytes creates a file and then extends it', async () => {
  const {files, fileSystem} = setUp('android');

  await files.appendBytes('a', Uint8Array.of(65, 66));
  await files.appendBytes('a', Uint8Array.of(67));

  expect(fileSystem.readDocument('a')).toBe('ABC');
});

test('writeBytes overwrites from offset 0 without truncating', async () => {
  const {files, fileSystem} = setUp('android');
  fileSystem.writeDocument('a', 'abcd');

  await files.writeBytes('a', Uint8Array.of(65, 66), 0);

  expect(fileSystem.readDocument('a')).toBe('ABcd');
});

test('remove deletes a directory tree', async () => {
  const {files, fileSystem} = setUp('android');
  fileSystem.writeDocument('officer/audio/1.m4a', '');

  await files.remove('officer');

  expect(fileSystem.listDocuments()).toEqual([]);
});

test.each([
  ['android', 130, 2, 2],
  ['android', 130, 400, 130],
  ['ios', 130, 0, 130],
])(
  'getFreeBytes on %s combines %i free and %i available bytes into %i',
  async (platform, freeSpace, availableBytes, expected) => {
    const {files, modules} = setUp(platform);
    modules.ReactNativeFs.getFSInfo.mockResolvedValue({freeSpace});
    modules.RNDeviceInfo.getFreeDiskStorage.mockResolvedValue(availableBytes);

    expect(await files.getFreeBytes()).toBe(expected);
  },
);
