// Hermes has no Intl.PluralRules, and i18next then falls back to two plural forms without an error.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { useSettingsStore } from '../store/settings';
import { isolateText } from '../utils/bidi';
import { formatNumber } from '../utils/numbers';
import { LANGUAGE_DIRECTIONS } from './direction';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof resources)['ar'];
  }
}

const URL_PREFIX = /^[a-z]+:\/\//;

/** Isolates an interpolated value from its sentence. A URL stays bare, so that other apps detect it. */
function isolateValue(value: string): string {
  const direction = LANGUAGE_DIRECTIONS[useSettingsStore.getState().language];
  return URL_PREFIX.test(value) ? value : isolateText(value, direction);
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: useSettingsStore.getState().language,
  fallbackLng: 'ar',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: true, escape: isolateValue },
});

// The built-in formatter yields Arabic-Indic digits for `ar` on some platforms.
i18n.services.formatter?.add('number', formatNumber);

useSettingsStore.subscribe(({ language }) => {
  if (language !== i18n.language) {
    i18n.changeLanguage(language);
  }
});
