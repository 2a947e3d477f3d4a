// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import {createInstance, type ParseKeys} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export type TranslationKey = ParseKeys;

export const LOCALE = 'en-US';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: LOCALE,
  fallbackLng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  interpolation: {escapeValue: false},
});

/** Translates a key that is known only at run time. Returns null if the catalog lacks it. */
export function findTranslation(key: string, params: object = {}): string | null {
  const options = {...params, defaultValue: ''};
  return i18n.exists(key, options) ? i18n.t(key, options) : null;
}
