import {useTranslation} from 'react-i18next';

import {useFormatters} from '@providers/FormattersProvider';
import {useServices} from '@providers/ServicesProvider';

/** Returns the `{t, formatMoney, decimalSeparator}` that the schemas of `caseForm` take. */
export const useFormOptions = () => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {decimalSeparator} = useServices().device.getLocale();
  return {t, formatMoney, decimalSeparator};
};
