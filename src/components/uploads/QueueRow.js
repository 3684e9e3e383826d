import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import IconTile from '@components/base/IconTile';
import IconButton from '@components/buttons/IconButton';
import TextButton from '@components/buttons/TextButton';
import MediaThumbnail from '@components/media/MediaThumbnail';
import {SCREENS} from '@constants/screens';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {describeJob, describeJobFailure} from '@utils/describeJob';

import QueueCaption from './QueueCaption';
import RetryCountdown from './RetryCountdown';
import TransferProgress from './TransferProgress';

const THUMBNAIL_SIZE = 44;

/** `item` is an element of `selectQueueItems`. */
const QueueRow = ({item, onRetry, onRemove}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatSize} = useFormatters();
  const navigation = useNavigation();
  const {state, file, media, nextAttemptAt} = item;
  const {borrowerName} = item.loanCase;
  const {title, icon} = describeJob(item);
  const isFailed = state === 'failed';

  const renderDetail = () => {
    if (isFailed) {
      return file && formatSize(file.sizeBytes);
    }
    if (state === 'uploading') {
      return t('uploads.sending');
    }
    return nextAttemptAt ? (
      <RetryCountdown nextAttemptAt={nextAttemptAt} />
    ) : (
      t('uploads.waiting')
    );
  };

  return (
    <View style={tw`flex-row items-center gap-3 py-3`}>
      {file && media.kind === 'photo' ? (
        <MediaThumbnail media={media} size={THUMBNAIL_SIZE} />
      ) : (
        <IconTile icon={icon} tone={isFailed ? 'danger' : 'info'} />
      )}
      <View style={tw`flex-1`}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {state === 'uploading' && file ? (
          <TransferProgress
            title={title}
            borrowerName={borrowerName}
            sizeBytes={file.sizeBytes}
          />
        ) : (
          <QueueCaption borrowerName={borrowerName} detail={renderDetail()} />
        )}
        {isFailed && (
          <AppText variant="captionStrong" color="danger">
            {describeJobFailure(item)}
          </AppText>
        )}
        {isFailed && item.isRefused && (
          <View style={tw`mt-2 flex-row flex-wrap gap-x-6 gap-y-7`}>
            <TextButton
              label={t('session.openCase')}
              onPress={() =>
                navigation.navigate(
                  SCREENS.caseDetail,
                  {caseId: item.caseId},
                  {pop: true},
                )
              }
            />
            <TextButton
              label={t('uploads.remove.action')}
              aria-label={t('uploads.remove.label', {title})}
              onPress={() => onRemove(item)}
            />
          </View>
        )}
      </View>
      {state !== 'uploading' && (
        <IconButton
          icon="refresh"
          label={t('uploads.retry', {title})}
          color="info"
          style={tw`-mx-0.5`}
          onPress={() => onRetry([item.id])}
        />
      )}
    </View>
  );
};

export default QueueRow;
