import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import IconText from '@components/base/IconText';
import {useFormatters} from '@providers/FormattersProvider';
import {selectLocation} from '@redux/selectors/visit';

/** Says which location the next capture gets. Other props go to IconText. */
const GeotagStatus = props => {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const {status, fix} = useSelector(selectLocation);
  const isUnavailable = status === 'unavailable';
  const textWithoutFix = t(
    isUnavailable ? 'media.geotag.unavailable' : 'media.geotag.searching',
  );
  return (
    <IconText
      icon={isUnavailable ? 'crosshairs-off' : 'crosshairs-gps'}
      variant="caption"
      {...props}>
      {fix
        ? t('media.geotag.found', {accuracy: formatDistance(fix.accuracyM)})
        : textWithoutFix}
    </IconText>
  );
};

export default GeotagStatus;
