import { useEffect } from 'react';

import { useNotificationTaps } from '@/hooks/notifications/useNotificationTaps';
import { usePushMessages } from '@/hooks/notifications/usePushMessages';
import { getServices } from '@/services';
import { useAppStatus } from '@/store/appStatus';
import { useNotificationState } from '@/store/notifications';

import { LocalAlarms } from './LocalAlarms';

/** Reminders arrive by push where the server has a gateway, and as local alarms where it has none. Never both. */
export function NotificationEffects() {
  const hasPushGateway = useAppStatus((state) => state.hasPushGateway);
  const isGranted = useNotificationState((state) => state.permission === 'granted');
  usePushMessages();
  useNotificationTaps();

  useEffect(() => {
    const { notificationScheduler, crashReporter } = getServices();
    if (hasPushGateway) notificationScheduler.replaceAlarms([]).catch(crashReporter.reportError);
  }, [hasPushGateway]);

  return hasPushGateway === false && isGranted && <LocalAlarms />;
}
