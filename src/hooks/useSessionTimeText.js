import {useTranslation} from 'react-i18next';

import {useFormatters} from '@providers/FormattersProvider';

/** Returns "Today, 9:48 – 10:12 am", or only the start of a session that has not ended. */
export const useSessionTimeText = ({startedAt, endedAt}) => {
  const {t} = useTranslation();
  const {formatDay, formatTime, formatTimeRange} = useFormatters();
  return t('format.dayAndTime', {
    day: formatDay(startedAt),
    time: endedAt ? formatTimeRange(startedAt, endedAt) : formatTime(startedAt),
  });
};
