import {createPdf} from './samples/createPdf.js';
import {drawScene} from './samples/drawScene.js';

const PHOTO_LONG_EDGE_PX = 1200;

export const createSceneJpeg = (host, sceneIndex) =>
  host.encodeJpeg(
    new TextEncoder().encode(drawScene(sceneIndex)),
    PHOTO_LONG_EDGE_PX,
  );

/** The camera's photos, the image pipeline and the pickers. */
export const createFakeCapture = ({state, uris, host}) => {
  let nextImages = [{}];
  let nextDocument = {};

  const capturePhoto = async () => {
    const {sceneIndex} = state.get();
    await state.update({sceneIndex: sceneIndex + 1});
    return uris.createTemporaryFile(
      await createSceneJpeg(host, sceneIndex),
      'photo.jpg',
    );
  };

  const pickImages = () => {
    const images = nextImages;
    nextImages = [{}];
    return Promise.all(
      images.map(({bytes}) =>
        bytes
          ? uris.createTemporaryFile(Uint8Array.from(bytes), 'image')
          : capturePhoto(),
      ),
    );
  };

  const pickDocument = async () => {
    const pick = nextDocument;
    nextDocument = {};
    if (pick === null) {
      return null;
    }
    const {
      name = 'Electricity bill.pdf',
      bytes = createPdf('Electricity bill'),
      sizeBytes = bytes.length,
    } = pick;
    const paddedBytes = new Uint8Array(sizeBytes);
    paddedBytes.set(bytes);
    return {
      uri: uris.createTemporaryFile(paddedBytes, 'document'),
      name,
      sizeBytes,
    };
  };

  return {
    capturePhoto,
    images: {
      createJpeg: async (sourceUri, longEdgePx) =>
        uris.createTemporaryFile(
          await host.encodeJpeg(uris.read(sourceUri), longEdgePx),
          'image.jpg',
        ),
    },
    pickers: {pickImages, pickDocument},

    /** Sets the next gallery pick: `{bytes}` or `{}` (a drawn scene) for each image. `[]` cancels. */
    setNextImages: images => {
      nextImages = images;
    },

    /** Sets the next document pick: `{name, bytes, sizeBytes}`, all optional. Null cancels. */
    setNextDocument: pick => {
      nextDocument = pick;
    },
  };
};
