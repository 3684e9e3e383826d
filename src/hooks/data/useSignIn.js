import {useMutation} from '@tanstack/react-query';
import {useDispatch} from 'react-redux';
import {requestCode, verifyCode} from '@redux/thunks/auth';

/** A mutation of an E.164 `phone`. It resolves `{resendAfterSeconds, expiresInSeconds}`. */
export const useRequestCode = () => {
  const dispatch = useDispatch();
  return useMutation({mutationFn: phone => dispatch(requestCode(phone))});
};

/** A mutation of `{phone, code}`. On success the officer is signed in. */
export const useVerifyCode = () => {
  const dispatch = useDispatch();
  return useMutation({mutationFn: values => dispatch(verifyCode(values))});
};
