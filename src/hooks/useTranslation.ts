import { getLocale, type Locale } from '@/i18n';
import { usePreferences } from '@/store/preferences';

/** The current language with its texts. The caller renders again when the language changes. */
export function useTranslation(): Locale {
  usePreferences((state) => state.language);
  return getLocale();
}
