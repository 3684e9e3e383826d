import {View} from 'react-native';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import {useTheme} from '@providers/ThemeProvider';

const Chip = ({label, icon, tone = 'neutral', accessibilityLabel, style}) => {
  const {tw} = useTheme();
  return (
    <View
      style={[
        tw`max-w-full flex-row items-center gap-1 rounded-chip bg-${tone}Tint px-2 py-[3px]`,
        style,
      ]}>
      <Icon name={icon} size={14} color={tone} />
      <AppText
        variant="label"
        color={tone}
        aria-label={accessibilityLabel}
        style={tw`shrink`}>
        {label}
      </AppText>
    </View>
  );
};

export default Chip;
