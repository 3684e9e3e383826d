import {Pressable} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import ThemeProvider, {useTheme} from '@providers/ThemeProvider';

const ICONS = {
  success: {name: 'check-circle-outline', color: 'success'},
  info: {name: 'information-outline', color: 'info'},
  error: {name: 'alert-circle-outline', color: 'danger'},
};

const ToastMessage = ({type, message}) => {
  const {tw} = useTheme();
  return (
    <Pressable
      onPress={() => Toast.hide()}
      role="alert"
      style={tw`mx-4 flex-row items-center gap-2.5 self-stretch rounded-card border border-inputBorder bg-neutralTint p-3.5 shadow-lg`}>
      <Icon size={22} {...ICONS[type]} />
      <AppText variant="detailStrong" style={tw`flex-1`}>
        {message}
      </AppText>
    </Pressable>
  );
};

// The library keeps a hidden toast mounted, where a screen reader would still reach it.
const renderToast = ({type, text1, isVisible}) =>
  isVisible && <ToastMessage type={type} message={text1} />;

const TOAST_CONFIG = {
  success: renderToast,
  info: renderToast,
  error: renderToast,
};

/** Toasts are dark in both themes, so that they stand out from the cards. */
const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <ThemeProvider scheme="dark">
      <Toast config={TOAST_CONFIG} topOffset={insets.top + 64} />
    </ThemeProvider>
  );
};

export default ToastHost;
