import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useKeyboardVisibility} from '@hooks/useKeyboardVisibility';
import {useTheme} from '@providers/ThemeProvider';

/**
 * Keeps a screen clear of the system bars and the keyboard, with `header` and `footer` pinned.
 * `bottomBar` is pinned above `footer`, and hidden while the keyboard is visible.
 * Clear `isScrollable` when `children` contain their own list.
 */
const Screen = ({
  header,
  footer,
  bottomBar,
  background = 'background',
  isScrollable = true,
  contentStyle,
  children,
}) => {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisibility();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar || isKeyboardVisible ? 0 : insets.bottom;

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={tw`flex-1 bg-${background}`}>
      <View
        style={tw.style('flex-1', {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: footer ? 0 : bottomInset,
        })}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[tw`grow gap-3 px-4 pb-4`, contentStyle]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[tw`flex-1`, contentStyle]}>{children}</View>
        )}
        {!isKeyboardVisible && bottomBar}
        {footer && (
          <View
            style={tw.style(
              'gap-2 border-t border-border bg-surface px-4 pt-3',
              {
                paddingBottom: Math.max(bottomInset, 12),
              },
            )}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

export default Screen;
