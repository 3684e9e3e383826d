import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import TextButton from '@components/buttons/TextButton';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Notice from '@components/feedback/Notice';
import {useSheetAction} from '@hooks/useSheetAction';
import {useTheme} from '@providers/ThemeProvider';

const BatteryOffer = ({onAccept, onDismiss}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [accept, , error] = useSheetAction(onAccept);
  return (
    <Notice
      tone="info"
      icon="battery-alert-variant-outline"
      message={t('visit.start.battery')}>
      <View style={tw`my-1.5 ml-6.5 flex-row flex-wrap gap-x-6 gap-y-7`}>
        <TextButton label={t('common.openSettings')} onPress={accept} />
        <TextButton label={t('visit.start.notNow')} onPress={onDismiss} />
      </View>
      <ErrorNotice error={error} />
    </Notice>
  );
};

export default BatteryOffer;
