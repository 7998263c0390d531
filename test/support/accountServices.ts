import { useAppStatus } from '@/store/appStatus';
import { useNotificationState } from '@/store/notifications';

function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
  };
}

/**
 * Without a `platform` the app calls no function at launch and asks for no permission. `launchData`
 * is the data of a notification that started the app. `receiveMessage` and `tapNotification` emit events.
 */
export function createAccountTestServices({
  platform = null,
  permission = 'unavailable',
  launchData = null,
} = {}) {
  useAppStatus.setState(useAppStatus.getInitialState());
  useNotificationState.setState(useNotificationState.getInitialState());
  const messages = createEmitter();
  const taps = createEmitter();
  return {
    crashReporter: { reportError: jest.fn() },
    installedApp: { version: '1.9.0', platform },
    socialSignIn: { google: null, apple: null },
    pushGateway: {
      platform,
      register: jest.fn(async () => 'device-token'),
      unregister: jest.fn(async () => {}),
      onReceive: messages.addListener,
      receiveMessage: messages.emitEvent,
    },
    notificationScheduler: {
      getPermission: jest.fn(async () => permission),
      requestPermission: jest.fn(async () => 'granted'),
      openSystemSettings: jest.fn(async () => {}),
      showNotification: jest.fn(async () => {}),
      replaceAlarms: jest.fn(async () => {}),
      clearNotifications: jest.fn(async () => {}),
      observeTaps(listener) {
        if (launchData) listener(launchData);
        return taps.addListener(listener);
      },
      tapNotification: taps.emitEvent,
    },
  };
}
