import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import SectionCard from '@components/cards/SectionCard';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectEvidenceSummary} from '@redux/selectors/evidence';

const CompletionChecklist = ({caseId}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatDuration} = useFormatters();
  const {missingEvidence, audioDurationMs, photoCount} = useSelector(state =>
    selectEvidenceSummary(state, caseId),
  );

  const renderItem = (kind, amount) => {
    const isDone = !missingEvidence.includes(kind);
    return (
      <View accessible style={tw`flex-row items-center gap-2.5`}>
        <Icon
          name={isDone ? 'check-circle' : 'circle-outline'}
          size={22}
          color={isDone ? 'success' : 'inputBorder'}
        />
        <View
          style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-3`}>
          <AppText style={tw`max-w-full`}>
            {t(`caseDetail.checklist.${kind}`)}
          </AppText>
          <AppText variant="caption" color={isDone ? 'textMuted' : 'warning'}>
            {isDone ? amount : t('caseDetail.checklist.missing')}
          </AppText>
        </View>
      </View>
    );
  };

  const progress = missingEvidence.length === 0 ? 'ready' : 'incomplete';
  return (
    <SectionCard title={t(`caseDetail.checklist.${progress}`)}>
      {renderItem('audio', formatDuration(audioDurationMs))}
      {renderItem('photo', t('media.photoCount', {count: photoCount}))}
    </SectionCard>
  );
};

export default CompletionChecklist;
