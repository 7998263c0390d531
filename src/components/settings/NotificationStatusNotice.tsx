import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { registerDevice } from '@/hooks/notifications/pushRegistration';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useTranslation } from '@/hooks/useTranslation';
import { getServices } from '@/services';
import { useAppStatus } from '@/store/appStatus';
import { requestNotificationPermission, useNotificationState } from '@/store/notifications';

import { Notice } from '../ui/Notice';

/** Says why this device gets no notifications, and what to do about it. Renders nothing when it gets them all. */
export function NotificationStatusNotice() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { permission, hasRegistrationFailed } = useNotificationState();
  const hasPushGateway = useAppStatus((state) => state.hasPushGateway);

  if (permission === 'unavailable')
    return <Notice icon={Smartphone} message={t('settings.notifications.unavailable')} />;
  if (permission === 'undetermined') {
    return (
      <Notice
        icon={BellOff}
        message={t('settings.notifications.undetermined')}
        action={{ label: t('settings.notifications.enable'), onPress: requestNotificationPermission }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Notice
        severity="warning"
        icon={BellOff}
        message={t('settings.notifications.denied')}
        action={{
          label: t('settings.notifications.openSystemSettings'),
          onPress: () => getServices().notificationScheduler.openSystemSettings(),
        }}
      />
    );
  }
  if (hasPushGateway === false) return <Notice message={t('settings.notifications.localOnly')} />;
  if (!hasRegistrationFailed) return null;
  return (
    <Notice
      severity="warning"
      message={t('settings.notifications.registrationFailed')}
      action={{ label: t('common.retry'), onPress: () => registerDevice(user) }}
    />
  );
}
