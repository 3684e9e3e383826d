import {useTranslation} from 'react-i18next';

import IconText from '@components/base/IconText';
import TextButton from '@components/buttons/TextButton';
import {useCurrentTimeMs} from '@hooks/useCurrentTimeMs';
import {formatTimer} from '@utils/formatters';

/** Counts down to `resendAtMs`, and then becomes the resend button. */
const ResendControl = ({resendAtMs, isSending, onResend}) => {
  const {t} = useTranslation();
  const remainingSeconds = Math.ceil(
    (resendAtMs - useCurrentTimeMs(500)) / 1000,
  );

  if (remainingSeconds > 0) {
    return (
      <IconText icon="timer-outline" variant="body">
        {t('auth.code.resendIn', {time: formatTimer(remainingSeconds * 1000)})}
      </IconText>
    );
  }
  return (
    <TextButton
      label={t(isSending ? 'auth.code.sending' : 'auth.code.resend')}
      icon="refresh"
      disabled={isSending}
      onPress={onResend}
    />
  );
};

export default ResendControl;
