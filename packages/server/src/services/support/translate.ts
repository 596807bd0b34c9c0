// Looks up driver-facing text in the shared catalogue.

import { englishMessages } from '@wayover/shared';
import { createInstance } from 'i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

const translator = createInstance();
void translator.init({
  lng: 'en',
  resources: { en: { translation: englishMessages } },
  initAsync: false,
  // The output is JSON or plain text. An HTML page escapes its own values.
  interpolation: { escapeValue: false },
});

export const translate = translator.t;
