import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import Card from '@components/cards/Card';
import ProgressBar from '@components/feedback/ProgressBar';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {countJobs, selectSentBytes} from '@redux/selectors/jobs';
import {sumBy} from '@utils/collections';
import {formatJobCounts} from '@utils/describeJobCounts';

/** Done jobs are not stored, so progress counts from the longest queue since mounting. */
const QueueSummary = ({items}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatSize} = useFormatters();
  const sentBytes = useSelector(selectSentBytes);
  const [totalCount, setTotalCount] = useState(items.length);
  if (items.length > totalCount) {
    setTotalCount(items.length);
  }

  const doneCount = totalCount - items.length;
  const activeItem = items.find(item => item.state === 'uploading');
  const activeProgress = activeItem?.file
    ? sentBytes / activeItem.file.sizeBytes
    : 0;
  const remainingBytes = sumBy(
    items.filter(item => item.file),
    item =>
      item.file.sizeBytes -
      (item === activeItem ? sentBytes : item.receivedBytes),
  );
  const title = activeItem
    ? t('uploads.uploading', {number: doneCount + 1, total: totalCount})
    : formatJobCounts(countJobs(items));

  return (
    <Card style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <AppText variant="cardTitle">{title}</AppText>
        {remainingBytes > 0 && (
          <AppText variant="caption" color="textMuted">
            {t('uploads.remaining', {size: formatSize(remainingBytes)})}
          </AppText>
        )}
      </View>
      {(activeItem || doneCount > 0) && (
        <ProgressBar
          label={title}
          progress={(doneCount + activeProgress) / totalCount}
        />
      )}
      <AppText variant="caption" color="textMuted">
        {t('uploads.keptOnPhone')}
      </AppText>
    </Card>
  );
};

export default QueueSummary;
