import { getNotificationTexts, type NotificationTexts } from '@/i18n/notificationTexts';
import type { User } from '@/logic/model/user';
import type { NotificationTarget, NotificationText } from '@/logic/notifications/content';
import { DAY_MS } from '@/logic/time';

import type { ServerContext } from '../context';
import { getTeamCollection, readDocument, readUser } from '../documents';
import { invalidateToken, isTokenUsable } from './pushTokens';

/** How long a message that names no earlier limit stays useful. */
export const MESSAGE_LIFETIME_MS = DAY_MS;

/** A falsy value turns that type of message off. */
type NotificationSetting = 'reminderLeadMin' | 'notifyTaskChanges' | 'notifyReviews' | 'notifyPainAlerts';

interface Message extends NotificationText {
  target?: Omit<NotificationTarget, 'userId' | 'teamId'>;
  expiresAt?: number;
}

interface Recipient {
  user: User;
  texts: NotificationTexts;
  /** Resolves to false if the token turns out to be invalid. Rejects on a temporary failure. */
  sendMessage(message: Message): Promise<boolean>;
}

/** undefined unless the user is an active member of the team, has `setting` on and has a usable token. */
export async function resolveRecipient(
  context: ServerContext,
  teamId: string,
  user: User | undefined,
  setting: NotificationSetting,
): Promise<Recipient | undefined> {
  const { pushSender, currentTimeMs } = context;
  if (!pushSender || !user?.[setting] || !user.pushToken || !user.pushPlatform) return undefined;

  const { id: userId, pushToken: token, pushPlatform: platform } = user;
  const [membership, isUsable] = await Promise.all([
    readDocument(getTeamCollection(context, teamId, 'memberships').doc(userId)),
    isTokenUsable(context, token, userId),
  ]);
  if (!membership?.active || !isUsable) return undefined;

  return {
    user,
    texts: getNotificationTexts(user.locale),
    async sendMessage({ title, body, target, expiresAt = currentTimeMs + MESSAGE_LIFETIME_MS }) {
      const data = { userId, teamId, ...target };
      const result = await pushSender.sendPush({ token, platform, title, body, data, expiresAt });
      if (result === 'invalidToken') await invalidateToken(context, token);
      return result === 'sent';
    },
  };
}

/** `resolveRecipient` for a user whose document has not been read. */
export async function findRecipient(
  context: ServerContext,
  teamId: string,
  userId: string,
  setting: NotificationSetting,
): Promise<Recipient | undefined> {
  if (!context.pushSender) return undefined;
  return resolveRecipient(context, teamId, await readUser(context, userId), setting);
}
