import {useTranslation} from 'react-i18next';

import InfoRow from '@components/base/InfoRow';
import IconButton from '@components/buttons/IconButton';
import TextButton from '@components/buttons/TextButton';
import {LOCATION_CHECK_STYLES} from '@constants/statusStyles';
import {useIsCompact} from '@hooks/useIsCompact';
import {useFormatters} from '@providers/FormattersProvider';

/** `location` is the watch's `{status, fix}`, plus the fix's `distanceM` and `locationCheck`. */
const LocationSearchRow = ({location, onCancel}) => {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const isCompact = useIsCompact();
  const {status, fix, distanceM, locationCheck} = location;
  const accuracy = fix && formatDistance(fix.accuracyM);

  if (status === 'ready') {
    return (
      <InfoRow
        {...LOCATION_CHECK_STYLES[locationCheck]}
        title={t(`visit.start.check.${locationCheck}`)}
        caption={t('visit.start.distance', {
          distance: formatDistance(distanceM),
          accuracy,
        })}
      />
    );
  }

  const content =
    status === 'unavailable'
      ? {
          icon: 'crosshairs-off',
          tone: 'danger',
          title: t('visit.start.noFix'),
          caption: t('visit.start.noFixHint'),
        }
      : {
          icon: 'crosshairs-gps',
          title: t('visit.start.searching'),
          caption: fix
            ? t('visit.start.improving', {accuracy})
            : t('visit.start.searchingHint'),
        };
  return (
    <InfoRow {...content}>
      {isCompact ? (
        <IconButton
          icon="close"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      ) : (
        <TextButton label={t('common.cancel')} onPress={onCancel} />
      )}
    </InfoRow>
  );
};

export default LocationSearchRow;
