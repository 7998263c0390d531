import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { Linking } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { dismissUpdate, useAppStatus } from '@/store/appStatus';

import { Notice } from '../ui/Notice';

export function UpdateBanner() {
  const { t } = useTranslation();
  const update = useAppStatus((state) => (state.isUpdateDismissed ? null : state.update));
  if (!update) return null;
  const { latest, mandatory, storeUrl } = update;
  return (
    <Notice
      isBanner
      icon={CircleArrowUp}
      message={t(mandatory ? 'settings.update.requiredSoon' : 'settings.update.available', {
        version: latest,
      })}
      action={
        storeUrl
          ? { label: t('settings.update.action'), onPress: () => Linking.openURL(storeUrl) }
          : undefined
      }
      onDismiss={dismissUpdate}
    />
  );
}
