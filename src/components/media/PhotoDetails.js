import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import IconText from '@components/base/IconText';
import TextButton from '@components/buttons/TextButton';
import Chip from '@components/chips/Chip';
import LocationCheckChip from '@components/chips/LocationCheckChip';
import Notice from '@components/feedback/Notice';
import {checkLocation} from '@domain/location';
import {useMediaUri} from '@hooks/data/useMediaUri';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectConfig} from '@redux/selectors/app';
import {selectMediaUploadState} from '@redux/selectors/jobs';
import {describeGeotag} from '@utils/describeGeotag';

const UPLOAD_STYLES = {
  uploaded: {icon: 'cloud-check-outline', tone: 'neutral'},
  pending: {icon: 'cloud-upload-outline', tone: 'info'},
  failed: {icon: 'cloud-alert-outline', tone: 'danger'},
};

const PhotoDetails = ({loanCase, photo}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatDateTime, formatDistance} = useFormatters();
  const radii = useSelector(selectConfig);
  const uploadState = useSelector(state =>
    selectMediaUploadState(state, photo),
  );
  const file = useMediaUri(photo);

  return (
    <View style={tw`gap-2`}>
      {file.error && (
        <Notice
          icon="cloud-off-outline"
          message={t('media.viewer.downloadFailed')}
          trailing={
            <TextButton
              label={t('common.tryAgain')}
              onPress={() => file.retry()}
            />
          }
        />
      )}
      <IconText icon="clock-outline" color="text">
        {formatDateTime(photo.capturedAt)} · {t(`media.source.${photo.source}`)}
      </IconText>
      <IconText icon="map-marker-outline" color="text">
        {describeGeotag(photo, formatDistance)}
      </IconText>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {photo.lat !== null && (
          <LocationCheckChip {...checkLocation(photo, loanCase, radii)} />
        )}
        {photo.collateral && (
          <Chip
            icon="shield-star-outline"
            tone="info"
            label={t('media.collateral')}
          />
        )}
        <Chip
          {...UPLOAD_STYLES[uploadState]}
          label={t(`media.uploadState.${uploadState}`)}
        />
      </View>
    </View>
  );
};

export default PhotoDetails;
