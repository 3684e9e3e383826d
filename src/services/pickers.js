import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {convertUriToPath, getFileSize} from './nativeFiles';

const UNLIMITED_SELECTION = 0;

const pickImages = async () => {
  const {assets, didCancel, errorCode, errorMessage} = await launchImageLibrary(
    {
      mediaType: 'photo',
      selectionLimit: UNLIMITED_SELECTION,
      // `images.createJpeg` converts HEIC, so the picker need not.
      assetRepresentationMode: 'current',
    },
  );
  if (errorCode) {
    throw new Error(`Image picker failed with ${errorCode}: ${errorMessage}`);
  }
  return didCancel ? [] : assets.map(asset => asset.uri);
};

const selectDocument = async () => {
  try {
    const [selection] = await pick({type: [types.pdf, types.images]});
    return selection;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

const pickDocument = async () => {
  const selection = await selectDocument();
  if (!selection) {
    return null;
  }
  // Each copy gets its own directory. The provider's name and size can be
  // null or wrong, so the copy has a fixed name and is measured.
  const [copy] = await keepLocalCopy({
    files: [{uri: selection.uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy ${selection.uri}: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name: selection.name,
    sizeBytes: await getFileSize(convertUriToPath(copy.localUri)),
  };
};

export const pickers = {pickImages, pickDocument};
