import { create } from 'zustand';

import { getServices } from '@/services';
import type { NotificationPermission } from '@/services/account';

interface NotificationState {
  /** undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  hasRegistrationFailed: boolean;
}

export const useNotificationState = create<NotificationState>(() => ({
  permission: undefined,
  hasRegistrationFailed: false,
}));

export async function refreshNotificationPermission(): Promise<void> {
  useNotificationState.setState({ permission: await getServices().notificationScheduler.getPermission() });
}

export async function requestNotificationPermission(): Promise<void> {
  useNotificationState.setState({
    permission: await getServices().notificationScheduler.requestPermission(),
  });
}
