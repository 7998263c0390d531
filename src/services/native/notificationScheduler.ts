import notifee, {
  AlarmType,
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/i18n';
import { createSerialRunner, ignoreError } from '@/logic/async';
import { ANDROID_CHANNEL_ID, type NotificationContent } from '@/logic/notifications/content';
import { sortByValue } from '@/logic/sorting';
import { SECOND_MS } from '@/logic/time';

import type { LocalAlarm, NotificationPermission, NotificationScheduler } from '../account';

/** Android allows 50 pending alarms and iOS 64. */
const MAX_ALARM_COUNT = 50;

function convertPermission({ granted, canAskAgain }: NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Creating the channel again only renames it. It does nothing on iOS. */
async function createChannel(): Promise<void> {
  await notifee.createChannel({
    id: ANDROID_CHANNEL_ID,
    name: i18n.t('settings.notifications.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

function buildNotification({ title, body, data }: NotificationContent): Notification {
  // Notifee renders both texts as HTML on Android.
  const escapeText = (text: string) =>
    Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
  return {
    title: escapeText(title),
    body: escapeText(body),
    data,
    // The expo-notifications config plugin generates the icon. Without pressAction a tap opens nothing.
    android: {
      channelId: ANDROID_CHANNEL_ID,
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function replaceAlarms(alarms: readonly LocalAlarm[]): Promise<void> {
  const keptAlarms = sortByValue(alarms, (alarm) => alarm.fireAt).slice(0, MAX_ALARM_COUNT);
  const obsoleteIds = (await notifee.getTriggerNotificationIds()).filter(
    (pendingId) => !keptAlarms.some(({ id }) => id === pendingId),
  );
  if (obsoleteIds.length > 0) await notifee.cancelTriggerNotifications(obsoleteIds);
  for (const alarm of keptAlarms) {
    // Notifee rejects a past time. An inexact alarm that is overdue stays pending and still fires.
    if (alarm.fireAt <= Date.now() + SECOND_MS) continue;
    await notifee.createTriggerNotification(
      { ...buildNotification(alarm), id: alarm.id },
      // This type fires in Doze mode and needs no exact-alarm permission.
      {
        type: TriggerType.TIMESTAMP,
        timestamp: alarm.fireAt,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }
}

/** Listens from launch on, and holds the latest tap until the app observes it. */
function startTapTracking(): NotificationScheduler['observeTaps'] {
  let activeListener: ((data: unknown) => void) | undefined;
  let pendingData: unknown;
  let lastNotificationId: string | undefined;

  // A tap that launches the app is reported both as an event and as the initial notification.
  function reportTap({ id, data }: { id?: string; data?: unknown }): void {
    if (!data || (id && id === lastNotificationId)) return;
    lastNotificationId = id;
    if (activeListener) activeListener(data);
    else pendingData = data;
  }

  function handlePushResponse(response: NotificationResponse | null): void {
    // Android also reports the extras of launch intents that are no push message; those have no identifier.
    if (!response?.notification.request.identifier) return;
    clearLastNotificationResponse();
    const { identifier, content } = response.notification.request;
    reportTap({ id: identifier, data: content.data });
  }

  async function handleLocalEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) reportTap(detail.notification);
  }

  addNotificationResponseReceivedListener(handlePushResponse);
  handlePushResponse(getLastNotificationResponse());
  notifee.onForegroundEvent(handleLocalEvent);
  notifee.onBackgroundEvent(handleLocalEvent);
  if (Platform.OS === 'android')
    notifee
      .getInitialNotification()
      .then((initial) => initial && reportTap(initial.notification), ignoreError);

  return (listener) => {
    activeListener = listener;
    if (pendingData) listener(pendingData);
    pendingData = undefined;
    return () => {
      if (activeListener === listener) activeListener = undefined;
    };
  };
}

/** The only importer of Notifee. */
export function createNotificationScheduler(): NotificationScheduler {
  const runSerially = createSerialRunner();
  return {
    async getPermission() {
      // Android needs the channel before its permission dialog and before the first message.
      await createChannel();
      return convertPermission(await getPermissionsAsync());
    },
    requestPermission: async () => convertPermission(await requestPermissionsAsync()),
    openSystemSettings: () => Linking.openSettings(),
    showNotification: async (content) => void (await notifee.displayNotification(buildNotification(content))),
    replaceAlarms: (alarms) => runSerially(() => replaceAlarms(alarms)),
    clearNotifications: () =>
      runSerially(async () => {
        await notifee.cancelAllNotifications();
        await dismissAllNotificationsAsync();
      }),
    observeTaps: startTapTracking(),
  };
}
