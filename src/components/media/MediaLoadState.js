import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import TextButton from '@components/buttons/TextButton';
import SectionCard from '@components/cards/SectionCard';
import Skeleton from '@components/feedback/Skeleton';
import {useTheme} from '@providers/ThemeProvider';
import {getErrorMessage} from '@utils/toasts';

const SKELETON_KEYS = [0, 1, 2, 3];

/** The placeholder for an accepted case's media while it loads, or after its request has failed. */
const MediaLoadState = ({error, onRetry}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  return (
    <SectionCard
      title={t('media.title')}
      action={
        error && (
          <TextButton label={t('common.tryAgain')} onPress={() => onRetry()} />
        )
      }>
      {error ? (
        <AppText color="textMuted">
          {t('media.storedRemotely')} {getErrorMessage(error)}
        </AppText>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          style={tw`flex-row gap-1.5`}>
          {SKELETON_KEYS.map(key => (
            <Skeleton
              key={key}
              style={tw`aspect-square flex-1 rounded-control`}
            />
          ))}
        </View>
      )}
    </SectionCard>
  );
};

export default MediaLoadState;
