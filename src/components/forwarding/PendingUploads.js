import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import TextButton from '@components/buttons/TextButton';
import ProgressBar from '@components/feedback/ProgressBar';
import {SCREENS} from '@constants/screens';
import {useTheme} from '@providers/ThemeProvider';
import {selectCaseMedia} from '@redux/selectors/evidence';
import {formatJobCounts} from '@utils/describeJobCounts';

const PendingUploads = ({caseId, pendingCount, failedCount}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const storedFileCount = useSelector(state => selectCaseMedia(state, caseId))
    .flatMap(media => media.files)
    .filter(file => file.remoteKey).length;
  const unsentCount = pendingCount + failedCount;

  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <AppText
          variant={failedCount > 0 ? 'captionStrong' : 'caption'}
          color={failedCount > 0 ? 'danger' : 'textMuted'}
          style={tw`flex-1`}>
          {formatJobCounts({pendingCount, failedCount})}
        </AppText>
        <TextButton
          label={t('lists.forward.view')}
          aria-label={t('lists.forward.viewUploads')}
          onPress={() => navigation.navigate(SCREENS.uploads)}
        />
      </View>
      <ProgressBar
        label={t('uploads.title')}
        progress={storedFileCount / (storedFileCount + unsentCount)}
      />
    </View>
  );
};

export default PendingUploads;
