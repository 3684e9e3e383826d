import {errorCodes, viewDocument} from '@react-native-documents/viewer';
import {files} from './files';

export const documentViewer = {
  open: async ({path, mime, title}) => {
    try {
      await viewDocument({
        uri: await files.getUri(path),
        mimeType: mime,
        headerTitle: title,
      });
      return true;
    } catch (error) {
      if (error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        return false;
      }
      throw error;
    }
  },
};
