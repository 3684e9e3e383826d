import {useTranslation} from 'react-i18next';

import {useCurrentTimeMs} from '@hooks/useCurrentTimeMs';
import {useFormatters} from '@providers/FormattersProvider';

/** Renders a string, for use inside AppText. */
const RetryCountdown = ({nextAttemptAt}) => {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const remainingMs = Date.parse(nextAttemptAt) - useCurrentTimeMs(1000);
  return t('uploads.retryIn', {
    duration: formatDuration(Math.max(remainingMs, 0)),
  });
};

export default RetryCountdown;
