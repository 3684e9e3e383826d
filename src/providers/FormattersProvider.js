import {createContext, useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {createFormatters} from '@utils/formatters';

import {useServices} from './ServicesProvider';

const FormattersContext = createContext(null);

/** Returns the current `language`, and the functions of `createFormatters` for it and the currency. */
export const useFormatters = () => useContext(FormattersContext);

/** Shares one set of Intl objects, which are slow to construct on Hermes. */
const FormattersProvider = ({currencyCode, children}) => {
  const {t, i18n} = useTranslation();
  const language = i18n.resolvedLanguage;
  const {device, clock} = useServices();
  const formatters = useMemo(() => {
    const {countryCode, uses24HourClock} = device.getLocale();
    return {
      language,
      ...createFormatters({
        locale: `${language}-${countryCode}`,
        currencyCode,
        uses24HourClock,
        t,
        getTimeMs: clock.getTimeMs,
      }),
    };
  }, [clock, currencyCode, device, language, t]);

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
};

export default FormattersProvider;
