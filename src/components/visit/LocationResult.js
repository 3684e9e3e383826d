import {useTranslation} from 'react-i18next';

import AppText from '@components/base/AppText';
import Notice from '@components/feedback/Notice';
import {LOCATION_CHECK_STYLES} from '@constants/statusStyles';
import {useIsCompact} from '@hooks/useIsCompact';
import {useFormatters} from '@providers/FormattersProvider';

/** The location check at the start of `session`. */
const LocationResult = ({session: {locationCheck, distanceStartM}}) => {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const isCompact = useIsCompact();
  const {tone, icon} = LOCATION_CHECK_STYLES[locationCheck];
  const result = t(`common.locationCheck.${locationCheck}`);
  const distance = t('common.distanceAway', {
    distance: formatDistance(distanceStartM),
  });
  return (
    <Notice
      tone={tone}
      icon={icon}
      message={isCompact ? `${result} · ${distance}` : result}
      trailing={
        !isCompact && (
          <AppText variant="detailStrong" color={tone}>
            {distance}
          </AppText>
        )
      }
    />
  );
};

export default LocationResult;
