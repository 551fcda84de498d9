// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import {createInstance} from 'i18next';

import translation from '../locales/en/translation.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof translation};
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation}},
  initAsync: false,
  interpolation: {escapeValue: false},
});
