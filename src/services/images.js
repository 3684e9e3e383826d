import {createReader} from 'exifreader/core';
import {heic, jpeg} from 'exifreader/formats';
import {Orientation} from 'exifreader/tags/exif';
import {Platform} from 'react-native';
import {Images} from 'react-native-nitro-image';
import {FILE_HEADER_BYTES, detectMimeType} from '@domain/media';
import {
  convertPathToUri,
  convertUriToPath,
  getFileSize,
  readLeadingBytes,
} from './nativeFiles';

const JPEG_QUALITY = 80;
const JPEG_METADATA_BYTES = 256 * 1024;

/** EXIF orientation to the clockwise rotation, then mirroring, that undoes it. */
const CORRECTIONS = {
  2: {isMirrored: true},
  3: {degrees: 180},
  4: {degrees: 180, isMirrored: true},
  5: {degrees: 90, isMirrored: true},
  6: {degrees: 90},
  7: {degrees: 270, isMirrored: true},
  8: {degrees: 270},
};

const exifReader = createReader({formats: [jpeg, heic], tags: [Orientation]});

/** iOS applies the orientation while it resizes. Android's decoder ignores it. */
const readCorrection = async absolutePath => {
  if (Platform.OS === 'ios') {
    return {};
  }
  const mime = detectMimeType(
    await readLeadingBytes(absolutePath, FILE_HEADER_BYTES),
  );
  // JPEG keeps its EXIF data at the start, and HEIC anywhere.
  const byteCount =
    mime === 'image/heic'
      ? await getFileSize(absolutePath)
      : JPEG_METADATA_BYTES;
  const bytes = await readLeadingBytes(absolutePath, byteCount);
  try {
    const tags = await exifReader.load(bytes.buffer);
    return CORRECTIONS[tags.exif?.Orientation?.value] ?? {};
  } catch {
    // The reader rejects other formats, such as a PNG screenshot.
    return {};
  }
};

const calculateSize = ({width, height}, longEdgePx) => {
  const scale = Math.min(1, longEdgePx / Math.max(width, height));
  return [width, height].map(edge => Math.max(1, Math.round(edge * scale)));
};

const createJpeg = async (sourceUri, longEdgePx) => {
  const sourcePath = convertUriToPath(sourceUri);
  const {degrees, isMirrored} = await readCorrection(sourcePath);

  // On Android a result can share its bitmap with its source, so no image is
  // disposed before the last one is saved.
  const stages = [await Images.loadFromFileAsync(sourcePath)];
  const addStage = async transform =>
    stages.push(await transform(stages[stages.length - 1]));
  try {
    await addStage(image =>
      image.resizeAsync(...calculateSize(image, longEdgePx)),
    );
    if (degrees) {
      await addStage(image => image.rotateAsync(degrees));
    }
    if (isMirrored) {
      await addStage(image => image.mirrorHorizontallyAsync());
    }
    const result = stages[stages.length - 1];
    return convertPathToUri(
      await result.saveToTemporaryFileAsync('jpg', JPEG_QUALITY),
    );
  } finally {
    stages.forEach(image => image.dispose());
  }
};

export const images = {createJpeg};
