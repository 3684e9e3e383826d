import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import IconButton from '@components/buttons/IconButton';
import {SCREENS} from '@constants/screens';
import {useTheme} from '@providers/ThemeProvider';
import {selectJobCounts} from '@redux/selectors/jobs';
import {describeJobCounts} from '@utils/describeJobCounts';

const MAX_BADGE_COUNT = 99;

const UploadsButton = () => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const jobCounts = useSelector(selectJobCounts);
  const unsentCount = jobCounts.pendingCount + jobCounts.failedCount;
  const {label, icon, tone} = describeJobCounts(jobCounts);

  return (
    <IconButton
      icon={tone === 'danger' ? icon : 'cloud-upload-outline'}
      label={
        unsentCount > 0 ? `${t('uploads.title')}, ${label}` : t('uploads.title')
      }
      onPress={() => navigation.navigate(SCREENS.uploads)}>
      {unsentCount > 0 && (
        <View
          style={tw.style(
            'absolute right-0 top-0 min-w-4.5 items-center rounded-full px-1',
            tone === 'danger' ? 'bg-destructive' : 'bg-primary',
          )}>
          <AppText
            variant="label"
            color="onFill"
            allowFontScaling={false}
            style={tw`text-[11px]`}>
            {unsentCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : unsentCount}
          </AppText>
        </View>
      )}
    </IconButton>
  );
};

export default UploadsButton;
