import {useDispatch} from 'react-redux';

import {useServices} from '@providers/ServicesProvider';
import {savePhoto} from '@redux/thunks/capture';

/** Returns a function that dispatches `savePhoto`, and leaves no temporary file after a failure. */
export const useSavePhoto = () => {
  const dispatch = useDispatch();
  const {files} = useServices();
  return async photo => {
    try {
      await dispatch(savePhoto(photo));
    } catch (error) {
      await files.discard(photo.sourceUri);
      throw error;
    }
  };
};
