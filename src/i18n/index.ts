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

/** Caches a text that has no variable or only a count, because a list repeats it in every row. */
function getText(key: string, options?: { count?: number }): string {
  const isCacheable = !options || Object.keys(options).every((name) => name === 'count');
  if (!isCacheable) return resolveText(key, options);
  const cacheKey = `${key} ${String(options?.count)}`;
  const text = textByCacheKey.get(cacheKey) ?? resolveText(key, options);
  textByCacheKey.set(cacheKey, text);
  return text;
}

/** The language never changes at run time, so components call this without a subscription. */
export const t = getText as typeof i18n.t;
