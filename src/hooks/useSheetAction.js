import {useEffect, useRef, useState} from 'react';

import {showErrorToast} from '@utils/toasts';

import {useAsyncAction} from './useAsyncAction';

/**
 * Returns `[run, isRunning, error]`. A sheet shows `error` itself, since it covers the toasts.
 * A failure after the sheet has unmounted is shown as a toast.
 */
export const useSheetAction = action => {
  const [error, setError] = useState(null);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const reportError = actionError =>
    isMountedRef.current ? setError(actionError) : showErrorToast(actionError);

  const [run, isRunning] = useAsyncAction(async (...args) => {
    setError(null);
    await action(...args).catch(reportError);
  });
  return [run, isRunning, error];
};
