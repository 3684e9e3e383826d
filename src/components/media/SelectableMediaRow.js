import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import Card from '@components/cards/Card';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {describeMedia} from '@utils/describeMedia';

import MediaThumbnail from './MediaThumbnail';

const THUMBNAIL_SIZE = 64;

const SelectableMediaRow = ({media, isSelected, onToggle}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatDateTime, formatDuration, formatSize} = useFormatters();
  const {title, icon} = describeMedia(media);
  const details = {
    photo: media.collateral && t('media.collateral'),
    audio: formatDuration(media.durationMs),
    document: formatSize(media.sizeBytes),
  };
  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      style={tw.style(
        'flex-row items-center p-2 pr-4',
        isSelected && 'border-info',
      )}
      onPress={() => onToggle(media.id)}>
      {media.kind === 'photo' ? (
        <MediaThumbnail media={media} size={THUMBNAIL_SIZE} />
      ) : (
        <View
          style={tw.style(
            'aspect-square items-center justify-center rounded-control bg-infoTint',
            {width: THUMBNAIL_SIZE},
          )}>
          <Icon name={icon} size={28} color="info" />
        </View>
      )}
      <View style={tw`flex-1`}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {[formatDateTime(media.capturedAt), details[media.kind]]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isSelected ? 'info' : 'inputBorder'}
      />
    </Card>
  );
};

export default memo(SelectableMediaRow);
