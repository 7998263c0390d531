import { getFormatter } from '@/i18n';
import type { Formatter } from '@/i18n/formatter';
import { usePreferences } from '@/store/preferences';

/** Number and date formats of the current language, in the device's time zone. */
export function useFormatter(): Formatter {
  // Subscribes to language changes at a fraction of the cost of `useTranslation`, which matters in table cells.
  usePreferences((state) => state.language);
  return getFormatter();
}
