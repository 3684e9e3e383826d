import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import IconButton from '@components/buttons/IconButton';
import {useTheme} from '@providers/ThemeProvider';

/** The header of a stack screen. `children` render at its trailing edge. */
const ScreenHeader = ({title, subtitle, children}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`flex-row items-center gap-2.5 pb-3.5 pl-3.5 pr-4 pt-2`}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={tw`flex-1`}>
        {title && (
          <AppText
            role="heading"
            variant="header"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
};

export default ScreenHeader;
