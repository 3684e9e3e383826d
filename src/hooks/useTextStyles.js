import {useTranslation} from 'react-i18next';

import {TEXT_STYLES_BY_LANGUAGE} from '@constants/typography';

/** Returns the text style of each variant, in the current language's fonts. */
export const useTextStyles = () =>
  TEXT_STYLES_BY_LANGUAGE[useTranslation().i18n.resolvedLanguage];
