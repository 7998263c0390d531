import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { parseNotificationTarget } from '@/logic/notifications/content';
import { getServices } from '@/services';
import { useAppStatus } from '@/store/appStatus';
import { refreshNotificationPermission, useNotificationState } from '@/store/notifications';
import { useSessionState } from '@/store/session';
import { useIsOffline } from '@/store/syncState';

import { registerDevice } from './pushRegistration';
import { useCurrentUser } from '../useCurrentUser';

/** Follows the permission without asking for it, registers the device and displays foreground messages. */
export function usePushMessages(): void {
  const user = useCurrentUser();
  const isGranted = useNotificationState((state) => state.permission === 'granted');
  const hasPushGateway = useAppStatus((state) => state.hasPushGateway);
  const isSessionConfirmed = useSessionState((state) => state.authUser !== null);
  const isOffline = useIsOffline();
  const canRegister = isGranted && hasPushGateway && isSessionConfirmed && !isOffline;

  // The permission can change in the system's settings while the app is in the background.
  useEffect(() => {
    const refreshPermission = () =>
      void refreshNotificationPermission().catch(getServices().crashReporter.reportError);
    refreshPermission();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshPermission(),
    );
    return () => subscription.remove();
  }, []);

  // Not rerun when `user` changes: two phones of one user would overwrite each other's token forever.
  const registerCurrentUser = useEffectEvent(() => registerDevice(user));
  useEffect(() => {
    if (canRegister) void registerCurrentUser();
  }, [canRegister]);

  useEffect(() => {
    const { pushGateway, notificationScheduler, crashReporter } = getServices();
    return pushGateway.onReceive(({ title, body, data }) => {
      const target = parseNotificationTarget(data, user.id);
      if (target)
        notificationScheduler
          .showNotification({ title, body, data: target })
          .catch(crashReporter.reportError);
    });
  }, [user.id]);
}
