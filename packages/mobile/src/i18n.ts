// Initialises i18next over the shared catalogue. The language is fixed at
// launch, so components call `translate` without subscribing to it.

// Hermes has no Intl.PluralRules, and i18next reads it during init.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { englishMessages } from '@wayover/shared';
import i18next from 'i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

void i18next.init({
  lng: 'en',
  resources: { en: { translation: englishMessages } },
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export const translate = i18next.t;
