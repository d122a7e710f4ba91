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

const resolveText = i18n.t as typeof getText;
const textByCacheKey = new Map<string, string>();

/** Caches a text whose variables are all numbers, because a list repeats it in many rows. */
function getText(key: string, options: object = {}): string {
  const isCacheable = Object.values(options).every((value) => typeof value === 'number');
  if (!isCacheable) return resolveText(key, options);
  const cacheKey = `${key} ${Object.entries(options).join()}`;
  const text = textByCacheKey.get(cacheKey) ?? resolveText(key, options);
  textByCacheKey.set(cacheKey, text);
  return text;
}

/** The language never changes at run time, so components call this without a subscription. */
export const t = getText as typeof i18n.t;
