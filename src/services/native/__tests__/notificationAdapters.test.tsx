import notifee, { AlarmType, EventType, TriggerType } from '@notifee/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationScheduler } from '../notificationScheduler';
import { createPushGateway } from '../pushGateway';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelAllNotifications: jest.fn(),
    cancelTriggerNotifications: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getTriggerNotificationIds: jest.fn(async () => []),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const CONTENT = { title: 'Core', body: 'Due now.', data: { teamId: 'u17' } };
const buildAlarm = (minuteCount) => ({
  ...CONTENT,
  id: `alarm${minuteCount}`,
  fireAt: Date.now() + minuteCount * 60_000,
});

beforeEach(() => jest.clearAllMocks());

test('register resolves to the device token, or to null when the platform refuses', async () => {
  const gateway = createPushGateway(Platform.OS);
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: Platform.OS, data: 'native-token' });
  expect(await gateway.register()).toBe('native-token');
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(
    new Error('Default FirebaseApp is not initialized'),
  );
  expect(await gateway.register()).toBeNull();
});

test('onReceive reports push messages but no local notification', () => {
  const listener = jest.fn();
  createPushGateway(Platform.OS).onReceive(listener);
  const [emitNotification] = Notifications.addNotificationReceivedListener.mock.lastCall;
  emitNotification({ request: { content: CONTENT, trigger: { type: 'push' } } });
  emitNotification({ request: { content: CONTENT, trigger: null } });
  expect(listener.mock.calls).toEqual([[CONTENT]]);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('permission %j reads as %s without a dialog', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await createNotificationScheduler().getPermission()).toBe(expected);
  expect(notifee.createChannel).toHaveBeenCalledWith(expect.objectContaining({ id: 'training' }));
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('replaceAlarms keeps the earliest 50, cancels obsolete ones and uses no exact alarm', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['alarm-1', 'alarm1', 'completed']);
  const alarms = [...Array.from({ length: 60 }, (_, index) => buildAlarm(60 - index)), buildAlarm(-1)];
  await createNotificationScheduler().replaceAlarms(alarms);

  const { calls } = notifee.createTriggerNotification.mock;
  expect(notifee.cancelTriggerNotifications.mock.calls).toEqual([[['completed']]]);
  // The overdue alarm is still pending and takes one of the 50.
  expect(calls.map(([{ id }]) => id)).toEqual(Array.from({ length: 49 }, (_, index) => `alarm${index + 1}`));
  expect(calls[0][1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: alarms[59].fireAt,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('a title is escaped where Notifee renders HTML', async () => {
  await createNotificationScheduler().showNotification({ ...CONTENT, title: 'Legs & core <b>' });
  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
    Platform.OS === 'android' ? 'Legs &amp; core &lt;b>' : 'Legs & core <b>',
  );
});

test('the push message that launched the app is reported once, to the first observer', () => {
  const response = { notification: { request: { identifier: 'message', content: CONTENT } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const scheduler = createNotificationScheduler();
  const listener = jest.fn();
  scheduler.observeTaps(listener)();
  scheduler.observeTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  expect(listener.mock.calls).toEqual([[{ teamId: 'u17' }]]);
});

test('a tap on a local alarm in the background is held until it is observed', async () => {
  const scheduler = createNotificationScheduler();
  const [emitEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await emitEvent({ type: EventType.PRESS, detail: { notification: buildAlarm(1) } });
  await emitEvent({
    type: EventType.DISMISSED,
    detail: { notification: { id: 'other', data: { teamId: 'u19' } } },
  });
  const listener = jest.fn();
  scheduler.observeTaps(listener);
  expect(listener.mock.calls).toEqual([[{ teamId: 'u17' }]]);
});
