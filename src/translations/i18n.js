import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import en from './en';
import hi from './hi';

/** Each language's name in that language, by language code. */
export const LANGUAGE_NAMES = {en: 'English', hi: 'हिन्दी'};

const i18n = createInstance();

// Hermes lacks Intl.PluralRules. i18next then selects `_one` for a count of 1 and `_other`
// otherwise, which suits both languages. A language with more forms needs a polyfill.
i18n.use(initReactI18next).init({
  resources: {en: {translation: en}, hi: {translation: hi}},
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: Object.keys(LANGUAGE_NAMES),
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: {escapeValue: false},
});

export default i18n;
