import { getServices } from '@/services';

import { useTranslation } from '../useTranslation';

/** Opens the system settings, where the platform has any, and then calls `onOpened`. */
export function useSettingsAction(onOpened: () => unknown) {
  const { t } = useTranslation();
  const { openSettings } = getServices().locationSource;
  return openSettings
    ? { label: t('recorder.access.openSettings'), onPress: () => openSettings().then(onOpened) }
    : undefined;
}
