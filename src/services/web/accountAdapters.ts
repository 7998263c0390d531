import type { AccountServices, NotificationScheduler, PushGateway } from '../account';
import type { AppConfig } from '../config';
import { createWebGoogleSignIn } from './googleSignIn';
import { getInstalledVersion } from '../shared/installedVersion';

const unavailablePushGateway: PushGateway = {
  platform: null,
  register: async () => null,
  unregister: async () => {},
  onReceive: () => () => {},
};

const unavailableNotificationScheduler: NotificationScheduler = {
  getPermission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
  openSystemSettings: async () => {},
  showNotification: async () => {},
  replaceAlarms: async () => {},
  clearNotifications: async () => {},
  observeTaps: () => () => {},
};

export function createAccountAdapters({ googleClientIds }: AppConfig): AccountServices {
  return {
    // Bugsnag's Expo library does not run in a browser.
    crashReporter: { reportError: (error) => console.error(error) },
    pushGateway: unavailablePushGateway,
    notificationScheduler: unavailableNotificationScheduler,
    socialSignIn: {
      google: googleClientIds.web ? createWebGoogleSignIn(googleClientIds.web) : null,
      apple: null,
    },
    installedApp: { version: getInstalledVersion(), platform: null },
  };
}
