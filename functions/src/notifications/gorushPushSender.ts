import { z } from 'zod';

import { ANDROID_CHANNEL_ID } from '@/logic/notifications/content';
import { SECOND_MS } from '@/logic/time';

import type { PushMessage, PushSender } from './pushSender';

const REQUEST_TIMEOUT_MS = 10_000;

/** The reasons of APNs and the messages of FCM that mean a token will never work. */
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|Unregistered|ExpiredToken|NotRegistered|InvalidRegistration|entity was not found|not a valid FCM registration token/i;

/** `logs` lists failures, and only if the gateway runs with `core.sync: true`. */
const responseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), error: z.string() })).nullish(),
});

/** gorush does not authenticate callers, so a proxy does. `fetch` refuses a URL with credentials in it. */
function extractCredentials(gatewayUrl: string): { url: URL; headers: Record<string, string> } {
  const url = new URL(gatewayUrl);
  if (url.username === '') return { url, headers: {} };
  const credentials = Buffer.from(decodeURIComponent(`${url.username}:${url.password}`)).toString('base64');
  url.username = '';
  url.password = '';
  return { url, headers: { Authorization: `Basic ${credentials}` } };
}

/** `gatewayUrl` is the push endpoint, such as `https://user:password@push.example.com/api/push`. */
export function createGorushPushSender(gatewayUrl: string, iosBundleId: string): PushSender {
  function buildNotification({ token, platform, title, body, data, expiresAt }: PushMessage) {
    const commonFields = { tokens: [token], title, message: body, priority: 'high', sound: 'default' };
    if (platform === 'ios') {
      const expiration = Math.floor(expiresAt / SECOND_MS);
      // expo-notifications reads a message's data from the payload's top-level `body` key.
      return {
        ...commonFields,
        platform: 1,
        topic: iosBundleId,
        push_type: 'alert',
        expiration,
        data: { body: data },
      };
    }
    const ttl = `${Math.max(0, Math.round((expiresAt - Date.now()) / SECOND_MS))}s`;
    return {
      ...commonFields,
      platform: 2,
      data,
      android: { ttl, notification: { channel_id: ANDROID_CHANNEL_ID } },
    };
  }

  return {
    async sendPush(message) {
      const { url, headers } = extractCredentials(gatewayUrl);
      const response = await fetch(url, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications: [buildNotification(message)] }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`The push gateway responded with status ${response.status}`);

      const { counts, logs } = responseSchema.parse(await response.json());
      if (counts === 0) throw new Error(`The push gateway has platform ${message.platform} disabled`);
      const failure = logs?.find(({ type }) => type === 'failed-push');
      if (!failure) return 'sent';
      if (INVALID_TOKEN_PATTERN.test(failure.error)) return 'invalidToken';
      throw new Error(`The push gateway reported error ${failure.error}`);
    },
  };
}
