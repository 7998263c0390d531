import { createInstance } from 'i18next';

import { en } from '@/i18n/en';
import { createFormatter } from '@/i18n/formatter';

// For unit tests, which cannot load src/i18n/index.ts because it reads the device's locale.
const i18n = createInstance();
void i18n.init({ resources: { en: { translation: en } }, lng: 'en', initAsync: false });
export const t = i18n.getFixedT('en');
export const formatter = createFormatter('en', t, true);
