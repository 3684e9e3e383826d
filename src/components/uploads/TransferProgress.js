import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import ProgressBar from '@components/feedback/ProgressBar';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectSentBytes} from '@redux/selectors/jobs';

import QueueCaption from './QueueCaption';

/** Only this component subscribes to the byte count of the file in transfer. */
const TransferProgress = ({title, borrowerName, sizeBytes}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatSize} = useFormatters();
  const sentBytes = useSelector(selectSentBytes);
  const progressText = t('uploads.progress', {
    sent: formatSize(sentBytes),
    total: formatSize(sizeBytes),
  });
  return (
    <>
      <QueueCaption borrowerName={borrowerName} detail={progressText} />
      <ProgressBar
        label={title}
        progress={sentBytes / sizeBytes}
        style={tw`mt-1.5`}
      />
    </>
  );
};

export default TransferProgress;
