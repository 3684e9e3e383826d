import {View} from 'react-native';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import Touchable from '@components/base/Touchable';
import {useTheme} from '@providers/ThemeProvider';

const SettingsRow = ({
  icon,
  label,
  value,
  valueColor = 'textMuted',
  onPress,
}) => {
  const {tw} = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      style={tw`min-h-13 flex-row items-center py-2`}
      onPress={onPress}>
      <Icon name={icon} size={22} color="textMuted" style={tw`mr-3`} />
      <View
        style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-3`}>
        <AppText variant="rowTitle">{label}</AppText>
        <AppText variant="caption" color={valueColor}>
          {value}
        </AppText>
      </View>
      {onPress && (
        <Icon
          name="chevron-right"
          size={18}
          color="textMuted"
          style={tw`-mr-1.5`}
        />
      )}
    </Container>
  );
};

export default SettingsRow;
