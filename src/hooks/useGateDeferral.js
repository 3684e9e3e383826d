import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {gateDeferralAdded, gateDeferralRemoved} from '@redux/slices/appSlice';

/** While `isEnabled`, neither the update gate nor an expired sign-in unmounts the caller's unsaved input. */
export const useGateDeferral = isEnabled => {
  const dispatch = useDispatch();
  useEffect(() => {
    if (isEnabled) {
      dispatch(gateDeferralAdded());
      return () => dispatch(gateDeferralRemoved());
    }
  }, [dispatch, isEnabled]);
};
