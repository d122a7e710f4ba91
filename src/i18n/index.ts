// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: false,
  resources: { en: { translation: en } },
  initAsync: false,
  // With one namespace, searching each key for a namespace prefix only costs time.
  nsSeparator: false,
  // React and the HTML report renderer escape text themselves.
  interpolation: { escapeValue: false },
});

/** The language never changes at run time, so components call this without a subscription. */
export const { t } = i18n;
