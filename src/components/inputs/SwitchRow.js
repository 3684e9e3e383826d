import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import Touchable from '@components/base/Touchable';
import {useTheme} from '@providers/ThemeProvider';

const THUMB_TRAVEL = 20;

/** A switch whose whole row is the touch target. */
const SwitchRow = ({icon, label, isOn, onChange}) => {
  const {tw} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 150})},
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      style={tw`min-h-12 flex-row items-center gap-2 px-1`}
      onPress={() => onChange(!isOn)}>
      <Icon name={icon} size={22} color="info" />
      <AppText variant="value" style={tw`flex-1`}>
        {label}
      </AppText>
      <View
        style={tw`w-12.5 rounded-full p-[3px] bg-${isOn ? 'primary' : 'inputBorder'}`}>
        <Animated.View
          style={[tw`h-6 w-6 rounded-full bg-onFill`, thumbStyle]}
        />
      </View>
    </Touchable>
  );
};

export default SwitchRow;
