import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {acquireLocation} from '@redux/thunks/location';

/** Holds the shared location watch while `isEnabled`. Read it with `selectLocation`. */
export const useLocationWatch = isEnabled => {
  const dispatch = useDispatch();
  useEffect(
    () => (isEnabled ? dispatch(acquireLocation()) : undefined),
    [dispatch, isEnabled],
  );
};
