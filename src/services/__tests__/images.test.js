import {fileURLToPath} from 'node:url';
import sharp from 'sharp';
import {setUpPhone} from './nativeModules/setUpPhone';

const setUp = platform => ({...setUpPhone(platform), ...require('../images')});

const createImage = (width, height) =>
  sharp({create: {width, height, channels: 3, background: 'white'}});

/** A white 64 × 32 JPEG whose stored top left quarter is black. */
const createMarkedJpeg = async orientation => {
  const mark = await createImage(32, 16).negate().png().toBuffer();
  return createImage(64, 32)
    .composite([{input: mark, left: 0, top: 0}])
    .withMetadata({orientation})
    .jpeg()
    .toBuffer();
};

const describeImage = async uri => {
  const image = sharp(fileURLToPath(uri));
  const {format, width, height} = await image.metadata();
  const quarters = await image
    .resize(2, 2, {fit: 'fill', kernel: 'nearest'})
    .greyscale()
    .raw()
    .toBuffer();
  const corners = ['top left', 'top right', 'bottom left', 'bottom right'];
  const mark = corners[quarters.findIndex(luminance => luminance < 128)];
  return {format, width, height, mark};
};

describe.each(['android', 'ios'])('on %s', platform => {
  test.each([
    [1, 64, 32, 'top left'],
    [2, 64, 32, 'top right'],
    [3, 64, 32, 'bottom right'],
    [4, 64, 32, 'bottom left'],
    [5, 32, 64, 'top left'],
    [6, 32, 64, 'top right'],
    [7, 32, 64, 'bottom right'],
    [8, 32, 64, 'bottom left'],
  ])(
    'EXIF orientation %i becomes upright',
    async (orientation, width, height, mark) => {
      const {images, fileSystem} = setUp(platform);
      const jpeg = await createMarkedJpeg(orientation);

      const uri = await images.createJpeg(
        fileSystem.writeTemporaryFile('source', jpeg),
        2048,
      );

      expect(await describeImage(uri)).toMatchObject({width, height, mark});
    },
  );
});

test.each([
  [400, 300, 200, 150],
  [300, 400, 150, 200],
  [120, 90, 120, 90],
  [2000, 2, 200, 1],
])(
  'a %i × %i PNG becomes a %i × %i JPEG for a long edge of 200',
  async (sourceWidth, sourceHeight, width, height) => {
    const {images, fileSystem} = setUp('android');
    const png = await createImage(sourceWidth, sourceHeight).png().toBuffer();

    const uri = await images.createJpeg(
      fileSystem.writeTemporaryFile('source', png),
      200,
    );

    expect(await describeImage(uri)).toMatchObject({
      format: 'jpeg',
      width,
      height,
    });
  },
);

test('rejects a file that is not an image', async () => {
  const {images, fileSystem} = setUp('android');
  const uri = fileSystem.writeTemporaryFile('source', 'plain text');

  await expect(images.createJpeg(uri, 200)).rejects.toThrow('unsupported');
});

test('disposes every bitmap', async () => {
  const {images, fileSystem, nitro} = setUp('android');
  const uri = fileSystem.writeTemporaryFile('a', await createMarkedJpeg(5));

  await images.createJpeg(uri, 2048);

  expect(nitro.liveImages.size).toBe(0);
});
