// Hermes has no Intl.PluralRules, which i18next needs when it starts.
import 'intl-pluralrules';
import dayjs from 'dayjs';
import 'dayjs/locale/tr';
import updateLocale from 'dayjs/plugin/updateLocale';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from './en';
import {tr} from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof tr};
  }
}

dayjs.extend(updateLocale);
dayjs.updateLocale('tr', {
  weekdaysShort: ['Paz', 'Pzt', 'Sal', 'Çar', 'Per', 'Cum', 'Cmt'],
});

export const i18n = i18next.use(initReactI18next);

void i18n.init({
  resources: {tr: {translation: tr}, en: {translation: en}},
  lng: 'tr',
  fallbackLng: 'tr',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: {escapeValue: false},
});
