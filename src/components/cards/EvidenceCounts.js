import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import IconText from '@components/base/IconText';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectEvidenceSummary} from '@redux/selectors/evidence';

const EvidenceCounts = ({caseId}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatDuration} = useFormatters();
  const {sessionCount, audioDurationMs, photoCount, documentCount} =
    useSelector(state => selectEvidenceSummary(state, caseId));

  if (sessionCount === 0) {
    return (
      <AppText variant="caption" color="textMuted">
        {t('lists.assigned.notVisited')}
      </AppText>
    );
  }
  const duration = formatDuration(audioDurationMs);
  return (
    <View
      role="img"
      aria-label={t('lists.assigned.evidence', {
        duration,
        photoCount,
        documentCount,
      })}
      style={tw`shrink flex-row flex-wrap gap-x-2.5`}>
      {audioDurationMs > 0 && (
        <IconText icon="microphone-outline" variant="caption" style={tw`gap-1`}>
          {duration}
        </IconText>
      )}
      <IconText icon="image-outline" variant="caption" style={tw`gap-1`}>
        {photoCount}
      </IconText>
      <IconText
        icon="file-document-outline"
        variant="caption"
        style={tw`gap-1`}>
        {documentCount}
      </IconText>
    </View>
  );
};

export default EvidenceCounts;
