import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import Touchable from '@components/base/Touchable';
import IconButton from '@components/buttons/IconButton';
import {SCREENS} from '@constants/screens';
import {useCurrentTimeMs} from '@hooks/useCurrentTimeMs';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectSyncedAt} from '@redux/selectors/app';

import UploadsButton from './UploadsButton';

const AGE_UPDATE_INTERVAL_MS = 30_000;

/**
 * The subtitle is also the refresh button, for those who cannot pull the list.
 * It shows `summary`, then the age of the data when `hasAge` is set or `summary` is absent.
 */
const TabHeader = ({title, summary, hasAge, isRefreshing, onRefresh}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatTimeAgo} = useFormatters();
  const navigation = useNavigation();
  const syncedAt = useSelector(selectSyncedAt);
  useCurrentTimeMs(AGE_UPDATE_INTERVAL_MS);

  const getSubtitle = () => {
    if (isRefreshing) {
      return t('lists.updating');
    }
    if (syncedAt === null) {
      return summary ?? t('lists.neverUpdated');
    }
    const age = formatTimeAgo(syncedAt);
    if (!summary) {
      return t('lists.updated', {age});
    }
    return hasAge ? t('lists.summaryAndAge', {summary, age}) : summary;
  };
  const subtitle = getSubtitle();

  return (
    <View style={tw`flex-row items-center gap-1 pb-3.5 pl-4 pr-3.5 pt-2`}>
      <View style={tw`flex-1 items-start`}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <Touchable
          aria-label={`${t('lists.refresh')}, ${subtitle}`}
          aria-busy={isRefreshing}
          style={tw`-mt-7.5 max-w-full pt-7.5`}
          onPress={onRefresh}>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        </Touchable>
      </View>
      <UploadsButton />
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate(SCREENS.settings)}
      />
    </View>
  );
};

export default TabHeader;
