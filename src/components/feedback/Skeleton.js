import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {useTheme} from '@providers/ThemeProvider';

/** A pulsing placeholder block, sized by `style`. Reanimated honours reduced motion. */
const Skeleton = ({style}) => {
  const {tw} = useTheme();
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[tw`rounded-chip bg-neutralTint`, style, opacityStyle]}
    />
  );
};

export default Skeleton;
