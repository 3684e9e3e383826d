import {useEffect, useRef, useState} from 'react';
import {Animated, Easing, ScrollView, View} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppText from '@components/base/AppText';
import {useTheme} from '@providers/ThemeProvider';

const SLIDE_DISTANCE = 240;
const SLIDE_DURATION_MS = 220;

const OpenSheet = ({title, footer, onClose, children}) => {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [slideOffset] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE),
  );
  // RBSheet's drag handler keeps the `onClose` of its first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });
  const requestClose = () => onCloseRef.current();

  useEffect(() => {
    const animation = Animated.timing(slideOffset, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return animation.stop;
  }, [slideOffset]);

  return (
    <RBSheet
      draggable
      closeDuration={0}
      onClose={requestClose}
      customModalProps={{
        visible: true,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        'aria-label': title,
        onRequestClose: requestClose,
      }}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: tw.style('bg-scrim', {paddingTop: insets.top + 24}),
        // RBSheet animates to a fixed height. This sheet takes its content's height and slides instead.
        container: tw.style('shrink rounded-t-sheet bg-surface', {
          height: 'auto',
          top: slideOffset,
        }),
        draggableIcon: tw`h-1 w-10 bg-border`,
      }}>
      <View
        style={tw.style('shrink', {paddingBottom: Math.max(insets.bottom, 16)})}
        onAccessibilityEscape={requestClose}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`gap-3 px-4 pb-1`}>
          <AppText role="heading" variant="sheetTitle">
            {title}
          </AppText>
          {children}
        </ScrollView>
        {footer && <View style={tw`gap-2 px-4 pt-3`}>{footer}</View>}
      </View>
    </RBSheet>
  );
};

/**
 * `onClose` reports a press outside, a drag or Android's back button; the parent then clears `isOpen`.
 * `children` scroll, and `footer` stays above the keyboard.
 */
const BottomSheet = ({isOpen, ...props}) =>
  isOpen ? <OpenSheet {...props} /> : null;

export default BottomSheet;
