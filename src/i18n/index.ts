// Hermes has no Intl.PluralRules, and without it i18next silently picks wrong Polish plurals.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/pl.js';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { pl } from './locales/pl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof pl };
    enableSelector: false;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { pl: { translation: pl }, en: { translation: en } },
  lng: 'pl',
  fallbackLng: 'pl',
  initAsync: false,
  // Keys are type-checked, so a missing one names an enum value that a later server has added.
  parseMissingKeyHandler: () => '',
  interpolation: { escapeValue: false },
});
