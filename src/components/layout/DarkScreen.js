import {useIsFocused} from '@react-navigation/native';

import ThemeProvider from '@providers/ThemeProvider';

import ThemedStatusBar from './ThemedStatusBar';

/** Renders a screen and the status bar dark in both themes, so that photos stand out. */
const DarkScreen = ({children}) => {
  // The visit's notification can open a light screen above this one.
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      {isFocused && <ThemedStatusBar />}
      {children}
    </ThemeProvider>
  );
};

export default DarkScreen;
