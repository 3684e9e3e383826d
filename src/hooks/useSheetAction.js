import {useState} from 'react';

import {useAsyncAction} from './useAsyncAction';

/** Returns `[run, isRunning, error]`. A sheet shows `error` itself, since it covers the toasts. */
export const useSheetAction = action => {
  const [error, setError] = useState(null);
  const [run, isRunning] = useAsyncAction(async (...args) => {
    setError(null);
    await action(...args).catch(setError);
  });
  return [run, isRunning, error];
};
