import {useField} from 'formik';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import Touchable from '@components/base/Touchable';
import {useTheme} from '@providers/ThemeProvider';

const PRESET_MONTH_COUNTS = [12, 24, 36, 60, 120];

const TenurePresets = () => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [{value}, , {setValue}] = useField('tenureMonths');
  return (
    <View
      role="radiogroup"
      aria-label={t('emi.presets')}
      style={tw`flex-row flex-wrap gap-x-2`}>
      {PRESET_MONTH_COUNTS.map(count => {
        const isSelected = value === String(count);
        return (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('loan.monthCount', {count})}
            aria-checked={isSelected}
            style={tw`min-h-12 min-w-12 grow py-1`}
            onPress={() => setValue(String(count))}>
            <View
              style={tw`grow items-center justify-center rounded-control px-1 py-1 bg-${isSelected ? 'info' : 'neutral'}Tint`}>
              <AppText variant="label" color={isSelected ? 'info' : 'neutral'}>
                {t('emi.preset', {count})}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default TenurePresets;
