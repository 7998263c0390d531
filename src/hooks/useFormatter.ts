import type { Formatter } from '@/i18n/formatter';

import { useTranslation } from './useTranslation';

/** Number and date formats of the current language, in the device's time zone. */
export function useFormatter(): Formatter {
  return useTranslation().formatter;
}
