import { useTranslation } from 'react-i18next';

import { getFormatter } from '@/i18n';
import type { Formatter } from '@/i18n/formatter';

/** Number and date formats of the current language, in the device's time zone. */
export function useFormatter(): Formatter {
  // Subscribes the component to language changes.
  useTranslation();
  return getFormatter();
}
