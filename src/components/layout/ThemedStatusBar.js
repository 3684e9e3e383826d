import {StatusBar} from 'react-native';

import {useTheme} from '@providers/ThemeProvider';

/** The most recently mounted one applies, so an always-dark screen renders its own. */
const ThemedStatusBar = () => {
  const {isDark} = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
};

export default ThemedStatusBar;
