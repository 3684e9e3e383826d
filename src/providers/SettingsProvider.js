import {useLayoutEffect} from 'react';
import {useSelector} from 'react-redux';

import {selectConfig, selectSettings} from '@redux/selectors/app';
import i18n from '@translations/i18n';

import FormattersProvider from './FormattersProvider';
import {useServices} from './ServicesProvider';
import ThemeProvider from './ThemeProvider';

/** Applies the officer's theme and language, and the organization's currency. */
const SettingsProvider = ({children}) => {
  const {device} = useServices();
  const {theme, language} = useSelector(selectSettings);
  const {currencyCode} = useSelector(selectConfig);

  useLayoutEffect(() => {
    i18n.changeLanguage(language ?? device.getLocale().languageCode);
  }, [device, language]);

  return (
    <ThemeProvider scheme={theme}>
      <FormattersProvider currencyCode={currencyCode}>
        {children}
      </FormattersProvider>
    </ThemeProvider>
  );
};

export default SettingsProvider;
