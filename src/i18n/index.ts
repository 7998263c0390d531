import { getCalendars, getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { type Language, languageSchema } from '@/logic/model/common';

import { de } from './de';
import { en } from './en';
import { createFormatter, type Formatter } from './formatter';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first of the device's languages that the app speaks, or English. */
export function getDeviceLanguage(): Language {
  return (
    getLocales().flatMap((locale) => languageSchema.safeParse(locale.languageCode).data ?? [])[0] ?? 'en'
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React renders values as text. HTML exports escape their own.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language as Language;
}

const formattersByLanguage: Partial<Record<Language, Formatter>> = {};

export function getFormatter(language = getLanguage()): Formatter {
  return (formattersByLanguage[language] ??= createFormatter(
    language,
    i18n.getFixedT(language),
    getCalendars()[0].uses24hourClock ?? true,
  ));
}
