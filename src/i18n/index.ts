import { getCalendars, getLocales } from 'expo-localization';
import { createInstance, type TFunction } from 'i18next';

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

void i18n.init({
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

export interface Locale {
  language: Language;
  t: TFunction;
  formatter: Formatter;
}

const localesByLanguage: Partial<Record<Language, Locale>> = {};

function createLocale(language: Language): Locale {
  const t = i18n.getFixedT(language);
  return { language, t, formatter: createFormatter(language, t, getCalendars()[0].uses24hourClock ?? true) };
}

export function getLocale(language = getLanguage()): Locale {
  return (localesByLanguage[language] ??= createLocale(language));
}

export function getFormatter(language?: Language): Formatter {
  return getLocale(language).formatter;
}
