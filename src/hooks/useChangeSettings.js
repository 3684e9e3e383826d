import {useDispatch} from 'react-redux';

import {changeSettings} from '@redux/thunks/settings';
import {showErrorToast} from '@utils/toasts';

/** Returns a function that applies and stores settings, and reports a failed write. */
export const useChangeSettings = () => {
  const dispatch = useDispatch();
  return settings => dispatch(changeSettings(settings)).catch(showErrorToast);
};
