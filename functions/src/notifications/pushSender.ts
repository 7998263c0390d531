import type { PhonePlatform } from '@/logic/account/appVersion';
import type { NotificationContent } from '@/logic/notifications/content';

export interface PushMessage extends NotificationContent {
  token: string;
  platform: PhonePlatform;
  /** The transport drops the message if the phone stays unreachable until this time. */
  expiresAt: number;
}

export interface PushSender {
  /** Rejects when the gateway is unreachable or reports a temporary failure. */
  sendPush(message: PushMessage): Promise<'sent' | 'invalidToken'>;
}
