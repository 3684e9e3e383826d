import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import Touchable from '@components/base/Touchable';
import {SCREENS} from '@constants/screens';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectMediaUploadState} from '@redux/selectors/jobs';
import {describeMedia} from '@utils/describeMedia';

import MediaThumbnail from './MediaThumbnail';

/**
 * A thumbnail with its badges, which opens the viewer on the photos of `sessionId` or of the case.
 * `overflowCount` is the number of photos that this tile represents at the end of a grid.
 */
const PhotoTile = ({photo, sessionId, overflowCount = 0, style}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatTime} = useFormatters();
  const navigation = useNavigation();
  const uploadState = useSelector(state =>
    selectMediaUploadState(state, photo),
  );
  const photoLabel = [
    describeMedia(photo).title,
    formatTime(photo.capturedAt),
    photo.collateral && t('media.collateral'),
    t(`media.uploadState.${uploadState}`),
  ]
    .filter(Boolean)
    .join(', ');

  const renderBadge = (icon, classNames) => (
    <View
      style={tw`absolute h-5.5 w-5.5 items-center justify-center rounded-full ${classNames}`}>
      <Icon name={icon} size={14} color="onFill" />
    </View>
  );

  return (
    <Touchable
      aria-label={
        overflowCount > 0
          ? t('media.morePhotos', {count: overflowCount})
          : photoLabel
      }
      style={style}
      onPress={() =>
        navigation.navigate(SCREENS.photoViewer, {
          caseId: photo.caseId,
          mediaId: photo.id,
          sessionId,
        })
      }>
      <MediaThumbnail media={photo} />
      {photo.collateral && renderBadge('shield-star', 'left-1 top-1 bg-scrim')}
      {uploadState === 'pending' &&
        renderBadge('arrow-up', 'bottom-1 right-1 bg-scrim')}
      {uploadState === 'failed' &&
        renderBadge('exclamation-thick', 'bottom-1 right-1 bg-destructive')}
      {overflowCount > 0 && (
        <View
          style={tw`absolute inset-0 items-center justify-center rounded-control bg-scrim`}>
          <AppText variant="header" color="onFill" allowFontScaling={false}>
            +{overflowCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

export default PhotoTile;
