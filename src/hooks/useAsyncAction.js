import {useRef, useState} from 'react';

import {showErrorToast} from '@utils/toasts';

/**
 * Returns `[run, isRunning]`. `run` ignores calls while `action` is pending,
 * and shows a rejection as an error toast.
 */
export const useAsyncAction = action => {
  const [isRunning, setIsRunning] = useState(false);
  // A second press can arrive before the state update renders.
  const isRunningRef = useRef(false);

  const run = async (...args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return [run, isRunning];
};
