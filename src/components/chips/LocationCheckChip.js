import {useTranslation} from 'react-i18next';

import {LOCATION_CHECK_STYLES} from '@constants/statusStyles';
import {useFormatters} from '@providers/FormattersProvider';

import Chip from './Chip';

const LocationCheckChip = ({locationCheck, distanceM, style}) => {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const label = t('common.distanceAway', {distance: formatDistance(distanceM)});
  return (
    <Chip
      label={label}
      accessibilityLabel={`${t(`common.locationCheck.${locationCheck}`)}, ${label}`}
      style={style}
      {...LOCATION_CHECK_STYLES[locationCheck]}
    />
  );
};

export default LocationCheckChip;
