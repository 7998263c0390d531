import {
  addNotificationReceivedListener,
  getDevicePushTokenAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';

import type { PhonePlatform } from '@/logic/account/appVersion';
import { rejectAfterTimeout } from '@/logic/async';

import type { PushGateway } from '../account';

/** iOS answers a token request only once it reaches APNs. */
const REGISTRATION_TIMEOUT_MS = 20_000;

/** Uses the APNs or FCM token itself; no Expo service is involved. */
export function createPushGateway(platform: PhonePlatform): PushGateway {
  return {
    platform,
    register: () =>
      rejectAfterTimeout(getDevicePushTokenAsync(), REGISTRATION_TIMEOUT_MS).then(
        (token) => String(token.data),
        () => null,
      ),
    unregister: () => rejectAfterTimeout(unregisterForNotificationsAsync(), REGISTRATION_TIMEOUT_MS),
    onReceive(listener) {
      const subscription = addNotificationReceivedListener(({ request: { content, trigger } }) => {
        if (trigger && 'type' in trigger && trigger.type === 'push')
          listener({ title: content.title ?? '', body: content.body ?? '', data: content.data });
      });
      return () => subscription.remove();
    },
  };
}
