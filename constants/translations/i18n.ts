// Hermes may lack Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferences } from '@/state/preferences';
import { formatDate, formatMoney, formatMonth } from '@/utils/format';
import en from './en.json';
import zh from './zh.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, zh: { translation: zh } },
  lng: usePreferences.getState().language,
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

// A translation applies these as `{{balanceCents, money}}`.
i18next.services.formatter?.add('money', formatMoney);
i18next.services.formatter?.add('date', formatDate);
i18next.services.formatter?.add('month', formatMonth);

usePreferences.subscribe(({ language }) => {
  if (language !== i18next.language) void i18next.changeLanguage(language);
});
