import {randomUUID} from 'node:crypto';
import path from 'node:path';
import sharp from 'sharp';

/** The Nitro bridge, with react-native-nitro-image's objects on top of sharp. */
export const createNitroModules = (platform, cacheDirectory) => {
  const liveImages = new Set();

  const createImage = async pipeline => {
    const {data, info} = await pipeline
      .png()
      .toBuffer({resolveWithObject: true});
    const image = {
      width: info.width,
      height: info.height,
      resizeAsync: (width, height) =>
        createImage(sharp(data).resize(width, height, {fit: 'fill'})),
      rotateAsync: degrees => createImage(sharp(data).rotate(degrees)),
      mirrorHorizontallyAsync: () => createImage(sharp(data).flop()),
      saveToTemporaryFileAsync: async (format, quality) => {
        const filePath = path.join(cacheDirectory, `${randomUUID()}.${format}`);
        await sharp(data).toFormat(format, {quality}).toFile(filePath);
        return filePath;
      },
      dispose: () => liveImages.delete(image),
    };
    liveImages.add(image);
    return image;
  };

  // UIImage applies the EXIF orientation. BitmapFactory ignores it.
  const imageFactory = {
    loadFromFileAsync: filePath =>
      createImage(sharp(filePath, {autoOrient: platform === 'ios'})),
  };

  // The libraries create the other objects when they are imported.
  const hybridObjects = {
    CameraFactory: {createDeviceFactory: () => new Promise(() => {})},
    ImageFactory: imageFactory,
    ImageUtils: {
      thumbHashToBase64String: jest.fn(),
      thumbhashFromBase64String: jest.fn(),
    },
  };

  return {
    liveImages,
    bridge: {
      NitroModules: {
        createHybridObject: name => hybridObjects[name],
      },
      getHostComponent: name => name,
    },
  };
};
