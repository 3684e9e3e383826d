import ThemeProvider from '@providers/ThemeProvider';

import ThemedStatusBar from './ThemedStatusBar';

/** Renders a screen and the status bar dark in both themes, so that photos stand out. */
const DarkScreen = ({children}) => (
  <ThemeProvider scheme="dark">
    <ThemedStatusBar />
    {children}
  </ThemeProvider>
);

export default DarkScreen;
