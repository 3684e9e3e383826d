import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {CODE_LENGTH} from '@constants/signIn';
import {useServices} from '@providers/ServicesProvider';
import {getSignInErrorMessage} from '@utils/getSignInErrorMessage';
import {showToast} from '@utils/toasts';

import {useRequestCode, useVerifyCode} from './data/useSignIn';

const REJECTED_CODE_ERRORS = ['code_incorrect', 'code_expired', 'code_locked'];

/** The state of code entry for `phone`. A complete code is verified without a press. */
export const useCodeEntry = ({phone, resendAfterSeconds}) => {
  const {t} = useTranslation();
  const {clock} = useServices();
  const verification = useVerifyCode();
  const codeRequest = useRequestCode();
  const getTimeAfterMs = seconds => clock.getTimeMs() + seconds * 1000;
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [resendAtMs, setResendAtMs] = useState(() =>
    getTimeAfterMs(resendAfterSeconds),
  );

  const handleError = error => {
    setErrorMessage(getSignInErrorMessage(error));
    // After a network error the digits stay, so that Verify can repeat them.
    if (REJECTED_CODE_ERRORS.includes(error.code)) {
      setCode('');
    }
  };

  const verifyCode = enteredCode => {
    setErrorMessage(null);
    verification.mutate({phone, code: enteredCode}, {onError: handleError});
  };

  const changeCode = nextCode => {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    }
  };

  const resendCode = () =>
    codeRequest.mutate(phone, {
      onSuccess: challenge => {
        setCode('');
        setErrorMessage(null);
        setResendAtMs(getTimeAfterMs(challenge.resendAfterSeconds));
        showToast(t('auth.code.resent'));
      },
      onError: handleError,
    });

  return {
    code,
    errorMessage,
    resendAtMs,
    isVerifying: verification.isPending,
    isResending: codeRequest.isPending,
    changeCode,
    submitCode: () => verifyCode(code),
    resendCode,
  };
};
