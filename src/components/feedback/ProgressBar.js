import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {useTheme} from '@providers/ThemeProvider';

/** `progress` is a fraction from 0 to 1. */
const ProgressBar = ({progress, label, style}) => {
  const {tw} = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[tw`h-1.5 overflow-hidden rounded-full bg-neutralTint`, style]}>
      <Animated.View style={[tw`h-full rounded-full bg-primary`, widthStyle]} />
    </View>
  );
};

export default ProgressBar;
