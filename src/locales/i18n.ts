// Hermes has no Intl.PluralRules, which i18next needs when it starts.
import 'intl-pluralrules';
import 'dayjs/locale/tr';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from './en';
import {tr} from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof tr};
  }
}

export const i18n = i18next.use(initReactI18next);

void i18n.init({
  resources: {tr: {translation: tr}, en: {translation: en}},
  lng: 'tr',
  fallbackLng: 'tr',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: {escapeValue: false},
});
