import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';

import {THEMES} from '@constants/themes';

const ThemeContext = createContext(THEMES.light);

/** Returns `{tw, colors, isDark}`. */
export const useTheme = () => useContext(ThemeContext);

/** `scheme` is 'system', 'light' or 'dark'. A nested provider overrides its subtree. */
const ThemeProvider = ({scheme, children}) => {
  const systemScheme = useColorScheme();
  const isDark = (scheme === 'system' ? systemScheme : scheme) === 'dark';
  return (
    <ThemeContext value={isDark ? THEMES.dark : THEMES.light}>
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
